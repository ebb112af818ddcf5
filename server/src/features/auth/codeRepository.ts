import { z } from "zod";
import { executeStatement, selectOptionalRow, type Database } from "../../database/queries.ts";

const codeRowSchema = z.object({
  code_hash: z.string(),
  unconfirmed_code_hash: z.string().nullable(),
  attempt_count: z.int(),
  expires_at: z.date(),
});

export async function replaceCode(
  database: Database,
  code: { phoneHash: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO otp_codes (phone_hash, code_hash, attempt_count, expires_at)
     VALUES (:phoneHash, :codeHash, 0, :expiresAt)
     ON DUPLICATE KEY UPDATE code_hash = :codeHash, unconfirmed_code_hash = NULL,
       attempt_count = 0, expires_at = :expiresAt`,
    code,
  );
}

/** Accepts `codeHash` beside the phone's current code, within that code's attempts and lifetime. */
export async function addUnconfirmedCode(
  database: Database,
  code: { phoneHash: string; codeHash: string },
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE otp_codes SET unconfirmed_code_hash = :codeHash WHERE phone_hash = :phoneHash",
    code,
  );
}

export function lockCode(
  transaction: Database,
  phoneHash: string,
): Promise<z.infer<typeof codeRowSchema> | null> {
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

export async function deleteCode(transaction: Database, phoneHash: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM otp_codes WHERE phone_hash = :phoneHash", {
    phoneHash,
  });
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM otp_codes WHERE expires_at <= :now", { now });
}
