import type { TFunction } from "i18next";
import { ENUMS } from "@/api/generated/constraints";
import type { TimeRange, Weekday, WeeklyHours } from "@/api/generated/endpoints";

export const WEEKDAYS = ENUMS.Weekday;

export const WHOLE_DAY: TimeRange = { opens_at: "00:00", closes_at: "24:00" };

export function isWholeDay(ranges: TimeRange[]): boolean {
  return ranges.some(
    (range) => range.opens_at === WHOLE_DAY.opens_at && range.closes_at === WHOLE_DAY.closes_at,
  );
}

export function isAlwaysOpen(hours: WeeklyHours): boolean {
  return WEEKDAYS.every((weekday) => isWholeDay(hours[weekday]));
}

/** One day's hours: "09:00–13:00, 14:00–18:00", "24 hours" or "Day off". */
export function formatDayHours(t: TFunction, ranges: TimeRange[]): string {
  if (ranges.length === 0) return t("hours.dayOff");
  if (isWholeDay(ranges)) return t("hours.wholeDay");
  return ranges.map((range) => `${range.opens_at}–${range.closes_at}`).join(", ");
}

interface WeekdayRun {
  first: Weekday;
  last: Weekday;
}

/** Splits the week into runs of consecutive days that have the same key. */
export function listWeekdayRuns(getKey: (weekday: Weekday) => string): WeekdayRun[] {
  const runs: WeekdayRun[] = [];
  for (const weekday of WEEKDAYS) {
    const lastRun = runs.at(-1);
    if (lastRun && getKey(lastRun.first) === getKey(weekday)) lastRun.last = weekday;
    else runs.push({ first: weekday, last: weekday });
  }
  return runs;
}

/** The working days, with equal neighbours merged: "Mon–Fri 09:00–18:00, Sat 10:00–14:00". */
export function formatWeeklyHours(t: TFunction, hours: WeeklyHours, separator = ", "): string {
  if (isAlwaysOpen(hours)) return t("hours.always");

  const formatHours = (weekday: Weekday) => formatDayHours(t, hours[weekday]);
  const formatName = (weekday: Weekday) => t(`hours.shortDays.${weekday}`);
  return listWeekdayRuns(formatHours)
    .filter(({ first }) => hours[first].length > 0)
    .map(({ first, last }) => {
      const days = first === last ? formatName(first) : `${formatName(first)}–${formatName(last)}`;
      return `${days} ${formatHours(first)}`;
    })
    .join(separator);
}
