import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { tradeSchema } from "../../domain/trade.ts";
import {
  MAX_LISTED_NOTICES,
  noticeSchema,
  participantRoleSchema,
  type DecisionNoticeKind,
  type Notice,
  type OrderNoticeKind,
} from "./schemas.ts";

export interface OrderNotice {
  userId: string;
  orderId: string;
  kind: OrderNoticeKind;
  /** When an SMS is sent if the notice is still unseen. */
  smsDueAt?: Date | null;
}

interface NoticeUpdate {
  userId: string;
  noticeIds: string[];
  now: Date;
}

/** Tells a user of a moderation decision. Call `realtime.publishNotice` after the commit. */
export async function recordDecisionNotice(
  transaction: Database,
  { userId, kind, now }: { userId: string; kind: DecisionNoticeKind; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO notices (id, user_id, kind, created_at) VALUES (:id, :userId, :kind, :now)",
    { id: randomUUID(), userId, kind, now },
  );
}

/** Supersedes the earlier notices of each order, so a cancelled request is never announced as new. */
export async function recordOrderNotices(
  transaction: Database,
  notices: OrderNotice[],
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE notices FORCE INDEX (notices_by_order) SET seen_at = :now
     WHERE order_id IN (:orderIds) AND seen_at IS NULL`,
    { orderIds: notices.map((notice) => notice.orderId), now },
  );
  await executeStatement(
    transaction,
    "INSERT INTO notices (id, user_id, kind, order_id, sms_due_at, created_at) VALUES :rows",
    {
      rows: notices.map(({ userId, kind, orderId, smsDueAt = null }) => [
        randomUUID(),
        userId,
        kind,
        orderId,
        smsDueAt,
        now,
      ]),
    },
  );
}

const noticeRowSchema = noticeSchema
  .pick({ id: true, kind: true, created_at: true })
  .extend({
    is_announced: booleanColumn,
    order_id: z.string().nullable(),
    trade: tradeSchema.nullable(),
    participant_role: participantRoleSchema,
    other_party_name: z.string().nullable(),
  })
  .transform(({ order_id: id, trade, participant_role, other_party_name, ...notice }): Notice => ({
    ...notice,
    order: id && trade ? { id, trade, participant_role, other_party_name } : null,
  }));

export function selectUnseenNotices(database: Database, userId: string): Promise<Notice[]> {
  return selectRows(
    database,
    noticeRowSchema,
    `SELECT notices.id, notices.kind, notices.created_at, notices.order_id, orders.trade,
       notices.announced_at IS NOT NULL AS is_announced,
       IF(orders.worker_id = :userId, 'worker', 'client') AS participant_role,
       other_party.display_name AS other_party_name
     FROM notices FORCE INDEX (notices_by_user)
     LEFT JOIN orders ON orders.id = notices.order_id
     LEFT JOIN users AS other_party
       ON other_party.id = IF(orders.worker_id = :userId, orders.client_id, orders.worker_id)
     WHERE notices.user_id = :userId AND notices.seen_at IS NULL
     ORDER BY notices.created_at DESC LIMIT :limit`,
    { userId, limit: MAX_LISTED_NOTICES },
  );
}

/** The creation time of the user's newest unseen notice. */
export async function selectLatestNoticeTime(
  database: Database,
  userId: string,
): Promise<Date | null> {
  const { created_at } = await selectRow(
    database,
    z.object({ created_at: z.date().nullable() }),
    "SELECT MAX(created_at) AS created_at FROM notices WHERE user_id = :userId AND seen_at IS NULL",
    { userId },
  );
  return created_at;
}

/** A moderation decision has no row to be seen in, so its announcement also counts as seen. */
export async function markNoticesAnnounced(
  database: Database,
  update: NoticeUpdate,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notices SET announced_at = :now, seen_at = IF(order_id IS NULL, :now, seen_at)
     WHERE id IN (:noticeIds) AND user_id = :userId AND announced_at IS NULL`,
    { ...update },
  );
}

export async function markNoticesSeen(database: Database, update: NoticeUpdate): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notices SET seen_at = :now
     WHERE id IN (:noticeIds) AND user_id = :userId AND seen_at IS NULL`,
    { ...update },
  );
}

export async function markRequestsSeen(
  database: Database,
  workerId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notices SET seen_at = :now
     WHERE user_id = :workerId AND seen_at IS NULL AND kind = 'order_requested'`,
    { workerId, now },
  );
}

export async function deleteNoticesSeenBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM notices WHERE seen_at < :cutoff", { cutoff });
}

export async function deleteUserNotices(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM notices WHERE user_id = :userId", { userId });
}
