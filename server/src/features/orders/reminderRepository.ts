import { z } from "zod";
import { executeStatement, selectRow, selectRows, type Database } from "../../database/queries.ts";
import { languageSchema } from "../../domain/language.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../domain/time.ts";

const REMINDER_DELAY_MS = 10 * MINUTE_MS;
const MAX_REQUEST_AGE_MS = DAY_MS;

const IS_DUE_SQL = `
  orders.requested_flag = TRUE AND orders.created_at BETWEEN :oldestRequest AND :newestRequest
  AND orders.seen_at IS NULL AND orders.reminded_at IS NULL`;

function getDueBounds(now: Date): { oldestRequest: Date; newestRequest: Date } {
  return {
    oldestRequest: addMilliseconds(now, -MAX_REQUEST_AGE_MS),
    newestRequest: addMilliseconds(now, -REMINDER_DELAY_MS),
  };
}

const recipientSchema = z.object({
  id: z.string(),
  phone: z.string(),
  ui_lang: languageSchema,
  lat: z.number(),
  lng: z.number(),
  working_hours: z.string().nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

/** Workers who allow notifications and have a request that is due a reminder. */
export function selectRecipients(database: Database, now: Date): Promise<Recipient[]> {
  return selectRows(
    database,
    recipientSchema,
    `SELECT users.id, phone, ui_lang, area_lat AS lat, area_lng AS lng, working_hours
     FROM (SELECT DISTINCT worker_id FROM orders WHERE ${IS_DUE_SQL}) AS due
     STRAIGHT_JOIN users ON users.id = due.worker_id
     STRAIGHT_JOIN worker_profiles ON worker_profiles.user_id = due.worker_id
     WHERE notifications_enabled`,
    getDueBounds(now),
  );
}

/** The requests that one SMS covered share their `reminded_at`. */
export async function countRemindersSince(
  database: Database,
  workerId: string,
  cutoff: Date,
): Promise<number> {
  const row = await selectRow(
    database,
    z.object({ reminder_count: z.int() }),
    `SELECT COUNT(DISTINCT reminded_at) AS reminder_count FROM orders
     WHERE worker_id = :workerId AND reminded_at > :cutoff`,
    { workerId, cutoff },
  );
  return row.reminder_count;
}

/** Returns whether any request was still due. */
export async function markRequestsReminded(
  transaction: Database,
  workerId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE orders FORCE INDEX (orders_by_worker) SET reminded_at = :now
     WHERE worker_id = :workerId AND state = 'requested' AND ${IS_DUE_SQL}`,
    { workerId, now, ...getDueBounds(now) },
  );
  return rowCount > 0;
}

export async function clearReminder(
  transaction: Database,
  workerId: string,
  remindedAt: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE orders SET reminded_at = NULL WHERE worker_id = :workerId AND reminded_at = :remindedAt",
    { workerId, remindedAt },
  );
}
