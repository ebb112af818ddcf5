import { z } from "zod";
import {
  booleanColumn,
  createJsonColumn,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { groupBy } from "../../domain/collections.ts";
import { getPhotoUrl } from "../photos/photoFiles.ts";
import {
  reviewRowSchema,
  SELECT_REVIEW_SQL,
  toReply,
  toReview,
  type ReviewRow,
} from "../reviews/reviewRow.ts";
import { formatIsSuspendedSql } from "../suspensions/repository.ts";
import { workerCardRowSchema } from "../workers/workerCard.ts";
import {
  deletedAccountPreviewSchema,
  orderPreviewSchema,
  shopPreviewSchema,
  userPreviewSchema,
  workerPreviewSchema,
  type Preview,
  type PreviewTarget,
  type ReviewPreview,
} from "./previewSchemas.ts";

/** A suspended worker's photos are not served, so the preview has none. */
const PROFILE_PHOTO_SQL = "IF(profile.status = 'suspended', NULL, profile.photo_id) AS photo_id";

const workerRowSchema = workerPreviewSchema
  .omit({ photo_url: true, work_photo_urls: true })
  .extend({
    is_visible: booleanColumn,
    trades: workerCardRowSchema.shape.trades,
    photo_id: z.string().nullable(),
    work_photo_ids: z.string().nullable(),
  })
  .transform((row) => ({
    ...row,
    photo_url: row.photo_id && getPhotoUrl(row.photo_id),
    work_photo_urls: row.work_photo_ids?.split(",").map(getPhotoUrl) ?? [],
  }));

const shopRowSchema = shopPreviewSchema.extend({
  is_visible: booleanColumn,
  hours: createJsonColumn(shopPreviewSchema.shape.hours),
});

const orderRowSchema = orderPreviewSchema
  .omit({ client: true, worker: true, is_visible: true })
  .extend({
    is_account_suspended: booleanColumn,
    client_id: z.string(),
    client_name: z.string(),
    worker_id: z.string(),
    worker_name: z.string(),
  })
  .transform((row) => ({
    ...row,
    is_visible: true,
    client: { id: row.client_id, display_name: row.client_name },
    worker: { id: row.worker_id, display_name: row.worker_name },
  }));

const userRowSchema = userPreviewSchema
  .omit({ photo_url: true, is_visible: true })
  .extend({ is_account_suspended: booleanColumn, photo_id: z.string().nullable() })
  .transform((row) => ({
    ...row,
    is_visible: true,
    photo_url: row.photo_id && getPhotoUrl(row.photo_id),
  }));

const deletedAccountRowSchema = deletedAccountPreviewSchema.extend({
  is_visible: booleanColumn,
  is_account_suspended: booleanColumn,
});

/** The photo of a removed review is not served, so the preview has none. */
function toReviewPreview(row: ReviewRow): ReviewPreview {
  const isVisible = row.status === "visible";
  return {
    ...toReview({ ...row, photo_id: isVisible ? row.photo_id : null }, null),
    type: "review",
    is_visible: isVisible,
    worker: { id: row.worker_id, display_name: row.worker_name },
    is_worker_active: row.is_worker_active,
    reply: toReply(row),
    is_reply_removed: row.reply_status === "removed",
  };
}

const PREVIEW_QUERIES: Record<Preview["type"], { rowSchema: z.ZodType<Preview>; sql: string }> = {
  worker: {
    rowSchema: workerRowSchema,
    sql: `SELECT 'worker' AS type, users.id, display_name, ${PROFILE_PHOTO_SQL}, trades,
            description, rating_avg, rating_count, profile.status AS profile_status,
            profile.status = 'active' AS is_visible,
            (SELECT GROUP_CONCAT(photos.id ORDER BY captured_at) FROM photos
             WHERE owner_id = users.id AND purpose = 'work' AND state = 'attached'
               AND profile.status <> 'suspended') AS work_photo_ids
          FROM worker_profiles AS profile JOIN users ON users.id = user_id WHERE user_id IN (:ids)`,
  },
  shop: {
    rowSchema: shopRowSchema,
    sql: `SELECT 'shop' AS type, id, name, shops.type AS shop_type, address, phone, hours,
            status = 'visible' AS is_visible
          FROM shops WHERE id IN (:ids)`,
  },
  review: {
    rowSchema: reviewRowSchema.transform(toReviewPreview),
    sql: `${SELECT_REVIEW_SQL} WHERE reviews.id IN (:ids)`,
  },
  order: {
    rowSchema: orderRowSchema,
    sql: `SELECT 'order' AS type, orders.*, profile.status AS profile_status,
            client.display_name AS client_name, worker.display_name AS worker_name,
            ${formatIsSuspendedSql("orders.client_id")} AS is_account_suspended
          FROM orders
          JOIN users AS client ON client.id = orders.client_id AND client.deleted_at IS NULL
          JOIN users AS worker ON worker.id = orders.worker_id
          JOIN worker_profiles AS profile ON profile.user_id = orders.worker_id
          WHERE orders.id IN (:ids)`,
  },
  user: {
    rowSchema: userRowSchema,
    sql: `SELECT 'user' AS type, users.id, display_name, users.created_at, ${PROFILE_PHOTO_SQL},
            profile.status AS profile_status,
            ${formatIsSuspendedSql("users.id")} AS is_account_suspended
          FROM users LEFT JOIN worker_profiles AS profile ON profile.user_id = users.id
          WHERE users.id IN (:ids) AND deleted_at IS NULL`,
  },
  deleted_account: {
    rowSchema: deletedAccountRowSchema,
    sql: `SELECT 'deleted_account' AS type, users.id, TRUE AS is_visible, users.deleted_at,
            successor.id AS successor_id, profile.status AS profile_status,
            ${formatIsSuspendedSql("phones.holder_id")} AS is_account_suspended
          FROM retained_phones AS phones JOIN users ON users.id = phones.user_id
          LEFT JOIN users AS successor ON successor.id = holder_id AND successor.deleted_at IS NULL
          LEFT JOIN worker_profiles AS profile ON profile.user_id = successor.id
          WHERE phones.user_id IN (:ids)`,
  },
};

/** One query per target type. Content has no preview once it, or a party to it, is deleted. */
export async function selectPreviews(
  database: Database,
  targets: PreviewTarget[],
): Promise<Preview[]> {
  const previews: Preview[] = [];
  for (const [type, typeTargets] of groupBy(targets, (target) => target.target_type)) {
    const { rowSchema, sql } = PREVIEW_QUERIES[type];
    const ids = typeTargets.map((target) => target.target_id);
    previews.push(...(await selectRows(database, rowSchema, sql, { ids })));
  }
  return previews;
}

/** A worker and their account share an id, so the type must match too. */
export function findPreview(previews: Preview[], target: PreviewTarget): Preview | null {
  const { target_type, target_id } = target;
  return previews.find(({ type, id }) => id === target_id && type === target_type) ?? null;
}

export async function selectPreview(
  database: Database,
  target: PreviewTarget,
): Promise<Preview | null> {
  return findPreview(await selectPreviews(database, [target]), target);
}
