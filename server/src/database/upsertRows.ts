import { executeStatement, type Database, type SqlParameters } from "./queries.ts";

const BATCH_SIZE = 1000;

/**
 * Inserts `rows` in batches. A row that repeats a unique key updates every column but `id`.
 * `tableName` and the keys of the first row become SQL identifiers, so they must not be input.
 */
export async function upsertRows(
  database: Database,
  tableName: string,
  rows: SqlParameters[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = VALUES(${column})`);

  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batch = rows.slice(offset, offset + BATCH_SIZE);
    await executeStatement(
      database,
      `INSERT INTO ${tableName} (${columns.join(", ")}) VALUES :values
       ON DUPLICATE KEY UPDATE ${assignments.join(", ")}`,
      { values: batch.map((row) => columns.map((column) => row[column] ?? null)) },
    );
  }
}
