import { z } from "zod";
import { booleanColumn, selectRows, type Database } from "../../database/queries.ts";
import { getPhotoUrl } from "../photos/photoFiles.ts";
import {
  reviewRowSchema,
  SELECT_REVIEW_SQL,
  toReply,
  toReview,
  type ReviewRow,
} from "../reviews/reviewRow.ts";
import { workerCardRowSchema } from "../workers/workerCard.ts";
import {
  shopPreviewSchema,
  workerPreviewSchema,
  type Preview,
  type ReviewPreview,
} from "./previewSchemas.ts";
import { targetSchema, type Target, type TargetType } from "./schemas.ts";

const workerRowSchema = workerPreviewSchema
  .omit({ photo_url: true })
  .extend({
    is_visible: booleanColumn,
    trades: workerCardRowSchema.shape.trades,
    photo_id: z.string().nullable(),
  })
  .transform((row) => ({ ...row, photo_url: row.photo_id && getPhotoUrl(row.photo_id) }));

/** The photo of a removed review is not served, so the preview has none. */
function toReviewPreview(row: ReviewRow): ReviewPreview {
  const isVisible = row.status === "visible";
  return {
    ...toReview({ ...row, photo_id: isVisible ? row.photo_id : null }, null),
    type: "review",
    is_visible: isVisible,
    worker: { id: row.worker_id, display_name: row.worker_name },
    reply: toReply(row),
    is_reply_removed: row.reply_status === "removed",
  };
}

const PREVIEW_QUERIES: Record<TargetType, { rowSchema: z.ZodType<Preview>; sql: string }> = {
  worker: {
    rowSchema: workerRowSchema,
    sql: `SELECT 'worker' AS type, users.id, display_name, photo_id, trades, description,
            rating_avg, rating_count, status = 'active' AS is_visible
          FROM worker_profiles JOIN users ON users.id = user_id WHERE user_id IN (:ids)`,
  },
  shop: {
    rowSchema: shopPreviewSchema.extend({ is_visible: booleanColumn }),
    sql: `SELECT 'shop' AS type, id, name, shops.type AS shop_type, address,
            status = 'visible' AS is_visible
          FROM shops WHERE id IN (:ids)`,
  },
  review: {
    rowSchema: reviewRowSchema.transform(toReviewPreview),
    sql: `${SELECT_REVIEW_SQL} WHERE reviews.id IN (:ids)`,
  },
};

/** One query per target type. A target that no longer exists has no preview. */
export async function selectPreviews(database: Database, targets: Target[]): Promise<Preview[]> {
  const previews: Preview[] = [];
  for (const type of targetSchema.shape.target_type.options) {
    const { rowSchema, sql } = PREVIEW_QUERIES[type];
    const ids = targets.filter((row) => row.target_type === type).map((row) => row.target_id);
    if (ids.length > 0) previews.push(...(await selectRows(database, rowSchema, sql, { ids })));
  }
  return previews;
}
