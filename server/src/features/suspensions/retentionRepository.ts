import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";

const retainedPhoneSchema = z.object({
  /** The deleted account. */
  user_id: z.string(),
  /** The latest account with its phone number, which may be deleted too. */
  holder_id: z.string(),
});
type RetainedPhone = z.infer<typeof retainedPhoneSchema>;

export async function insertRetainedPhone(
  transaction: Database,
  phone: { userId: string; phoneHash: string; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO retained_phones (user_id, phone_hash, holder_id, expires_at)
     VALUES (:userId, :phoneHash, :userId, :expiresAt)`,
    phone,
  );
}

/** The unexpired rows of `phoneHash` whose holder is not `userId`. */
export function selectUnclaimedPhones(
  database: Database,
  account: { userId: string; phoneHash: string; now: Date },
): Promise<RetainedPhone[]> {
  return selectRows(
    database,
    retainedPhoneSchema,
    `SELECT user_id, holder_id FROM retained_phones
     WHERE phone_hash = :phoneHash AND expires_at > :now AND holder_id <> :userId`,
    account,
  );
}

export async function updatePhoneHolder(
  transaction: Database,
  deletedUserIds: string[],
  holderId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE retained_phones SET holder_id = :holderId WHERE user_id IN (:deletedUserIds)",
    { deletedUserIds, holderId },
  );
}

export function selectExpiredPhones(database: Database, now: Date): Promise<RetainedPhone[]> {
  return selectRows(
    database,
    retainedPhoneSchema,
    "SELECT user_id, holder_id FROM retained_phones WHERE expires_at <= :now",
    { now },
  );
}

export async function deleteRetainedPhone(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM retained_phones WHERE user_id = :userId", {
    userId,
  });
}
