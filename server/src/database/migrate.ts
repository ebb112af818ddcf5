import { fileURLToPath } from "node:url";
import mysql, { type RowDataPacket } from "mysql2/promise";
import Postgrator from "postgrator";
import { z } from "zod";
import { getConnectionOptions, getDatabaseName } from "./connectionOptions.ts";
import { getErrorCode } from "./errors.ts";
import { selectRow, type Database } from "./queries.ts";

const MIGRATION_PATTERN = fileURLToPath(new URL("../../migrations/*.sql", import.meta.url));
const LOCK_TIMEOUT_SECONDS = 600;

/** How MySQL refuses a DDL statement whose change is already in the schema. */
const ALREADY_APPLIED_CODES = new Set([
  "ER_TABLE_EXISTS_ERROR",
  "ER_BAD_TABLE_ERROR",
  "ER_DUP_FIELDNAME",
  "ER_DUP_KEYNAME",
  "ER_CANT_DROP_FIELD_OR_KEY",
]);

/**
 * Applies the pending migrations up to `version` and returns how many there were. A named lock,
 * which MySQL releases with the connection, makes concurrent calls safe.
 */
export async function applyMigrations(databaseUrl: string, version = "max"): Promise<number> {
  const connection = await mysql.createConnection(getConnectionOptions(databaseUrl));
  try {
    await selectRow(
      connection,
      z.object({ is_locked: z.literal(1, "timed out waiting for the migration lock") }),
      `SELECT GET_LOCK(LEFT(CONCAT('migrate:', DATABASE()), 64), ${LOCK_TIMEOUT_SECONDS}) AS is_locked`,
    );
    return (await createMigrator(connection, databaseUrl).migrate(version)).length;
  } finally {
    await connection.end();
  }
}

export async function hasPendingMigrations(
  database: Database,
  databaseUrl: string,
): Promise<boolean> {
  const migrator = createMigrator(database, databaseUrl);
  return (await migrator.getDatabaseVersion()) < (await migrator.getMaxVersion());
}

function createMigrator(database: Database, databaseUrl: string): Postgrator {
  let isFirstMigration = true;

  /**
   * A migration is one atomic statement, which commits before its version row. If the process ends
   * between the two, the first pending migration of the next run is already applied.
   */
  async function executeMigration(sql: string): Promise<void> {
    try {
      await database.query(sql);
    } catch (error) {
      if (!isFirstMigration || !ALREADY_APPLIED_CODES.has(getErrorCode(error) ?? "")) throw error;
    }
    isFirstMigration = false;
  }

  return new Postgrator({
    driver: "mysql",
    database: getDatabaseName(databaseUrl),
    migrationPattern: MIGRATION_PATTERN.replaceAll("\\", "/"),
    newline: "LF",
    execSqlScript: executeMigration,
    execQuery: async (sql) => ({ rows: (await database.query<RowDataPacket[]>(sql))[0] }),
  });
}
