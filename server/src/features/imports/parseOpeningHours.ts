import { LRUCache } from "lru-cache";
import { z } from "zod";
import { dayHoursSchema, weeklyHoursSchema, type TimeRange } from "../hours/schemas.ts";
import {
  buildWeeklyHours,
  mergeIntervals,
  MINUTES_PER_DAY,
  parseMinuteOfDay,
  type Interval,
} from "../hours/weekIntervals.ts";
import { normalizeHoursText } from "./normalizeHoursText.ts";

const MAX_TEXT_LENGTH = 255;
const DAY_KEYWORDS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su", "PH"];
const HOLIDAY_INDEX = DAY_KEYWORDS.indexOf("PH");

const openingHoursSchema = z.object({
  hours: weeklyHoursSchema,
  holiday_hours: dayHoursSchema.nullable(),
});
type OpeningHours = z.infer<typeof openingHoursSchema>;

interface Rule {
  action: "open" | "close" | "break";
  dayIndexes: number[];
  /** Minutes since the day's midnight. An overnight interval ends after MINUTES_PER_DAY. */
  intervals: Interval[];
  /** After a comma, OpenStreetMap adds hours to a day. After a semicolon it replaces them. */
  isAdditional: boolean;
}

const DAY = "(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)";
const DAYS = `(?<days>${DAY}(?:[-, ]${DAY})*)`;
const TIME_RANGE = "\\d\\d:[0-5]\\d~\\d\\d:[0-5]\\d";
const TIMES = `(?<times>${TIME_RANGE}(?:[, ]${TIME_RANGE})*)`;
const ONE_TIME = `(?<times>${TIME_RANGE})`;

/** The first pattern that matches the start of the remaining text reads the next rule. */
const RULE_PATTERNS: [action: Rule["action"], pattern: RegExp][] = (
  [
    ["break", `(?:${DAYS} )?break ${ONE_TIME}`],
    ["break", `(?:${DAYS} )?${ONE_TIME} (?:off|break)(?=$|[;,])`],
    ["open", `${DAYS}[ ,]${TIMES}`],
    ["close", `${DAYS} off`],
    ["close", `off ${DAYS}(?=$|[;,])`],
    ["open", `${TIMES}[ ,]${DAYS}(?=$|;|,\\d)`],
    ["open", `${TIMES} (?<days>${DAY}-${DAY})(?=,)`],
    ["open", TIMES],
  ] as const
).map(([action, source]) => [action, new RegExp(`^(?<separator>[;, ]?)${source}`)]);

function parseDayIndexes(text: string): number[] {
  return text.split(/[, ]/).flatMap((range) => {
    if (range === "PH") return [HOLIDAY_INDEX];
    const indexes = range.split("-").map((keyword) => DAY_KEYWORDS.indexOf(keyword));
    const [first = 0, last = first] = [indexes[0], indexes.at(-1)];
    return Array.from(
      { length: ((last - first + 7) % 7) + 1 },
      (_, offset) => (first + offset) % 7,
    );
  });
}

function parseIntervals(text: string): Interval[] {
  return text.split(/[, ]/).map((range) => {
    const [start = 0, end = 0] = range.split("~").map(parseMinuteOfDay);
    return [start, end > start ? end : end + MINUTES_PER_DAY];
  });
}

function parseRules(text: string): Rule[] | null {
  const rules: Rule[] = [];
  for (let remainder = text; remainder !== "";) {
    const [action, pattern] = RULE_PATTERNS.find(([, pattern]) => pattern.test(remainder)) ?? [];
    const match = pattern?.exec(remainder);
    if (!action || !match) return null;
    const { separator, days, times } = match.groups ?? {};
    // In "Mo-Fr 09:00-13:00; 14:00-18:00" the second range may or may not be for every day.
    if (action === "open" && !days && rules.length > 0) return null;
    rules.push({
      action,
      dayIndexes: parseDayIndexes(days ?? (action === "break" ? "Mo-Su,PH" : "Mo-Su")),
      intervals: times ? parseIntervals(times) : [],
      isAdditional: separator === ",",
    });
    remainder = remainder.slice(match[0].length);
  }
  return rules;
}

function subtractInterval([start, end]: Interval, [breakStart, breakEnd]: Interval): Interval[] {
  const parts: Interval[] = [
    [start, Math.min(end, breakStart)],
    [Math.max(start, breakEnd), end],
  ];
  return parts.filter(([partStart, partEnd]) => partStart < partEnd);
}

/** An overnight interval belongs to the day on which it starts, so the next day's rule keeps it. */
function applyRule(current: Interval[], { action, intervals, isAdditional }: Rule): Interval[] {
  if (action === "close") return [];
  if (action === "break") {
    return intervals.reduce(
      (parts, breakInterval) => parts.flatMap((part) => subtractInterval(part, breakInterval)),
      current,
    );
  }
  // An overlap marks an exception: "ежедневно 9-20, вс 10-16".
  const hasOverlap = intervals.some(([start, end]) =>
    current.some(([otherStart, otherEnd]) => start < otherEnd && otherStart < end),
  );
  return isAdditional && !hasOverlap ? [...current, ...intervals] : intervals;
}

function formatTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

/** A day or more from `start` gives a range that `weeklyHoursSchema` refuses. */
function toTimeRange([start, end]: Interval): TimeRange {
  const isOvernight = end > MINUTES_PER_DAY && end - start < MINUTES_PER_DAY;
  return {
    opens_at: formatTime(start),
    closes_at: formatTime(isOvernight ? end - MINUTES_PER_DAY : end),
  };
}

function evaluateDay(rules: Rule[], dayIndex: number): TimeRange[] {
  const dayRules = rules.filter((rule) => rule.dayIndexes.includes(dayIndex));
  return mergeIntervals(dayRules.reduce(applyRule, [])).map(toTimeRange);
}

function evaluateText(text: string): OpeningHours | null {
  const rules = parseRules(normalizeHoursText(text)) ?? [];
  const opensOnWeekday = rules.some(
    ({ action, dayIndexes }) =>
      action === "open" && dayIndexes.some((dayIndex) => dayIndex !== HOLIDAY_INDEX),
  );
  if (!opensOnWeekday) return null;

  const hasHolidayRule = rules.some(
    ({ action, dayIndexes }) => action !== "break" && dayIndexes.includes(HOLIDAY_INDEX),
  );
  const result = openingHoursSchema.safeParse({
    hours: buildWeeklyHours((_, dayIndex) => evaluateDay(rules, dayIndex)),
    holiday_hours: hasHolidayRule ? evaluateDay(rules, HOLIDAY_INDEX) : null,
  });
  return result.data ?? null;
}

const hoursCache = new LRUCache<string, { result: OpeningHours | null }>({
  max: 10_000,
  memoMethod: (text) => ({ result: evaluateText(text) }),
});

/** Reads OpenStreetMap's opening_hours or a shop's sign. Null unless it describes one fixed week. */
export function parseOpeningHours(text: string): OpeningHours | null {
  if (text === "24/7 off") return { hours: buildWeeklyHours(() => []), holiday_hours: null };
  return text.length > MAX_TEXT_LENGTH ? null : hoursCache.memo(text).result;
}
