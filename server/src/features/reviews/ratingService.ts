import type { Database } from "../../database/queries.ts";
import { syncSearchEntries } from "../search/searchEntries.ts";
import { lockWorkerProfile } from "../workers/repository.ts";
import { selectStarCounts, syncJobPhotos, updateProfileRating } from "./repository.ts";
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

/** Rebuilds the rating, job photos and search rows. Call it wherever a worker's reviews change. */
export async function syncWorkerRating(transaction: Database, workerId: string): Promise<void> {
  await lockWorkerProfile(transaction, workerId);
  await updateProfileRating(transaction, workerId, await computeRating(transaction, workerId));
  await syncJobPhotos(transaction, workerId);
  await syncSearchEntries(transaction, workerId);
}
