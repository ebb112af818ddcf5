import type { Connection, ResultSetHeader, RowDataPacket } from "mysql2/promise";
import { z } from "zod";

/** The pool, or the connection of a transaction. */
export type Database = Pick<Connection, "query" | "execute">;

type SqlValue = string | number | boolean | Date | null | SqlValue[];

/** Values for `:name` placeholders. An array expands to a list, and nested arrays to rows. */
export type SqlParameters = Record<string, SqlValue>;

export const booleanColumn = z.number().transform(Boolean);

export function createJsonColumn<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((text) => (typeof text === "string" ? JSON.parse(text) : text), schema);
}

/** Replaces the stack of mysql2's packet parser with that of the functions awaiting the query. */
function rethrowWithCallerStack(error: Error): never {
  Error.captureStackTrace(error);
  throw error;
}

export async function selectRows<Row>(
  database: Database,
  rowSchema: z.ZodType<Row>,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row[]> {
  const [rows] = await database
    .query<RowDataPacket[]>(sql, parameters)
    .catch(rethrowWithCallerStack);
  return rows.map((row) => rowSchema.parse(row));
}

/**
 * `selectRows` as a prepared statement, which each connection parses once. It is for frequent
 * queries whose `sql` has few variants, and it does not expand arrays.
 */
export async function selectPreparedRows<Row>(
  database: Database,
  rowSchema: z.ZodType<Row>,
  sql: string,
  parameters: Record<string, Exclude<SqlValue, SqlValue[]>>,
): Promise<Row[]> {
  const [rows] = await database
    .execute<RowDataPacket[]>(sql, parameters)
    .catch(rethrowWithCallerStack);
  return rows.map((row) => rowSchema.parse(row));
}

export async function selectOptionalRow<Row>(
  database: Database,
  rowSchema: z.ZodType<Row>,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row | null> {
  const [row] = await selectRows(database, rowSchema, sql, parameters);
  return row ?? null;
}

export async function selectRow<Row>(
  database: Database,
  rowSchema: z.ZodType<Row>,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row> {
  const row = await selectOptionalRow(database, rowSchema, sql, parameters);
  if (row === null) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}

/** Runs an INSERT, UPDATE or DELETE and returns the number of matched rows. */
export async function executeStatement(
  database: Database,
  sql: string,
  parameters: SqlParameters = {},
): Promise<number> {
  const [result] = await database
    .query<ResultSetHeader>(sql, parameters)
    .catch(rethrowWithCallerStack);
  return result.affectedRows;
}
