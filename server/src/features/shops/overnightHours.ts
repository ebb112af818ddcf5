import { WEEKDAYS, type WeeklyHours } from "../hours/schemas.ts";
import { getMinuteOfWeek, MINUTES_PER_DAY, parseMinuteOfDay } from "../hours/weekIntervals.ts";

/** The `closes_at` of a range that began yesterday and includes `now`, or null. */
export function findOvernightClosingTime(
  hours: WeeklyHours,
  now: Date,
  timeZone: string,
): string | null {
  const minuteOfWeek = getMinuteOfWeek(now, timeZone);
  const yesterday = WEEKDAYS[Math.floor(minuteOfWeek / MINUTES_PER_DAY) - 1] ?? "sunday";
  const range = hours[yesterday].find(
    ({ opens_at, closes_at }) =>
      closes_at < opens_at && minuteOfWeek % MINUTES_PER_DAY < parseMinuteOfDay(closes_at),
  );
  return range?.closes_at ?? null;
}
