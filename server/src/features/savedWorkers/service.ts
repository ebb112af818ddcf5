import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { buildPage, type Page } from "../../domain/paging.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { omitHiddenJobPhotos } from "../hides/service.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import { toLocatedWorkerCard, type LocatedCardRow } from "../workers/workerCard.ts";
import { insertSavedWorker, selectSavedWorkers } from "./repository.ts";
import type { SavedWorker } from "./schemas.ts";

/** The cards of `rows` as the viewer sees them outside a search, where a paused worker is marked. */
export async function buildSavedWorkers(
  { pool, clock }: Context,
  rows: LocatedCardRow[],
  { viewerId, centre }: { viewerId: string; centre: Coordinates | null },
): Promise<SavedWorker[]> {
  const [visibleRows, cities] = await Promise.all([
    omitHiddenJobPhotos(pool, viewerId, rows),
    selectEnabledCities(pool),
  ]);
  const now = clock.now();
  return visibleRows.map((row) => ({
    ...toLocatedWorkerCard(row, { centre, cities, now }),
    is_taking_orders: row.is_taking_orders,
  }));
}

export async function listSavedWorkers(
  context: Context,
  { userId, centre, page }: { userId: string; centre: Coordinates | null; page: number },
): Promise<Page<SavedWorker>> {
  const rows = await selectSavedWorkers(context.pool, userId, page);
  return buildPage(await buildSavedWorkers(context, rows, { viewerId: userId, centre }), page);
}

export async function saveWorker(
  { pool, clock }: Context,
  userId: string,
  workerId: string,
): Promise<void> {
  if (workerId === userId) throw new ApiError("own_profile", "id must not be the caller's own");
  await runInTransaction(pool, async (transaction) => {
    await lockAccountWithUsers(transaction, userId, [workerId]);
    const profile = await selectWorkerProfile(transaction, workerId);
    if (profile?.status !== "active") throw new ApiError("not_found", "worker not found");
    await insertSavedWorker(transaction, { userId, workerId, now: clock.now() });
  });
}
