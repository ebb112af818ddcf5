import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { languageSchema } from "../../domain/language.ts";
import { roleSchema } from "../account/schemas.ts";

const sessionRowSchema = z.object({
  token_hash: z.string(),
  user_id: z.string(),
  last_used_at: z.date(),
  role: roleSchema,
  ui_lang: languageSchema,
  has_hidden_authors: booleanColumn,
});

export async function insertSession(
  database: Database,
  session: { tokenHash: string; userId: string; now: Date },
): Promise<void> {
  await executeStatement(
    database,
    "INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (:tokenHash, :userId, :now)",
    session,
  );
}

/** The sessions of `tokenHashes` that exist, by token hash. */
export async function selectSessions(
  database: Database,
  tokenHashes: string[],
): Promise<Map<string, z.infer<typeof sessionRowSchema>>> {
  const rows = await selectRows(
    database,
    sessionRowSchema,
    `SELECT token_hash, user_id, last_used_at, role, ui_lang,
       EXISTS (
         SELECT 1 FROM hides WHERE hides.user_id = users.id AND target_type = 'review_author'
       ) AS has_hidden_authors
     FROM sessions STRAIGHT_JOIN users ON users.id = sessions.user_id
     WHERE token_hash IN (:tokenHashes) AND deleted_at IS NULL`,
    { tokenHashes },
  );
  return new Map(rows.map((row) => [row.token_hash, row]));
}

export async function updateSessionLastUse(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE sessions SET last_used_at = :now WHERE token_hash = :tokenHash",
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
