import { expect, it, onTestFinished } from "vitest";
import { signUpAgain } from "../../../test/accountFactories.ts";
import { fetchStanding } from "../../../test/moderationFactories.ts";
import { createEmptyDatabase } from "../../../test/testDatabase.ts";
import { createTestSettings, startTestServer } from "../../../test/testServer.ts";
import { applyMigrations } from "../../database/migrate.ts";
import { createPool } from "../../database/pool.ts";
import { computeKeyedHash } from "../../domain/hashing.ts";

const PHONE = "+998901234567";

it("keeps a suspension that was stored with its own phone hash", async () => {
  const databaseUrl = await createEmptyDatabase();
  await applyMigrations(databaseUrl, "141");
  const pool = createPool(databaseUrl);
  await pool.query(
    `INSERT INTO suspensions (phone_hash, scope, reason, expires_at)
     VALUES (:hash, 'account', 'spam', '2027-12-01'), (:hash, 'profile', 'fake', '2027-11-01')`,
    { hash: computeKeyedHash(createTestSettings(databaseUrl).secret, `suspension:${PHONE}`) },
  );
  await pool.end();

  await applyMigrations(databaseUrl);
  const server = await startTestServer(databaseUrl);
  onTestFinished(() => server.close());
  expect((await fetchStanding(await signUpAgain(server, { phone: PHONE }))).restrictions).toEqual([
    { kind: "account_suspended", reason: "spam", comment: null },
  ]);
});

it("erases the text of a report that was retained with it", async () => {
  const databaseUrl = await createEmptyDatabase();
  await applyMigrations(databaseUrl, "170");
  const pool = createPool(databaseUrl);
  onTestFinished(() => pool.end());
  await pool.query(
    `INSERT INTO reports (id, target_type, target_id, created_at)
     VALUES ('retained', 'deleted_account', 'user', NOW()), ('current', 'worker', 'user', NOW())`,
  );
  await pool.query(
    `INSERT INTO report_entries (report_id, reason, text, created_at)
     SELECT id, 'fake', 'Baxa lied', NOW() FROM reports`,
  );

  await applyMigrations(databaseUrl);
  const [rows] = await pool.query("SELECT report_id, text FROM report_entries ORDER BY report_id");
  expect(rows).toEqual([
    { report_id: "current", text: "Baxa lied" },
    { report_id: "retained", text: null },
  ]);
});
