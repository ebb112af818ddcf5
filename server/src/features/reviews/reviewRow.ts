import { z } from "zod";
import { booleanColumn } from "../../database/queries.ts";
import { getPhotoUrl, getThumbnailUrl } from "../photos/photoFiles.ts";
import { reviewSchema, type Review } from "./schemas.ts";

const contentStatusSchema = z.enum(["visible", "removed"]);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** A deleted author's id remains in the order, which is read only for their reviews. */
export const REVIEWER_COUNT_SQL = `COUNT(DISTINCT COALESCE(
  reviews.author_id, (SELECT client_id FROM orders WHERE orders.id = reviews.order_id)))`;

export const SELECT_REVIEW_SQL = `
  SELECT reviews.id, reviews.order_id, reviews.worker_id, reviews.author_id, reviews.stars, reviews.comment,
    reviews.photo_id, reviews.status, reviews.created_at, orders.trade,
    (SELECT COUNT(*) FROM orders AS jobs FORCE INDEX (orders_by_parties)
     WHERE jobs.client_id = orders.client_id AND jobs.worker_id = orders.worker_id
       AND (jobs.completed_at, jobs.id) <= (orders.completed_at, orders.id)) AS order_number,
    author.display_name AS author_name, worker.display_name AS worker_name,
    profile.status = 'active' AS is_worker_active,
    reply.text AS reply_text, reply.status AS reply_status, reply.created_at AS reply_created_at
  FROM reviews
  JOIN orders ON orders.id = reviews.order_id
  JOIN users AS worker ON worker.id = reviews.worker_id
  JOIN worker_profiles AS profile ON profile.user_id = reviews.worker_id
  LEFT JOIN users AS author ON author.id = reviews.author_id
  LEFT JOIN review_replies AS reply ON reply.review_id = reviews.id`;

export const reviewRowSchema = reviewSchema
  .pick({ id: true, worker_id: true, trade: true, stars: true, comment: true, created_at: true })
  .extend({
    order_number: z.int(),
    order_id: z.string(),
    status: contentStatusSchema,
    photo_id: z.string().nullable(),
    author_id: z.string().nullable(),
    author_name: z.string().nullable(),
    worker_name: z.string(),
    is_worker_active: booleanColumn,
    reply_text: z.string().nullable(),
    reply_status: contentStatusSchema.nullable(),
    reply_created_at: z.date().nullable(),
  });
export type ReviewRow = z.infer<typeof reviewRowSchema>;

/** The reply whatever its status. Only moderators may see a removed one. */
export function toReply({ reply_text: text, reply_created_at }: ReviewRow): Review["reply"] {
  return text && reply_created_at ? { text, created_at: reply_created_at } : null;
}

export function toReview(row: ReviewRow, viewerId: string | null): Review {
  return {
    id: row.id,
    worker_id: row.worker_id,
    trade: row.trade,
    stars: row.stars,
    comment: row.comment,
    photo_url: row.photo_id && getPhotoUrl(row.photo_id),
    thumbnail_url: row.photo_id && getThumbnailUrl(row.photo_id),
    created_at: row.created_at,
    author:
      row.author_id && row.author_name
        ? { id: row.author_id, display_name: row.author_name }
        : null,
    order_number: row.order_number,
    reply: row.reply_status === "visible" ? toReply(row) : null,
    can_reply: row.worker_id === viewerId && row.is_worker_active && row.reply_status === null,
  };
}
