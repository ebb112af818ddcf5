import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { reviewRowSchema, SELECT_REVIEW_SQL, type ReviewRow } from "./reviewRow.ts";
import { starCountSchema, type Rating, type ReviewInput, type StarCount } from "./schemas.ts";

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

/** Visible reviews, newest first, without those of authors whom the viewer has hidden. */
export function selectWorkerReviews(
  database: Database,
  request: { workerId: string; viewerId: string; page: number },
): Promise<ReviewRow[]> {
  return selectRows(
    database,
    reviewRowSchema,
    `${SELECT_REVIEW_SQL}
     JOIN (
       SELECT id FROM reviews FORCE INDEX (reviews_by_worker)
       WHERE worker_id = :workerId AND status = 'visible'
         AND NOT EXISTS (
           SELECT 1 FROM hides
           WHERE user_id = :viewerId AND target_type = 'review_author' AND target_id = author_id
         )
       ORDER BY created_at DESC, id DESC LIMIT :limit OFFSET :offset
     ) AS page ON page.id = reviews.id
     ORDER BY reviews.created_at DESC, reviews.id DESC`,
    { ...request, ...getPageBounds(request.page) },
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

/** Copies the photo ids of the latest visible reviews to the worker's profile. */
export async function syncJobPhotos(transaction: Database, workerId: string): Promise<void> {
  const rows = await selectRows(
    transaction,
    z.object({ photo_id: z.string() }),
    `SELECT photo_id FROM reviews FORCE INDEX (reviews_by_worker)
     WHERE worker_id = :workerId AND status = 'visible' AND photo_id IS NOT NULL
     ORDER BY created_at DESC, id DESC LIMIT :limit`,
    { workerId, limit: JOB_PHOTO_COUNT },
  );
  await executeStatement(
    transaction,
    "UPDATE worker_profiles SET job_photo_ids = :photoIds WHERE user_id = :workerId",
    { workerId, photoIds: JSON.stringify(rows.map((row) => row.photo_id)) },
  );
}

export async function updateProfileRating(
  transaction: Database,
  workerId: string,
  { average, count }: Rating,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE worker_profiles SET rating_avg = :average, rating_count = :count
     WHERE user_id = :workerId`,
    { workerId, average, count },
  );
}
