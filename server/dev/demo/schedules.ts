import type { TimeRange, WeeklyHours } from "../../src/features/hours/schemas.ts";

/** `ranges` is like "09:00-13:00 14:00-18:00", or empty for a day off. */
export function parseRanges(ranges: string): TimeRange[] {
  return ranges
    .split(" ")
    .filter(Boolean)
    .map((range) => ({ opens_at: range.slice(0, 5), closes_at: range.slice(6) }));
}

function defineHours(weekdays: string, saturday = weekdays, sunday = saturday): WeeklyHours {
  const ranges = parseRanges(weekdays);
  return {
    monday: ranges,
    tuesday: ranges,
    wednesday: ranges,
    thursday: ranges,
    friday: ranges,
    saturday: parseRanges(saturday),
    sunday: parseRanges(sunday),
  };
}

export const ALWAYS_OPEN = defineHours("00:00-24:00");

export const WORKER_SCHEDULES = [
  defineHours("08:00-20:00"),
  defineHours("07:00-22:00"),
  defineHours("09:00-19:00", "09:00-19:00", ""),
  defineHours("09:00-18:00", ""),
  defineHours("18:00-23:00", "08:00-22:00"),
  null,
  null,
];

export const SHOP_SCHEDULES = [
  defineHours("08:00-20:00"),
  defineHours("09:00-13:00 14:00-19:00", "09:00-17:00", "10:00-15:00"),
  ALWAYS_OPEN,
  defineHours("09:00-18:00", "09:00-16:00", ""),
  defineHours("08:00-22:00"),
  defineHours("09:00-02:00"),
  { ...defineHours("07:00-17:00"), monday: [] },
  defineHours("08:30-12:30 13:30-18:30"),
];
