import { z } from "zod";
import { booleanColumn, selectRow, selectRows, type Database } from "../../database/queries.ts";
import { photoStateSchema } from "./schemas.ts";

const LOCK_NAME_SQL = "LEFT(CONCAT('purge:', DATABASE()), 64)";

async function selectCondition(database: Database, conditionSql: string): Promise<boolean> {
  const schema = z.object({ is_true: booleanColumn });
  return (await selectRow(database, schema, `SELECT ${conditionSql} <=> 1 AS is_true`)).is_true;
}

/** Returns false when another connection holds the lock. It lasts as long as `connection`. */
export function acquirePurgeLock(connection: Database): Promise<boolean> {
  return selectCondition(connection, `GET_LOCK(${LOCK_NAME_SQL}, 0)`);
}

/** Returns whether `connection` still held the lock. */
export function releasePurgeLock(connection: Database): Promise<boolean> {
  return selectCondition(connection, `RELEASE_LOCK(${LOCK_NAME_SQL})`);
}

export async function isPurgePaused(database: Database): Promise<boolean> {
  return !(await selectCondition(database, `IS_FREE_LOCK(${LOCK_NAME_SQL})`));
}

const photoRowSchema = z.object({ id: z.string(), state: photoStateSchema });

export function selectAllPhotos(database: Database): Promise<z.infer<typeof photoRowSchema>[]> {
  return selectRows(database, photoRowSchema, "SELECT id, state FROM photos");
}
