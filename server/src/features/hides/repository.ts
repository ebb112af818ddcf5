import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { getThumbnailUrl } from "../photos/photoFiles.ts";
import { formatIsHiddenSql } from "./hideFilter.ts";
import { hideSchema, type Hide, type HideTarget } from "./schemas.ts";

type UserHide = HideTarget & { userId: string };

const hideRowSchema = hideSchema
  .omit({ photo_url: true })
  .extend({ photo_id: z.string().nullable() })
  .transform((row): Hide => ({ ...row, photo_url: row.photo_id && getThumbnailUrl(row.photo_id) }));

export const SELECT_USER_HIDES_SQL = `
  SELECT hides.target_type, hides.target_id, hides.created_at, profile.photo_id,
    COALESCE(shops.name, users.display_name) AS display_name, shops.type AS shop_type
  FROM hides
  LEFT JOIN shops ON hides.target_type = 'shop' AND shops.id = hides.target_id
  LEFT JOIN users ON hides.target_type <> 'shop' AND users.id = hides.target_id
  LEFT JOIN worker_profiles AS profile ON hides.target_type = 'worker'
    AND profile.user_id = hides.target_id AND profile.status = 'active'
  WHERE hides.user_id = :userId AND COALESCE(shops.name, users.display_name) IS NOT NULL`;

const TARGET_ROWS_SQL: Record<HideTarget["target_type"], string> = {
  worker: "worker_profiles WHERE user_id = :target_id",
  shop: "shops WHERE id = :target_id",
  review_author: "reviews WHERE author_id = :target_id",
};

export async function hasHideTarget(database: Database, target: HideTarget): Promise<boolean> {
  const row = await selectRow(
    database,
    z.object({ has_target: booleanColumn }),
    `SELECT EXISTS (SELECT 1 FROM ${TARGET_ROWS_SQL[target.target_type]}) AS has_target`,
    target,
  );
  return row.has_target;
}

export function selectHides(database: Database, userId: string, page: number): Promise<Hide[]> {
  return selectRows(
    database,
    hideRowSchema,
    `${SELECT_USER_HIDES_SQL}
     ORDER BY hides.created_at DESC, hides.target_type, hides.target_id
     LIMIT :limit OFFSET :offset`,
    { userId, ...getPageBounds(page) },
  );
}

export async function upsertHide(transaction: Database, hide: UserHide, now: Date): Promise<Hide> {
  await executeStatement(
    transaction,
    `INSERT INTO hides (user_id, target_type, target_id, created_at)
     VALUES (:userId, :target_type, :target_id, :now) ON DUPLICATE KEY UPDATE user_id = user_id`,
    { ...hide, now },
  );
  return selectRow(
    transaction,
    hideRowSchema,
    `${SELECT_USER_HIDES_SQL} AND hides.target_type = :target_type AND hides.target_id = :target_id`,
    hide,
  );
}

export async function deleteHide(database: Database, hide: UserHide): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM hides
     WHERE user_id = :userId AND target_type = :target_type AND target_id = :target_id`,
    hide,
  );
}

/** Deletes the user's own hides, and other users' hides of the user. */
export async function deleteUserHides(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM hides WHERE user_id = :userId", { userId });
  await executeStatement(transaction, "DELETE FROM hides WHERE target_id = :userId", { userId });
}

/** Those of `photoIds` whose owner the viewer has hidden as a review author. */
export async function selectHiddenPhotoIds(
  database: Database,
  viewerId: string,
  photoIds: string[],
): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const rows = await selectRows(
    database,
    z.object({ id: z.string() }),
    `SELECT id FROM photos
     WHERE id IN (:photoIds) AND ${formatIsHiddenSql("review_author", "photos.owner_id")}`,
    { viewerId, photoIds },
  );
  return rows.map((row) => row.id);
}
