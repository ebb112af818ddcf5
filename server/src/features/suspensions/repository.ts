import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import { reportReasonSchema, type ReportReason } from "../../domain/reportReason.ts";

const suspensionSchema = z.object({
  scope: z.enum(["profile", "account"]),
  reason: reportReasonSchema,
  /** Not null when the suspension comes from a deleted account with the same phone number. */
  expires_at: z.date().nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

type SuspensionKey = { userId: string; scope: Suspension["scope"] };

/** The SQL condition that the user in `idColumn` may not order, review or report. */
export function formatIsSuspendedSql(idColumn: string): string {
  return `EXISTS (
    SELECT 1 FROM suspensions WHERE suspensions.user_id = ${idColumn}
      AND suspensions.scope = 'account' AND NOT suspensions.is_lifted
  )`;
}

/** The user's suspensions that are not lifted. */
export function selectSuspensions(database: Database, userId: string): Promise<Suspension[]> {
  return selectRows(
    database,
    suspensionSchema,
    "SELECT scope, reason, expires_at FROM suspensions WHERE user_id = :userId AND NOT is_lifted",
    { userId },
  );
}

export async function upsertSuspension(
  transaction: Database,
  suspension: SuspensionKey & { reason: ReportReason },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO suspensions (user_id, scope, reason) VALUES (:userId, :scope, :reason)
     ON DUPLICATE KEY UPDATE reason = :reason, is_lifted = FALSE, expires_at = NULL`,
    suspension,
  );
}

export async function updateSuspensionLift(
  transaction: Database,
  key: SuspensionKey,
  isLifted: boolean,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE suspensions SET is_lifted = :isLifted WHERE user_id = :userId AND scope = :scope",
    { ...key, isLifted },
  );
}

/** Deletes the user's lifted suspensions and keys the others by phone. An expiry is never extended. */
export async function detachSuspensions(
  transaction: Database,
  retention: { userId: string; phoneHash: string; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM suspensions WHERE user_id = :userId AND is_lifted",
    retention,
  );
  await executeStatement(
    transaction,
    `UPDATE suspensions
     SET user_id = NULL, phone_hash = :phoneHash, expires_at = COALESCE(expires_at, :expiresAt)
     WHERE user_id = :userId`,
    retention,
  );
}

export async function attachSuspensions(
  transaction: Database,
  account: { userId: string; phoneHash: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE suspensions SET user_id = :userId, phone_hash = NULL
     WHERE phone_hash = :phoneHash AND expires_at > :now`,
    account,
  );
}

export async function deleteExpiredSuspensions(database: Database, now: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM suspensions WHERE expires_at <= :now", { now });
}
