import { executeStatement, type Database, type SqlParameters } from "../../src/database/queries.ts";

const BATCH_SIZE = 1000;

/** Every row must have the same keys, which name the columns, in the same order. */
export async function insertRows(
  database: Database,
  tableName: string,
  rows: SqlParameters[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {}).join(", ");
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await executeStatement(database, `INSERT INTO ${tableName} (${columnNames}) VALUES :rows`, {
      rows: rows.slice(offset, offset + BATCH_SIZE).map((row) => Object.values(row)),
    });
  }
}
