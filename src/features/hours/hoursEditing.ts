import type { TFunction } from "i18next";
import { z } from "zod";
import type { TimeRange, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { WEEKDAYS, WHOLE_DAY } from "./weeklyHours";

const MINUTES_PER_DAY = 24 * 60;
const BREAK_MINUTES = 60;
const MAX_RANGES_PER_DAY = 6;

export const DEFAULT_RANGE: TimeRange = { opens_at: "09:00", closes_at: "18:00" };

export function buildWeeklyHours(getRanges: (weekday: Weekday) => TimeRange[]): WeeklyHours {
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, getRanges(weekday)]),
  ) as WeeklyHours;
}

export const DEFAULT_HOURS = buildWeeklyHours((weekday) =>
  weekday === "sunday" ? [] : [DEFAULT_RANGE],
);
export const ALWAYS_OPEN_HOURS = buildWeeklyHours(() => [WHOLE_DAY]);

export function listWorkingDays(hours: WeeklyHours): Weekday[] {
  return WEEKDAYS.filter((weekday) => hours[weekday].length > 0);
}

/** The value of a `WeeklyHoursField`. Null means that no hours are listed. */
export function createWeeklyHoursSchema(
  t: TFunction,
): z.ZodType<WeeklyHours | null, WeeklyHours | null> {
  return z
    .custom<WeeklyHours | null>()
    .refine((hours) => !hours || listWorkingDays(hours).length > 0, t("hours.editor.daysRequired"));
}

/** Minutes since midnight. "24:00" is 0. */
export function parseTime(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) % MINUTES_PER_DAY;
}

/** A closing time at midnight is "24:00". */
export function formatTime(minutes: number, edge: keyof TimeRange): string {
  const minuteOfDay = minutes % MINUTES_PER_DAY;
  if (minuteOfDay === 0 && edge === "closes_at") return WHOLE_DAY.closes_at;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function isOvernight(range: TimeRange): boolean {
  return range.closes_at < range.opens_at;
}

/** Splits the last range around a one-hour break. Returns null when there is no room for one. */
export function insertBreak(ranges: TimeRange[]): TimeRange[] | null {
  const lastRange = ranges.at(-1);
  if (!lastRange || ranges.length >= MAX_RANGES_PER_DAY) return null;

  const start = parseTime(lastRange.opens_at);
  const duration = (parseTime(lastRange.closes_at) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const breakStart = start + Math.floor((duration - BREAK_MINUTES) / 2 / 60) * 60;
  // A range belongs to the day on which it opens, so the second one must open before midnight.
  if (breakStart <= start || breakStart + BREAK_MINUTES >= MINUTES_PER_DAY) return null;
  return [
    ...ranges.slice(0, -1),
    { ...lastRange, closes_at: formatTime(breakStart, "closes_at") },
    { ...lastRange, opens_at: formatTime(breakStart + BREAK_MINUTES, "opens_at") },
  ];
}

/** Joins the range at `index` to the one before it. */
export function removeBreak(ranges: TimeRange[], index: number): TimeRange[] {
  const joined = { opens_at: ranges[index - 1]!.opens_at, closes_at: ranges[index]!.closes_at };
  return [...ranges.slice(0, index - 1), joined, ...ranges.slice(index + 1)];
}
