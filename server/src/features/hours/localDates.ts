import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../domain/time.ts";
import { getMinuteOfWeek, MINUTES_PER_DAY } from "./weekIntervals.ts";

function getMinuteOfDay(instant: Date, timeZone: string): number {
  return getMinuteOfWeek(instant, timeZone) % MINUTES_PER_DAY;
}

/** The next midnight in `timeZone`. */
export function getEndOfDay(instant: Date, timeZone: string): Date {
  const remainingMs = (MINUTES_PER_DAY - getMinuteOfDay(instant, timeZone)) * MINUTE_MS;
  return addMilliseconds(instant, remainingMs - (instant.getTime() % MINUTE_MS));
}

/** YYYY-MM-DD in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return instant.toLocaleDateString("sv-SE", { timeZone });
}

/** `dayCount` consecutive dates that end with `lastDate`. */
export function listDates(lastDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    getLocalDate(addMilliseconds(new Date(lastDate), (index + 1 - dayCount) * DAY_MS), "UTC"),
  );
}
