import { expect, it } from "vitest";
import { runInTransaction } from "../../src/database/transaction.ts";
import { createUser } from "../factories.ts";
import { setUpTestServer } from "../testServer.ts";

const server = setUpTestServer();

it("commits both transactions of a deadlock exactly once", async () => {
  const ids = [(await createUser(server, "A")).id, (await createUser(server, "B")).id];
  let attemptCount = 0;
  let firstLockCount = 0;
  let releaseBarrier: () => void;
  const barrier = new Promise<void>((resolve) => (releaseBarrier = resolve));

  const appendToNames = ([firstId, secondId]: string[]) =>
    runInTransaction(server.pool, async (transaction) => {
      const sql = "UPDATE users SET display_name = CONCAT(display_name, '+') WHERE id = :id";
      attemptCount += 1;
      await transaction.query(sql, { id: firstId });
      firstLockCount += 1;
      if (firstLockCount === 2) releaseBarrier();
      await barrier;
      await transaction.query(sql, { id: secondId });
    });
  await Promise.all([appendToNames(ids), appendToNames(ids.toReversed())]);

  const [rows] = await server.pool.query("SELECT display_name FROM users ORDER BY display_name");
  expect(attemptCount).toBe(3);
  expect(rows).toEqual([{ display_name: "A++" }, { display_name: "B++" }]);
});
