import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectPreparedRows,
  type Database,
} from "../../database/queries.ts";
import { languageSchema } from "../../domain/language.ts";
import { roleSchema } from "../account/schemas.ts";

const sessionRowSchema = z.object({
  user_id: z.string(),
  last_used_at: z.date(),
  is_used: booleanColumn,
  role: roleSchema,
  ui_lang: languageSchema,
});

export async function insertSession(
  database: Database,
  session: { tokenHash: string; userId: string; now: Date; isUsed: boolean },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sessions (token_hash, user_id, last_used_at, is_used)
     VALUES (:tokenHash, :userId, :now, :isUsed)`,
    session,
  );
}

/** Every request of a signed-in user runs this. */
export async function selectSession(
  database: Database,
  tokenHash: string,
): Promise<z.infer<typeof sessionRowSchema> | null> {
  const [session] = await selectPreparedRows(
    database,
    sessionRowSchema,
    `SELECT user_id, last_used_at, is_used, role, ui_lang FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = :tokenHash AND deleted_at IS NULL`,
    { tokenHash },
  );
  return session ?? null;
}

export async function updateSessionLastUse(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE sessions SET last_used_at = :now, is_used = TRUE WHERE token_hash = :tokenHash",
    { tokenHash, now },
  );
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await executeStatement(database, "DELETE FROM sessions WHERE token_hash = :tokenHash", {
    tokenHash,
  });
}

export async function deleteIdleSessions(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM sessions WHERE last_used_at <= :cutoff", {
    cutoff,
  });
}

export async function deleteUserSessions(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM sessions WHERE user_id = :userId", { userId });
}
