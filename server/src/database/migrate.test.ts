import fs from "node:fs";
import type { RowDataPacket } from "mysql2/promise";
import { expect, it, onTestFinished } from "vitest";
import { createEmptyDatabase, listTableNames } from "../../test/testDatabase.ts";
import { applyMigrations } from "./migrate.ts";
import { createPool } from "./pool.ts";

const VERSIONS = fs
  .readdirSync(new URL("../../migrations", import.meta.url))
  .filter((fileName) => fileName.endsWith(".sql"))
  .map((fileName) => parseInt(fileName));

async function openEmptyDatabase() {
  const databaseUrl = await createEmptyDatabase();
  const pool = createPool(databaseUrl);
  onTestFinished(() => pool.end());

  async function readSchema() {
    const statements = [];
    for (const tableName of await listTableNames(pool)) {
      statements.push((await pool.query<RowDataPacket[]>(`SHOW CREATE TABLE ${tableName}`))[0]);
    }
    return statements;
  }
  return { databaseUrl, pool, readSchema };
}

it("reaches the same schema when the process ends before each version row", async () => {
  const uninterrupted = await openEmptyDatabase();
  await applyMigrations(uninterrupted.databaseUrl);

  const { databaseUrl, pool, readSchema } = await openEmptyDatabase();
  for (const version of VERSIONS) {
    await applyMigrations(databaseUrl, String(version));
    await pool.query("DELETE FROM schemaversion WHERE version = :version", { version });
    await applyMigrations(databaseUrl, String(version));
  }
  expect(await readSchema()).toEqual(await uninterrupted.readSchema());
});

it("refuses a conflicting table that no interrupted run created", async () => {
  const { databaseUrl, pool } = await openEmptyDatabase();
  await pool.query("CREATE TABLE sessions (id INT)");
  await expect(applyMigrations(databaseUrl)).rejects.toThrow("already exists");
});

it("applies each migration once when two runs overlap", async () => {
  const databaseUrl = await createEmptyDatabase();
  const counts = await Promise.all([applyMigrations(databaseUrl), applyMigrations(databaseUrl)]);
  expect(counts.toSorted()).toEqual([0, VERSIONS.length]);
});
