import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { buildPage, type Page } from "../../domain/paging.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { recordOrderNotices } from "../notices/repository.ts";
import type { Order } from "../orders/schemas.ts";
import { changeOrderStates, lockOrder } from "../orders/service.ts";
import { getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import { attachPhoto } from "../photos/uploadService.ts";
import { reportRatingPadding } from "../reports/service.ts";
import { requireActiveAccount } from "../suspensions/service.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import { syncWorkerRating } from "./ratingService.ts";
import {
  insertReply,
  insertReview,
  selectOrderReview,
  selectReview,
  selectWorkerReviews,
  type ReviewListRequest,
} from "./repository.ts";
import { toReview, type ReviewRow } from "./reviewRow.ts";
import type { Review, ReviewInput } from "./schemas.ts";

async function getVisibleReview(database: Database, reviewId: string): Promise<ReviewRow> {
  const review = await selectReview(database, reviewId);
  if (review?.status !== "visible") throw new ApiError("not_found", "review not found");
  return review;
}

/** The same review posted again returns the stored one, so a retry succeeds. */
export async function createReview(
  { pool, clock, realtime }: Context,
  authorId: string,
  input: ReviewInput,
): Promise<Review> {
  const now = clock.now();
  const { order, review } = await runInTransaction(pool, async (transaction) => {
    const request = { orderId: input.order_id, userId: authorId, now };
    const order = await lockOrder(transaction, request, "client");
    if (order.state === "reviewed") {
      return { order, review: await getRepeatedReview(transaction, input) };
    }
    await requireActiveAccount(transaction, authorId);
    requireReviewable(order);

    const workerId = order.worker_id;
    const photoId = await attachPhoto(transaction, input.photo_url, {
      ownerId: authorId,
      purpose: "review",
    });
    const id = await insertReview(transaction, { ...input, authorId, workerId, photoId, now });
    await changeOrderStates(transaction, [order], { state: "reviewed", role: "client" }, now);
    await syncWorkerRating(transaction, workerId);
    await reportRatingPadding(transaction, { workerId, authorId, now });
    return { order, review: await getVisibleReview(transaction, id) };
  });
  if (order.state === "completed") realtime.publishOrderEvent("order:reviewed", order);
  return toReview(review, authorId);
}

function requireReviewable(order: Order): void {
  if (order.state !== "completed") throw new ApiError("order_not_completed", "order not completed");
  if (order.worker === null) throw new ApiError("worker_deleted", "worker's account was deleted");
  if (order.review_deadline === null) {
    throw new ApiError("review_window_closed", "completed_at is more than 30 days ago");
  }
}

async function getRepeatedReview(transaction: Database, input: ReviewInput): Promise<ReviewRow> {
  const review = await selectOrderReview(transaction, input.order_id);
  const isRepeat =
    review?.photo_id === getPhotoIdFromUrl(input.photo_url) &&
    review.stars === input.stars &&
    review.comment === input.comment;
  if (!isRepeat) throw new ApiError("order_already_reviewed", "order already has a review");
  return review;
}

/** The reviews of a suspended worker are listed only for that worker. */
export async function listWorkerReviews(
  { pool }: Context,
  request: ReviewListRequest,
): Promise<Page<Review>> {
  const profile = await selectWorkerProfile(pool, request.workerId);
  if (!profile || (profile.status !== "active" && request.workerId !== request.viewerId)) {
    throw new ApiError("not_found", "worker not found");
  }
  const rows = await selectWorkerReviews(pool, request);
  return buildPage(
    rows.map((row) => toReview(row, request.viewerId)),
    request.page,
  );
}

/** The same text posted again returns the stored reply, so a retry succeeds. */
export async function replyToReview(
  { pool, clock, realtime }: Context,
  { reviewId, userId, text }: { reviewId: string; userId: string; text: string },
): Promise<Review> {
  const { review, isNew } = await runInTransaction(pool, async (transaction) => {
    const { author_id } = await getVisibleReview(transaction, reviewId);
    await lockAccountWithUsers(transaction, userId, author_id ? [author_id] : []);
    const review = await getVisibleReview(transaction, reviewId);
    if (review.worker_id !== userId || !review.is_worker_active) {
      throw new ApiError("forbidden", "only the reviewed worker can reply, unless suspended");
    }
    const isNew = review.reply_status === null;
    if (isNew) await recordReply(transaction, review, text, clock.now());
    else if (review.reply_status === "removed" || review.reply_text !== text) {
      throw new ApiError("reply_already_exists", "review already has a reply");
    }
    return { review: await getVisibleReview(transaction, reviewId), isNew };
  });
  if (isNew && review.author_id) realtime.publishNotice(review.author_id);
  return toReview(review, userId);
}

async function recordReply(
  transaction: Database,
  { id: reviewId, order_id: orderId, author_id: userId }: ReviewRow,
  text: string,
  now: Date,
): Promise<void> {
  await insertReply(transaction, { reviewId, text, now });
  if (!userId) return;
  await recordOrderNotices(transaction, [{ userId, orderId, kind: "review_replied" }], now);
}
