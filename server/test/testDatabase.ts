import { randomBytes } from "node:crypto";
import type { Pool, RowDataPacket } from "mysql2/promise";
import { beforeAll, inject, onTestFinished } from "vitest";
import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from "../dev/localDatabase.ts";
import { applyMigrations } from "../src/database/migrate.ts";

/** Migrates the database of this Vitest worker and returns its address. It may hold earlier rows. */
export function setUpTestDatabase(): string {
  const workerId = Number(process.env.VITEST_POOL_ID);
  const databaseUrl = inject("databaseUrls")[workerId - 1];
  if (!databaseUrl) throw new Error(`No database for VITEST_POOL_ID ${workerId}`);
  beforeAll(async () => {
    await applyMigrations(databaseUrl);
  });
  return databaseUrl;
}

/** Creates a database without tables that is dropped after the current test. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = getSiblingDatabaseUrl(`test_${randomBytes(6).toString("hex")}`);
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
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
