import type { Pool } from "mysql2/promise";
import type { PhotoStorage } from "../../adapters/photoStorage.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { eraseAccount, type ErasureOptions } from "./erasureService.ts";
import {
  deleteUnloggedDeletion,
  markAllDeletionsUnlogged,
  selectUndeletedUserIds,
} from "./logRepository.ts";

/**
 * The deletion log is an empty file in the photo store for each deleted account. It is outside the
 * database, so restoring a dump does not roll it back.
 */
interface LogStores {
  pool: Pool;
  photoStorage: PhotoStorage;
}

export function getLogFileName(userId: string): string {
  return `erased-${userId}`;
}

export async function logDeletion(
  { pool, photoStorage }: LogStores,
  userId: string,
): Promise<void> {
  await photoStorage.writeFile(getLogFileName(userId), Buffer.alloc(0));
  await deleteUnloggedDeletion(pool, userId);
}

/**
 * Erases the logged accounts that a restore of the database has brought back, and returns their
 * number. The entries that a restore of the photo store has lost are left to `logDeletionsJob`.
 */
export async function replayDeletions(
  { pool, photoStorage }: LogStores,
  options: ErasureOptions,
): Promise<number> {
  const fileNames = new Set(await photoStorage.listFileNames());
  const userIds = (await selectUndeletedUserIds(pool)).filter((userId) =>
    fileNames.has(getLogFileName(userId)),
  );
  for (const userId of userIds) {
    await runInTransaction(pool, (transaction) => eraseAccount(transaction, userId, options));
  }
  await markAllDeletionsUnlogged(pool);
  return userIds.length;
}
