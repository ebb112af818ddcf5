import type { Pool } from "mysql2/promise";
import { getErrorCode } from "./errors.ts";
import type { Database } from "./queries.ts";

const MAX_ATTEMPTS = 5;

type TransactionBody<Result> = (transaction: Database) => Promise<Result>;

/**
 * Commits when `body` resolves and rolls back when it throws. After a deadlock `body` runs again,
 * so it must have no effect outside the database. It must not use the pool either: transactions
 * that each wait for a second connection can exhaust it.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt(pool, body);
    } catch (error) {
      if (getErrorCode(error) !== "ER_LOCK_DEADLOCK" || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

async function runAttempt<Result>(pool: Pool, body: TransactionBody<Result>): Promise<Result> {
  const connection = await pool.getConnection();
  try {
    await connection.beginTransaction();
    const result = await body(connection);
    await connection.commit();
    return result;
  } catch (error) {
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}
