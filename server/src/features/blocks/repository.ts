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
import { formatHasBlockedSql } from "./blockFilter.ts";
import { blockSchema, type Block } from "./schemas.ts";

export type UserPair = { userId: string; otherUserId: string };

const blockRowSchema = blockSchema
  .omit({ photo_url: true })
  .extend({ photo_id: z.string().nullable() })
  .transform((row): Block => ({
    ...row,
    photo_url: row.photo_id && getThumbnailUrl(row.photo_id),
  }));

const SELECT_USER_BLOCKS_SQL = `
  SELECT blocks.blocked_id AS user_id, blocks.created_at, users.display_name, profile.photo_id
  FROM blocks JOIN users ON users.id = blocks.blocked_id
  LEFT JOIN worker_profiles AS profile ON profile.user_id = users.id AND profile.status = 'active'
  WHERE blocks.blocker_id = :userId`;

/** The SQL condition that a user has blocked a deleted account with the phone of `holderId`. */
function formatHasBlockedPhoneSql(blockerId: string, holderId: string): string {
  return `EXISTS (
    SELECT 1 FROM retained_phones WHERE retained_phones.holder_id = ${holderId}
      AND ${formatHasBlockedSql(blockerId, "retained_phones.user_id")}
  )`;
}

/** Only `has_blocked`, the user's own block of that very account, may be disclosed to them. */
export function selectBlockState(
  database: Database,
  pair: UserPair,
): Promise<{ has_blocked: boolean; has_undisclosed_block: boolean }> {
  return selectRow(
    database,
    z.object({ has_blocked: booleanColumn, has_undisclosed_block: booleanColumn }),
    `SELECT ${formatHasBlockedSql(":userId", ":otherUserId")} AS has_blocked,
       ${formatHasBlockedSql(":otherUserId", ":userId")}
       OR ${formatHasBlockedPhoneSql(":otherUserId", ":userId")}
       OR ${formatHasBlockedPhoneSql(":userId", ":otherUserId")} AS has_undisclosed_block`,
    pair,
  );
}

export async function isBlockedByAnyone(database: Database, userId: string): Promise<boolean> {
  const row = await selectRow(
    database,
    z.object({ is_blocked: booleanColumn }),
    "SELECT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = :userId) AS is_blocked",
    { userId },
  );
  return row.is_blocked;
}

/** Whether the two users are the parties of an order, and neither account is deleted. */
export async function hasSharedOrder(database: Database, pair: UserPair): Promise<boolean> {
  const row = await selectRow(
    database,
    z.object({ has_order: booleanColumn }),
    `SELECT (
       EXISTS (SELECT 1 FROM orders WHERE client_id = :userId AND worker_id = :otherUserId)
       OR EXISTS (SELECT 1 FROM orders WHERE client_id = :otherUserId AND worker_id = :userId)
     ) AND EXISTS (SELECT 1 FROM users WHERE id = :otherUserId AND deleted_at IS NULL) AS has_order`,
    pair,
  );
  return row.has_order;
}

export function selectBlocks(database: Database, userId: string, page: number): Promise<Block[]> {
  return selectRows(
    database,
    blockRowSchema,
    `${SELECT_USER_BLOCKS_SQL}
     ORDER BY blocks.created_at DESC, blocks.blocked_id LIMIT :limit OFFSET :offset`,
    { userId, ...getPageBounds(page) },
  );
}

export async function upsertBlock(
  transaction: Database,
  pair: UserPair,
  now: Date,
): Promise<Block> {
  await executeStatement(
    transaction,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (:userId, :otherUserId, :now)
     ON DUPLICATE KEY UPDATE blocker_id = blocker_id`,
    { ...pair, now },
  );
  return selectRow(
    transaction,
    blockRowSchema,
    `${SELECT_USER_BLOCKS_SQL} AND blocks.blocked_id = :otherUserId`,
    pair,
  );
}

export async function deleteBlock(database: Database, pair: UserPair): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM blocks WHERE blocker_id = :userId AND blocked_id = :otherUserId",
    pair,
  );
}

export async function deleteOwnBlocks(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM blocks WHERE blocker_id = :userId", { userId });
}

export async function deleteReceivedBlocks(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM blocks WHERE blocked_id = :userId", { userId });
}
