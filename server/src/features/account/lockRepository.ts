import { z } from "zod";
import { selectRows, type Database } from "../../database/queries.ts";
import { selectAccount } from "./repository.ts";
import type { Account } from "./schemas.ts";

/**
 * Locks the rows of `userIds` in id order. Deletion and suspension take the same lock, so a
 * transaction that holds it sees either all of their effects or none.
 *
 * The lock order is: sign-in code, users, worker profiles, then every other row. Updating an order
 * also locks both parties through its foreign keys. So an order that commits between a caller's
 * choice of `userIds` and this lock can still cause a deadlock, which `runInTransaction` retries.
 */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  await selectRows(
    transaction,
    z.object({ id: z.string() }),
    "SELECT id FROM users FORCE INDEX (PRIMARY) WHERE id IN (:userIds) ORDER BY id FOR UPDATE",
    { userIds },
  );
}

/** `lockAccount` for a write that also involves `otherUserIds`. */
export async function lockAccountWithUsers(
  transaction: Database,
  callerId: string,
  otherUserIds: string[],
): Promise<Account> {
  await lockUsers(transaction, [callerId, ...otherUserIds]);
  return selectAccount(transaction, callerId);
}
