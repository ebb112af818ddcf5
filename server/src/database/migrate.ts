import { fileURLToPath } from "node:url";
import mysql, { type RowDataPacket } from "mysql2/promise";
import Postgrator from "postgrator";
import { z } from "zod";
import { getDatabaseName } from "./pool.ts";
import { selectRow, type Database } from "./queries.ts";

const MIGRATION_PATTERN = fileURLToPath(new URL("../../migrations/*.sql", import.meta.url));
const LOCK_TIMEOUT_SECONDS = 600;

/**
 * Applies the pending migrations and returns how many there were. A named lock, which MySQL
 * releases with the connection, makes concurrent calls safe.
 */
export async function applyMigrations(databaseUrl: string): Promise<number> {
  const connection = await mysql.createConnection({ uri: databaseUrl, multipleStatements: true });
  try {
    await selectRow(
      connection,
      z.object({ is_locked: z.literal(1, "timed out waiting for the migration lock") }),
      `SELECT GET_LOCK(LEFT(CONCAT('migrate:', DATABASE()), 64), ${LOCK_TIMEOUT_SECONDS}) AS is_locked`,
    );
    return (await createMigrator(connection, databaseUrl).migrate()).length;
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
  return new Postgrator({
    driver: "mysql",
    database: getDatabaseName(databaseUrl),
    migrationPattern: MIGRATION_PATTERN.replaceAll("\\", "/"),
    newline: "LF",
    execQuery: async (sql) => ({ rows: (await database.query<RowDataPacket[]>(sql))[0] }),
  });
}
