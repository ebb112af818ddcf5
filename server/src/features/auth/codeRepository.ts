import { z } from "zod";
import { executeStatement, selectOptionalRow, type Database } from "../../database/queries.ts";

const codeRowSchema = z.object({
  phone_hash: z.string(),
  code_hash: z.string(),
  expires_at: z.date(),
  previous_code_hash: z.string().nullable(),
  previous_expires_at: z.date().nullable(),
  attempt_count: z.int(),
  session_seed: z.string().nullable(),
});
export type CodeRow = z.infer<typeof codeRowSchema>;

/**
 * Stores a code, and keeps the one before it unless that has been used. The attempts of an
 * unexpired row carry over unless `resetsAttempts` is set.
 */
export async function insertCode(
  database: Database,
  code: {
    phoneHash: string;
    codeHash: string;
    now: Date;
    expiresAt: Date;
    resetsAttempts: boolean;
  },
): Promise<void> {
  // MySQL assigns from left to right, so each old value is read before it is replaced.
  await executeStatement(
    database,
    `INSERT INTO otp_codes (phone_hash, code_hash, attempt_count, expires_at)
     VALUES (:phoneHash, :codeHash, 0, :expiresAt)
     ON DUPLICATE KEY UPDATE
       attempt_count = IF(:resetsAttempts OR expires_at <= :now, 0, attempt_count),
       previous_code_hash = IF(session_seed IS NULL, code_hash, NULL),
       previous_expires_at = expires_at,
       code_hash = :codeHash, expires_at = :expiresAt, session_seed = NULL`,
    code,
  );
}

export function lockCode(transaction: Database, phoneHash: string): Promise<CodeRow | null> {
  return selectOptionalRow(
    transaction,
    codeRowSchema,
    "SELECT * FROM otp_codes WHERE phone_hash = :phoneHash FOR UPDATE",
    { phoneHash },
  );
}

export async function incrementAttemptCount(
  transaction: Database,
  phoneHash: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE otp_codes SET attempt_count = attempt_count + 1 WHERE phone_hash = :phoneHash",
    { phoneHash },
  );
}

export async function updateSessionSeed(
  transaction: Database,
  phoneHash: string,
  sessionSeed: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE otp_codes SET session_seed = :sessionSeed WHERE phone_hash = :phoneHash",
    { phoneHash, sessionSeed },
  );
}

export async function deleteCode(transaction: Database, phoneHash: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM otp_codes WHERE phone_hash = :phoneHash", {
    phoneHash,
  });
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM otp_codes WHERE expires_at <= :now", { now });
}
