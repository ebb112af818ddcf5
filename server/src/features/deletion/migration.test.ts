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
