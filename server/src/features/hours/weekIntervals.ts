import { WEEKDAYS, type TimeRange, type Weekday, type WeeklyHours } from "./schemas.ts";

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** In minutes. `start` is inclusive and `end` is exclusive. */
export type Interval = [start: number, end: number];

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function buildWeeklyHours(
  getRanges: (weekday: Weekday, dayIndex: number) => TimeRange[],
): WeeklyHours {
  return Object.fromEntries(
    WEEKDAYS.map((weekday, dayIndex) => [weekday, getRanges(weekday, dayIndex)]),
  ) as WeeklyHours;
}

/** A range that runs from Sunday into Monday becomes two intervals. */
function convertRange(range: TimeRange, dayIndex: number): Interval[] {
  const opensAt = parseMinuteOfDay(range.opens_at);
  const closesAt = parseMinuteOfDay(range.closes_at);
  const start = dayIndex * MINUTES_PER_DAY + opensAt;
  const end = (closesAt < opensAt ? dayIndex + 1 : dayIndex) * MINUTES_PER_DAY + closesAt;
  if (end <= MINUTES_PER_WEEK) return [[start, end]];
  return [
    [start, MINUTES_PER_WEEK],
    [0, end - MINUTES_PER_WEEK],
  ];
}

/** Sorted intervals that neither overlap nor touch. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const [start, end] of intervals.toSorted(([first], [second]) => first - second)) {
    const previous = merged.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

/** Merged intervals of minutes since Monday 00:00, within 0..MINUTES_PER_WEEK. */
export function toWeekIntervals(hours: WeeklyHours): Interval[] {
  return mergeIntervals(
    WEEKDAYS.flatMap((weekday, dayIndex) =>
      hours[weekday].flatMap((range) => convertRange(range, dayIndex)),
    ),
  );
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      weekday: "long",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

function getLocalTime(instant: Date, timeZone: string): { weekday: Weekday; minuteOfDay: number } {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes): string =>
    parts.find((part) => part.type === type)?.value ?? "";
  return {
    weekday: getPart("weekday").toLowerCase() as Weekday,
    minuteOfDay: Number(getPart("hour")) * 60 + Number(getPart("minute")),
  };
}

export function getWeekday(instant: Date, timeZone: string): Weekday {
  return getLocalTime(instant, timeZone).weekday;
}

/** Whole minutes since Monday 00:00 in `timeZone`, whatever the time zone of the process. */
export function getMinuteOfWeek(instant: Date, timeZone: string): number {
  const { weekday, minuteOfDay } = getLocalTime(instant, timeZone);
  return WEEKDAYS.indexOf(weekday) * MINUTES_PER_DAY + minuteOfDay;
}
