import { z } from "zod";
import { selectRow, selectRows, type Database } from "../../database/queries.ts";
import { formatIsSuspendedSql } from "../suspensions/repository.ts";
import { getOrderCutoffs, IS_ACTIVE_SQL, IS_OVERDUE_SQL, IS_REVIEWABLE_SQL } from "./orderRow.ts";
import {
  orderSummarySchema,
  reviewReminderSchema,
  type OrderSummary,
  type ParticipantRole,
  type ReviewReminder,
} from "./schemas.ts";

const orderCountsSchema = orderSummarySchema.omit({ review_reminders: true });

function selectOrderCounts(
  database: Database,
  userId: string,
  now: Date,
): Promise<z.infer<typeof orderCountsSchema>> {
  const formatCountSql = (role: ParticipantRole, condition: string): string =>
    `(SELECT COUNT(*) FROM orders WHERE ${role}_id = :userId AND ${condition})`;
  return selectRow(
    database,
    orderCountsSchema,
    `SELECT ${formatCountSql("client", IS_ACTIVE_SQL.client)} AS client_active_count,
       ${formatCountSql("client", IS_REVIEWABLE_SQL)} AS reviewable_count,
       ${formatCountSql("worker", IS_ACTIVE_SQL.worker)} AS worker_active_count,
       ${formatCountSql("worker", "state = 'requested'")} AS worker_requested_count,
       ${formatCountSql("worker", IS_OVERDUE_SQL)} AS worker_overdue_count`,
    { userId, ...getOrderCutoffs(now) },
  );
}

function selectReviewReminders(
  database: Database,
  userId: string,
  now: Date,
): Promise<ReviewReminder[]> {
  return selectRows(
    database,
    reviewReminderSchema,
    `SELECT orders.id AS order_id, worker.display_name AS worker_name,
       orders.completed_at + INTERVAL 1 DAY AS remind_at
     FROM orders JOIN users AS worker ON worker.id = orders.worker_id
     WHERE orders.client_id = :userId AND ${IS_REVIEWABLE_SQL}
       AND orders.completed_at > :now - INTERVAL 1 DAY AND NOT ${formatIsSuspendedSql(":userId")}
     ORDER BY orders.completed_at`,
    { userId, now, ...getOrderCutoffs(now) },
  );
}

export async function selectOrderSummary(
  database: Database,
  userId: string,
  now: Date,
): Promise<OrderSummary> {
  const [counts, review_reminders] = await Promise.all([
    selectOrderCounts(database, userId, now),
    selectReviewReminders(database, userId, now),
  ]);
  return { ...counts, review_reminders };
}
