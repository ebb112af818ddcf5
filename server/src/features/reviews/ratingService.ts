import type { Database } from "../../database/queries.ts";
import { lockWorkerProfile, updateWorkerProfile } from "../workers/repository.ts";
import { selectJobPhotoIds, selectStarCounts } from "./repository.ts";
import type { Rating } from "./schemas.ts";

const STAR_VALUES = [5, 4, 3, 2, 1];

/** The mean of the visible reviews, rounded half up to one decimal, and their distribution. */
export async function computeRating(database: Database, workerId: string): Promise<Rating> {
  const rows = await selectStarCounts(database, workerId);
  const count = rows.reduce((sum, row) => sum + row.count, 0);
  const starSum = rows.reduce((sum, row) => sum + row.stars * row.count, 0);
  return {
    average: count === 0 ? null : Math.round((starSum * 10) / count) / 10,
    count,
    distribution: STAR_VALUES.map(
      (stars) => rows.find((row) => row.stars === stars) ?? { stars, count: 0 },
    ),
  };
}

/** Stores what the worker's profile derives from their reviews. */
export async function syncWorkerRating(transaction: Database, workerId: string): Promise<void> {
  await lockWorkerProfile(transaction, workerId);
  const { average, count } = await computeRating(transaction, workerId);
  await updateWorkerProfile(transaction, workerId, {
    rating_avg: average,
    rating_count: count,
    job_photo_ids: await selectJobPhotoIds(transaction, workerId),
  });
}
