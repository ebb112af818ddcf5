import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import type { Language } from "../../domain/language.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { lockUsers } from "../account/lockRepository.ts";
import { getMinuteOfWeek, MINUTES_PER_DAY } from "../hours/weekIntervals.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { isSmsTimeout, sendSms } from "../sms/service.ts";
import { findTimeZone, getAvailability, type LocalTime } from "../workers/availability.ts";
import {
  clearReminder,
  countRemindersSince,
  markRequestsReminded,
  selectRecipients,
  type Recipient,
} from "../orders/reminderRepository.ts";

const MAX_REMINDERS_PER_DAY = 3;
const NIGHT_START_MINUTE = 22 * 60;
const NIGHT_END_MINUTE = 8 * 60;

// Each text fits one UCS-2 SMS of 70 characters, and contains nothing that a client typed.
const REMINDER_MESSAGES: Record<Language, string> = {
  uz: "Yaqin Usta: yangi buyurtma keldi. Javob berish uchun ilovani oching.",
  ru: "Yaqin Usta: у вас новый заказ. Откройте приложение, чтобы ответить.",
  en: "Yaqin Usta: you have a new order. Open the app to answer it.",
};

function canReceiveNow({ working_hours }: Recipient, localTime: LocalTime): boolean {
  const minute = getMinuteOfWeek(localTime.now, localTime.timeZone) % MINUTES_PER_DAY;
  if (minute >= NIGHT_END_MINUTE && minute < NIGHT_START_MINUTE) return true;
  return working_hours !== null && getAvailability(working_hours, localTime).is_available_now;
}

/** The claim commits before the SMS is sent, so no restart or second instance sends it again. */
function claimReminder({ pool }: Context, workerId: string, now: Date): Promise<boolean> {
  return runInTransaction(pool, async (transaction) => {
    await lockUsers(transaction, [workerId]);
    const count = await countRemindersSince(transaction, workerId, addMilliseconds(now, -DAY_MS));
    return count < MAX_REMINDERS_PER_DAY && markRequestsReminded(transaction, workerId, now);
  });
}

/** A refused SMS is retried by the next run. One that timed out is not: it may have been sent. */
async function sendReminder(context: Context, recipient: Recipient, now: Date): Promise<void> {
  if (!(await claimReminder(context, recipient.id, now))) return;
  try {
    await sendSms(context, recipient.phone, REMINDER_MESSAGES[recipient.ui_lang]);
  } catch (error) {
    context.logger.error({ err: error }, "order reminder failed");
    if (!isSmsTimeout(error)) await clearReminder(context.pool, recipient.id, now);
  }
}

/** Sends each worker one SMS for all of their requests that have stayed unseen. */
export async function sendOrderReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  const cities = await selectEnabledCities(context.pool);
  for (const recipient of await selectRecipients(context.pool, now)) {
    const timeZone = findTimeZone(cities, recipient);
    if (canReceiveNow(recipient, { now, timeZone })) await sendReminder(context, recipient, now);
  }
}
