import type { Database } from "../../database/queries.ts";
import { discardPhotos, updatePhotoState } from "../photos/repository.ts";
import { syncWorkerRating } from "./ratingService.ts";
import {
  anonymizeReviews,
  deleteReceivedReviews,
  selectReceivedPhotoIds,
  selectReview,
  selectReviewedWorkerIds,
  updateReviewStatus,
} from "./repository.ts";

/** Removes or restores a review, with its photo and its share of the worker's rating. */
export async function setReviewVisibility(
  transaction: Database,
  reviewId: string,
  isVisible: boolean,
): Promise<void> {
  const review = await selectReview(transaction, reviewId);
  if (!review) return;
  await updateReviewStatus(transaction, reviewId, isVisible ? "visible" : "removed");
  await syncWorkerRating(transaction, review.worker_id);
  if (review.photo_id) {
    await updatePhotoState(transaction, review.photo_id, isVisible ? "attached" : "withheld");
  }
}

/**
 * Anonymizes the reviews that the user wrote. Deletes those of the user's work, because nothing
 * shows them without a profile and they may name the user.
 */
export async function eraseUserReviews(transaction: Database, userId: string): Promise<void> {
  await discardPhotos(transaction, await selectReceivedPhotoIds(transaction, userId));
  await deleteReceivedReviews(transaction, userId);

  const reviewedWorkerIds = await selectReviewedWorkerIds(transaction, userId);
  await anonymizeReviews(transaction, userId);
  for (const workerId of reviewedWorkerIds) await syncWorkerRating(transaction, workerId);
}
