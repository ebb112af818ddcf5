import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  executeStatement,
  selectOptionalRow,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import {
  REVIEWER_COUNT_SQL,
  reviewRowSchema,
  SELECT_REVIEW_SQL,
  type ContentStatus,
  type ReviewRow,
} from "./reviewRow.ts";
import { starCountSchema, type ReviewInput, type StarCount } from "./schemas.ts";

const JOB_PHOTO_COUNT = 3;

export function selectReview(database: Database, id: string): Promise<ReviewRow | null> {
  return selectOptionalRow(
    database,
    reviewRowSchema,
    `${SELECT_REVIEW_SQL} WHERE reviews.id = :id`,
    { id },
  );
}

export function selectOrderReview(database: Database, orderId: string): Promise<ReviewRow | null> {
  return selectOptionalRow(
    database,
    reviewRowSchema,
    `${SELECT_REVIEW_SQL} WHERE reviews.order_id = :orderId`,
    { orderId },
  );
}

export interface ReviewListRequest {
  workerId: string;
  /** Null for a reader without an account. */
  viewerId: string | null;
  page: number;
  maxStars?: number;
}

/** Visible reviews, newest first, without those of authors whom the viewer has hidden. */
export function selectWorkerReviews(
  database: Database,
  { maxStars = 5, ...request }: ReviewListRequest,
): Promise<ReviewRow[]> {
  return selectRows(
    database,
    reviewRowSchema,
    `${SELECT_REVIEW_SQL}
     JOIN (
       SELECT id FROM reviews FORCE INDEX (reviews_by_worker)
       WHERE worker_id = :workerId AND status = 'visible' AND stars <= :maxStars
         AND NOT ${formatIsHiddenSql("review_author", "reviews.author_id")}
       ORDER BY created_at DESC, id DESC LIMIT :limit OFFSET :offset
     ) AS page ON page.id = reviews.id
     ORDER BY reviews.created_at DESC, reviews.id DESC`,
    { ...request, maxStars, ...getPageBounds(request.page) },
  );
}

/** Returns the id of the new review. */
export async function insertReview(
  transaction: Database,
  review: ReviewInput & { authorId: string; workerId: string; photoId: string; now: Date },
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO reviews (id, order_id, author_id, worker_id, stars, comment, photo_id,
       photo_captured_at, created_at)
     SELECT :id, :order_id, :authorId, :workerId, :stars, :comment, photos.id, captured_at, :now
     FROM photos WHERE photos.id = :photoId`,
    { id, ...review },
  );
  return id;
}

export async function insertReply(
  transaction: Database,
  reply: { reviewId: string; text: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO review_replies (review_id, text, created_at) VALUES (:reviewId, :text, :now)",
    reply,
  );
}

export function selectStarCounts(database: Database, workerId: string): Promise<StarCount[]> {
  return selectRows(
    database,
    starCountSchema,
    `SELECT stars, COUNT(*) AS count FROM reviews
     WHERE worker_id = :workerId AND status = 'visible' GROUP BY stars`,
    { workerId },
  );
}

/** The photos of the latest visible reviews. */
export async function selectJobPhotoIds(database: Database, workerId: string): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ photo_id: z.string() }),
    `SELECT photo_id FROM reviews FORCE INDEX (reviews_by_worker)
     WHERE worker_id = :workerId AND status = 'visible' AND photo_id IS NOT NULL
     ORDER BY created_at DESC, id DESC LIMIT :limit`,
    { workerId, limit: JOB_PHOTO_COUNT },
  );
  return rows.map((row) => row.photo_id);
}

export async function updateReviewStatus(
  transaction: Database,
  id: string,
  status: ContentStatus,
): Promise<void> {
  await executeStatement(transaction, "UPDATE reviews SET status = :status WHERE id = :id", {
    id,
    status,
  });
}

export async function updateReplyStatus(
  transaction: Database,
  reviewId: string,
  status: ContentStatus,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE review_replies SET status = :status WHERE review_id = :reviewId",
    { reviewId, status },
  );
}

export async function selectReviewedWorkerIds(
  database: Database,
  authorId: string,
): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ worker_id: z.string() }),
    "SELECT DISTINCT worker_id FROM reviews WHERE author_id = :authorId ORDER BY worker_id",
    { authorId },
  );
  return rows.map((row) => row.worker_id);
}

export async function selectReceivedPhotoIds(
  database: Database,
  workerId: string,
): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ photo_id: z.string() }),
    "SELECT photo_id FROM reviews WHERE worker_id = :workerId AND photo_id IS NOT NULL",
    { workerId },
  );
  return rows.map((row) => row.photo_id);
}

/** Replies cascade. */
export async function deleteReceivedReviews(
  transaction: Database,
  workerId: string,
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM reviews WHERE worker_id = :workerId", {
    workerId,
  });
}

export async function anonymizeReviews(transaction: Database, authorId: string): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE reviews SET author_id = NULL, photo_id = NULL, photo_captured_at = NULL
     WHERE author_id = :authorId`,
    { authorId },
  );
}

const reviewTotalsSchema = z.object({ reviewer_count: z.int(), review_photo_count: z.int() });

// It starts from the viewer's hides, which are few, instead of looking one up for each review.
const HIDDEN_PHOTO_COUNT_SQL = `
  SELECT COUNT(hidden.photo_id) FROM hides
  STRAIGHT_JOIN reviews AS hidden FORCE INDEX (reviews_by_reviewer)
    ON hidden.worker_id = :workerId AND hidden.status = 'visible' AND hidden.author_id = target_id
  WHERE user_id = :viewerId AND target_type = 'review_author'`;

/** Counts only the photos that the viewer can see. */
export function selectReviewTotals(
  database: Database,
  ids: { workerId: string; viewerId: string | null },
): Promise<z.infer<typeof reviewTotalsSchema>> {
  return selectRow(
    database,
    reviewTotalsSchema,
    `SELECT ${REVIEWER_COUNT_SQL} AS reviewer_count,
       COUNT(photo_id) - (${HIDDEN_PHOTO_COUNT_SQL}) AS review_photo_count
     FROM reviews FORCE INDEX (reviews_by_reviewer)
     WHERE reviews.worker_id = :workerId AND reviews.status = 'visible'`,
    ids,
  );
}
