import { randomBytes } from "node:crypto";
import type { Pool, RowDataPacket } from "mysql2/promise";
import { afterAll, beforeAll } from "vitest";
import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from "../dev/localDatabase.ts";
import { applyMigrations } from "../src/database/migrate.ts";

/** Gives the test file a migrated database of its own, and returns its address. */
export function setUpTestDatabase(): string {
  const databaseUrl = getSiblingDatabaseUrl(`test_${randomBytes(6).toString("hex")}`);
  beforeAll(async () => {
    await createDatabase(databaseUrl);
    await applyMigrations(databaseUrl);
  });
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function listTableNames(pool: Pool): Promise<string[]> {
  const [rows] = await pool.query<RowDataPacket[]>("SHOW TABLES");
  return rows.map((row) => Object.values(row)[0]).filter((name) => name !== "schemaversion");
}

export async function clearTables(pool: Pool): Promise<void> {
  const tableNames = await listTableNames(pool);
  const connection = await pool.getConnection();
  await connection.query("SET foreign_key_checks = 0");
  await connection.beginTransaction();
  for (const tableName of tableNames) await connection.query(`DELETE FROM ${tableName}`);
  await connection.commit();
  await connection.query("SET foreign_key_checks = 1");
  connection.release();
}
