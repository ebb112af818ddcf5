import { z } from "zod";
import {
  createJsonColumn,
  executeStatement,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { languageSchema, scriptSchema } from "../../domain/language.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";

const MAX_NOTICE_AGE_MS = DAY_MS;

const IS_DUE_SQL = `
  notices.seen_at IS NULL AND notices.reminded_at IS NULL
  AND notices.sms_due_at BETWEEN :ageCutoff AND :now AND notices.created_at >= :ageCutoff`;

function getDueBounds(now: Date): { ageCutoff: Date; now: Date } {
  return { ageCutoff: addMilliseconds(now, -MAX_NOTICE_AGE_MS), now };
}

const reminderSchema = z.object({
  user_id: z.string(),
  kind: z.enum(["order_requested", "order_cancelled"]),
  sender_ids: createJsonColumn(z.array(z.string())),
  phone: z.string(),
  ui_lang: languageSchema,
  ui_script: scriptSchema,
  /** The work area of the order's worker, for the time zone. Null once they are deleted. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  working_hours: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** One row per recipient and kind, for every user who allows notifications or only `userId`. */
export function selectDueReminders(
  database: Database,
  now: Date,
  userId: string | null = null,
): Promise<Reminder[]> {
  return selectRows(
    database,
    reminderSchema,
    `SELECT notices.user_id, notices.kind, phone, ui_lang, ui_script, area_lat AS lat,
       area_lng AS lng, working_hours,
       JSON_ARRAYAGG(IF(orders.worker_id = notices.user_id, client_id, worker_id)) AS sender_ids
     FROM notices
     STRAIGHT_JOIN users ON users.id = notices.user_id
     STRAIGHT_JOIN orders ON orders.id = notices.order_id
     LEFT JOIN worker_profiles ON worker_profiles.user_id = orders.worker_id
     WHERE ${IS_DUE_SQL} AND notifications_enabled
       AND (:userId IS NULL OR notices.user_id = :userId)
     GROUP BY notices.user_id, notices.kind`,
    { userId, ...getDueBounds(now) },
  );
}

export async function markRequestDue(
  database: Database,
  orderId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notices SET sms_due_at = :now
     WHERE order_id = :orderId AND kind = 'order_requested' AND sms_due_at IS NOT NULL`,
    { orderId, now },
  );
}

/** The notices that one SMS covered share their `kind` and `reminded_at`. */
export async function countRemindersSince(
  database: Database,
  userId: string,
  cutoff: Date,
): Promise<number> {
  const row = await selectRow(
    database,
    z.object({ reminder_count: z.int() }),
    `SELECT COUNT(DISTINCT kind, reminded_at) AS reminder_count FROM notices
     WHERE user_id = :userId AND reminded_at > :cutoff`,
    { userId, cutoff },
  );
  return row.reminder_count;
}

/** Returns whether any notice was still due. */
export async function markReminded(
  transaction: Database,
  { user_id, kind }: Reminder,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE notices FORCE INDEX (notices_by_user) SET reminded_at = :now
     WHERE user_id = :user_id AND kind = :kind AND ${IS_DUE_SQL}`,
    { user_id, kind, ...getDueBounds(now) },
  );
  return rowCount > 0;
}

export async function clearReminder(
  database: Database,
  { user_id, kind }: Reminder,
  remindedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notices SET reminded_at = NULL
     WHERE user_id = :user_id AND kind = :kind AND reminded_at = :remindedAt`,
    { user_id, kind, remindedAt },
  );
}
