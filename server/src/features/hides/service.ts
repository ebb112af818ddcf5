import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { hasHideTarget, selectHiddenPhotoIds, upsertHide } from "./repository.ts";
import type { Hide, HideTarget } from "./schemas.ts";

export async function createHide(
  { pool, clock }: Context,
  userId: string,
  target: HideTarget,
): Promise<Hide> {
  if (target.target_id === userId) {
    throw new ApiError("own_profile", "target_id must not be the caller's own");
  }
  return runInTransaction(pool, async (transaction) => {
    const targetUserIds = target.target_type === "shop" ? [] : [target.target_id];
    await lockAccountWithUsers(transaction, userId, targetUserIds);
    if (!(await hasHideTarget(transaction, target))) {
      throw new ApiError("not_found", `${target.target_type} not found`);
    }
    return upsertHide(transaction, { userId, ...target }, clock.now());
  });
}

/** Removes from workers' rows the job photos of review authors whom the viewer has hidden. */
export async function omitHiddenJobPhotos<Row extends { job_photo_ids: string[] }>(
  database: Database,
  viewerId: string,
  rows: Row[],
): Promise<Row[]> {
  const photoIds = rows.flatMap((row) => row.job_photo_ids);
  const hiddenIds = await selectHiddenPhotoIds(database, viewerId, photoIds);
  return rows.map((row) => ({
    ...row,
    job_photo_ids: row.job_photo_ids.filter((id) => !hiddenIds.includes(id)),
  }));
}
