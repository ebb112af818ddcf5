import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPhotoUrl, getThumbnailUrl } from "../photos/photoFiles.ts";
import { REVIEWER_COUNT_SQL, type ContentStatus } from "../reviews/reviewRow.ts";
import { MAX_LISTED_REVIEWS } from "./schemas.ts";
import { reviewCountsSchema, userReviewSchema, type UserReview } from "./userSchemas.ts";

const reviewRowSchema = userReviewSchema
  .omit({ other_party: true, photo_url: true, thumbnail_url: true })
  .extend({
    is_removed: booleanColumn,
    photo_id: z.string().nullable(),
    other_id: z.string().nullable(),
    other_name: z.string().nullable(),
  })
  .transform(({ photo_id, other_id, other_name, ...review }): UserReview => ({
    ...review,
    other_party: other_id && other_name ? { id: other_id, display_name: other_name } : null,
    photo_url: photo_id && getPhotoUrl(photo_id),
    thumbnail_url: photo_id && getThumbnailUrl(photo_id),
  }));

/** The reviews of which the user is the `role`. The photo of a removed one is not served. */
export function selectUserReviews(
  database: Database,
  userId: string,
  role: "author" | "worker",
): Promise<UserReview[]> {
  // An index serves each status in this order, but not both in one query.
  const sortKeys = "reviews.created_at DESC, reviews.id DESC";
  const formatLatestSql = (status: ContentStatus): string => `(
    SELECT id FROM reviews WHERE ${role}_id = :userId AND status = '${status}'
    ORDER BY ${sortKeys} LIMIT ${MAX_LISTED_REVIEWS})`;
  return selectRows(
    database,
    reviewRowSchema,
    `SELECT reviews.id, stars, comment, reviews.created_at, orders.created_at AS ordered_at,
       reviews.status = 'removed' AS is_removed,
       IF(reviews.status = 'removed', NULL, reviews.photo_id) AS photo_id,
       other.id AS other_id, other.display_name AS other_name
     FROM (${formatLatestSql("visible")} UNION ALL ${formatLatestSql("removed")}) AS page
     STRAIGHT_JOIN reviews ON reviews.id = page.id
     STRAIGHT_JOIN orders ON orders.id = reviews.order_id
     LEFT JOIN users AS other ON other.id = reviews.${role === "author" ? "worker" : "author"}_id
     ORDER BY reviews.status, ${sortKeys} LIMIT ${MAX_LISTED_REVIEWS}`,
    { userId },
  );
}

/** Counts visible reviews. */
export function selectReviewCounts(
  database: Database,
  userId: string,
): Promise<z.infer<typeof reviewCountsSchema>> {
  return selectRow(
    database,
    reviewCountsSchema,
    `SELECT * FROM (
       SELECT COUNT(*) AS received_review_count, ${REVIEWER_COUNT_SQL} AS reviewer_count
       FROM reviews FORCE INDEX (reviews_by_reviewer)
       WHERE reviews.worker_id = :userId AND status = 'visible'
     ) AS received, (
       SELECT COUNT(*) AS given_review_count, COUNT(DISTINCT worker_id) AS reviewed_worker_count
       FROM reviews WHERE author_id = :userId AND status = 'visible'
     ) AS given`,
    { userId },
  );
}

export async function insertUserLookup(
  database: Database,
  lookup: { moderatorId: string; userId: string | null; method: "id" | "phone"; now: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO user_lookups (moderator_id, user_id, method, created_at)
     VALUES (:moderatorId, :userId, :method, :now)`,
    lookup,
  );
}

/** Deletes the lookups of the user. Those that they made as a moderator stay, as decisions do. */
export async function deleteUserLookups(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM user_lookups WHERE user_id = :userId", {
    userId,
  });
}
