import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";

const idRowSchema = z.object({ id: z.string() }).transform((row) => row.id);

export async function insertUnloggedDeletion(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "INSERT INTO unlogged_deletions (user_id) VALUES (:userId)", {
    userId,
  });
}

/** Makes the server log every deleted account again. */
export async function markAllDeletionsUnlogged(database: Database): Promise<void> {
  await executeStatement(
    database,
    "INSERT IGNORE INTO unlogged_deletions (user_id) SELECT id FROM users WHERE deleted_at IS NOT NULL",
  );
}

export function selectUnloggedUserIds(database: Database): Promise<string[]> {
  return selectRows(database, idRowSchema, "SELECT user_id AS id FROM unlogged_deletions");
}

export async function deleteUnloggedDeletion(database: Database, userId: string): Promise<void> {
  await executeStatement(database, "DELETE FROM unlogged_deletions WHERE user_id = :userId", {
    userId,
  });
}

export function selectUndeletedUserIds(database: Database): Promise<string[]> {
  return selectRows(database, idRowSchema, "SELECT id FROM users WHERE deleted_at IS NULL");
}
