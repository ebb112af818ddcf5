import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../domain/time.ts";
import { lockUsers } from "../account/lockRepository.ts";
import { getMinuteOfWeek, MINUTES_PER_DAY } from "../hours/weekIntervals.ts";
import {
  clearReminder,
  countRemindersSince,
  markReminded,
  markRequestDue,
  selectDueReminders,
  type Reminder,
} from "../notices/reminderRepository.ts";
import { selectEnabledCities } from "../places/repository.ts";
import type { City } from "../places/schemas.ts";
import { sendOrderSms } from "../sms/orderSmsService.ts";
import { formatSmsText } from "../sms/smsTexts.ts";
import { findTimeZone, getAvailability } from "../workers/availability.ts";

const REMINDER_DELAY_MS = 10 * MINUTE_MS;
const MAX_REMINDERS_PER_DAY = 3;
const NIGHT_START_MINUTE = 22 * 60;
const NIGHT_END_MINUTE = 8 * 60;

/** The `smsDueAt` of a notice that is recorded at `now`. */
export function getSmsDueTime(now: Date): Date {
  return addMilliseconds(now, REMINDER_DELAY_MS);
}

/** At night, only a request reaches a worker, and only within their working hours. */
function canReceiveNow(reminder: Reminder, cities: City[], now: Date): boolean {
  const { kind, lat, lng, working_hours } = reminder;
  const area = lat === null || lng === null ? cities[0] : { lat, lng };
  const timeZone = area ? findTimeZone(cities, area) : "UTC";
  const minute = getMinuteOfWeek(now, timeZone) % MINUTES_PER_DAY;
  if (minute >= NIGHT_END_MINUTE && minute < NIGHT_START_MINUTE) return true;
  if (kind !== "order_requested" || working_hours === null) return false;
  return getAvailability(working_hours, { now, timeZone }).is_available_now;
}

/** The claim commits before the SMS is sent, so no restart or second instance sends it again. */
function claimReminder({ pool }: Context, reminder: Reminder, now: Date): Promise<boolean> {
  return runInTransaction(pool, async (transaction) => {
    await lockUsers(transaction, [reminder.user_id]);
    const cutoff = addMilliseconds(now, -DAY_MS);
    const count = await countRemindersSince(transaction, reminder.user_id, cutoff);
    return count < MAX_REMINDERS_PER_DAY && markReminded(transaction, reminder, now);
  });
}

/** A refused SMS is retried by the next run. One that timed out is not: it may have been sent. */
async function sendReminder(context: Context, reminder: Reminder, now: Date): Promise<void> {
  if (!(await claimReminder(context, reminder, now))) return;
  const outcome = await sendOrderSms(context, {
    phone: reminder.phone,
    text: formatSmsText(reminder.kind, { language: reminder.ui_lang, script: reminder.ui_script }),
    causingUserIds: reminder.sender_ids,
  });
  if (outcome === "refused") await clearReminder(context.pool, reminder, now);
}

async function sendDueReminders(
  context: Context,
  { userId, signal }: { userId?: string; signal?: AbortSignal },
): Promise<void> {
  const now = context.clock.now();
  const cities = await selectEnabledCities(context.pool);
  for (const reminder of await selectDueReminders(context.pool, now, userId)) {
    if (signal?.aborted) return;
    if (canReceiveNow(reminder, cities, now)) await sendReminder(context, reminder, now);
  }
}

/** Sends each user one SMS for all of their notices of one kind that have stayed unseen. */
export function sendOrderReminders(context: Context, signal?: AbortSignal): Promise<void> {
  return sendDueReminders(context, { signal });
}

/** No call precedes a call-back request, so a worker without a socket gets its SMS at once. */
export async function sendCallBackReminder(
  context: Context,
  order: { id: string; worker_id: string },
): Promise<void> {
  if (await context.realtime.isUserConnected(order.worker_id)) return;
  await markRequestDue(context.pool, order.id, context.clock.now());
  await sendDueReminders(context, { userId: order.worker_id });
}
