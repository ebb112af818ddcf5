import type { Pool } from "mysql2/promise";
import { runInTransaction } from "./database/transaction.ts";
import { incrementAddressVersions } from "./features/places/repository.ts";
import { syncWorkerRating } from "./features/reviews/ratingService.ts";
import { rebuildShopIndex } from "./features/shops/recordRepository.ts";
import { selectAllWorkerIds } from "./features/workers/repository.ts";

/** Each worker has a transaction of their own, so a running server keeps answering meanwhile. */
export async function rebuildDerivedData(
  pool: Pool,
): Promise<{ workerCount: number; shopCount: number }> {
  const workerIds = await selectAllWorkerIds(pool);
  for (const workerId of workerIds) {
    await runInTransaction(pool, (transaction) => syncWorkerRating(transaction, workerId));
  }
  const shopCount = await runInTransaction(pool, rebuildShopIndex);
  await incrementAddressVersions(pool);
  return { workerCount: workerIds.length, shopCount };
}
