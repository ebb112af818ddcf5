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

/** Suspends the holder of a deleted account's phone number, for as long as that is retained. */
export async function upsertPhoneSuspension(
  transaction: Database,
  suspension: { deletedUserId: string; reason: ReportReason },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO suspensions (user_id, scope, reason, expires_at)
     SELECT holder_id, 'account', :reason, expires_at FROM retained_phones
     WHERE user_id = :deletedUserId
     ON DUPLICATE KEY UPDATE
       reason = :reason, is_lifted = FALSE, suspensions.expires_at = retained_phones.expires_at`,
    suspension,
  );
}

export async function liftPhoneSuspension(
  transaction: Database,
  deletedUserId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE suspensions SET is_lifted = TRUE WHERE scope = 'account'
       AND user_id = (SELECT holder_id FROM retained_phones WHERE user_id = :deletedUserId)`,
    { deletedUserId },
  );
}

export async function deleteLiftedSuspensions(
  transaction: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM suspensions WHERE user_id = :userId AND is_lifted",
    { userId },
  );
}

/** An expiry is never extended. */
export async function setSuspensionExpiry(
  transaction: Database,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE suspensions SET expires_at = COALESCE(expires_at, :expiresAt) WHERE user_id = :userId",
    { userId, expiresAt },
  );
}

export async function transferSuspensions(
  transaction: Database,
  transfer: { previousId: string; userId: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE suspensions SET user_id = :userId WHERE user_id = :previousId AND expires_at > :now",
    transfer,
  );
}

export async function deleteExpiredSuspensions(database: Database, now: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM suspensions WHERE expires_at <= :now", { now });
}
