import { LRUCache } from "lru-cache";
import OpeningHours from "opening_hours";
import { weeklyHoursSchema, WEEKDAYS, type TimeRange, type WeeklyHours } from "../hours/schemas.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";

const MAX_TEXT_LENGTH = 255;

const SYNONYMS = {
  Mo: "mo mon monday пн понедельник du dushanba",
  Tu: "tu tue tuesday вт вторник se seshanba",
  We: "we wed wednesday ср среда chor chorshanba",
  Th: "th thu thursday чт четверг pay payshanba",
  Fr: "fr fri friday пт пятница ju juma",
  Sa: "sa sat saturday сб суббота shan shanba",
  Su: "su sun sunday вс воскресенье yak yakshanba",
  "Mo-Su": "daily ежедневно",
  "24/7": "круглосуточно",
  off: "off closed выходной yopiq",
};
const keywordsBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([keyword, synonyms]) =>
    synonyms.split(" ").map((synonym) => [synonym, keyword]),
  ),
);

// The library also accepts seasons, sunrise and open ends, and guesses at "9-6" or at a missing
// separator. None of those is a known fixed week, so only this subset of its syntax reaches it.
const DAY = "(Mo|Tu|We|Th|Fr|Sa|Su)";
const DAYS = `${DAY}([-,]${DAY})*`;
const TIME_RANGE = "\\d?\\d:\\d\\d-\\d?\\d:\\d\\d";
const TIMES = `(24/7|${TIME_RANGE}(,${TIME_RANGE})*)`;
const DAY_RULE = `${DAYS} ?(${TIMES}|off)`;
const BREAK_RULE = `(${DAYS} )?${TIME_RANGE} off`;
const WEEKLY_SYNTAX = new RegExp(
  `^(${TIMES}|${DAY_RULE}|24/7 off)([;,]${DAY_RULE}|;${BREAK_RULE})*$`,
);

function normalizeSyntax(text: string): string {
  return text
    .replace(/;\s*PH (off|closed)\b/gi, "")
    .replace(/\s*[\p{Pd}−]\s*/gu, "-")
    .replace(/\s*([;,])\s*/g, "$1")
    .replace(/[;,.]$/, "")
    .replace(/(?<=\d)\.(?=\d\d)/g, ":")
    .replace(
      /(\p{L}+)[.:]?/gu,
      (_, word: string) => keywordsBySynonym.get(word.toLowerCase()) ?? "?",
    );
}

/** The library works in the process's time zone. No zone changes its offset in this week. */
function getReferenceMidnight(dayIndex: number): Date {
  return new Date(2027, 0, 11 + dayIndex);
}

function listDayRanges(schedule: OpeningHours, dayIndex: number): TimeRange[] {
  const dayEnd = getReferenceMidnight(dayIndex + 1);
  const formatTime = (time: Date): string =>
    time >= dayEnd ? "24:00" : time.toTimeString().slice(0, 5);
  return schedule
    .getOpenIntervals(getReferenceMidnight(dayIndex), dayEnd)
    .map(([start, end]) => ({ opens_at: formatTime(start), closes_at: formatTime(end) }));
}

/** Turns 18:00-24:00 and the next day's 00:00-02:00 into the overnight range 18:00-02:00. */
function joinOvernightRanges(days: TimeRange[][]): void {
  days.forEach((ranges, dayIndex) => {
    const nextRanges = days[(dayIndex + 1) % days.length] ?? [];
    const [evening, morning] = [ranges.at(-1), nextRanges[0]];
    const isContinued = evening?.closes_at === "24:00" && morning?.opens_at === "00:00";
    if (isContinued && morning.closes_at < evening.opens_at) {
      evening.closes_at = morning.closes_at;
      nextRanges.shift();
    }
  });
}

function evaluateWeek(text: string): WeeklyHours | null {
  const syntax = normalizeSyntax(text);
  if (!WEEKLY_SYNTAX.test(syntax)) return null;

  try {
    const schedule = new OpeningHours(syntax);
    const days = WEEKDAYS.map((_, dayIndex) => listDayRanges(schedule, dayIndex));
    joinOvernightRanges(days);
    return weeklyHoursSchema.parse(buildWeeklyHours((_, dayIndex) => days[dayIndex] ?? []));
  } catch {
    return null;
  }
}

const hoursCache = new LRUCache<string, { hours: WeeklyHours | null }>({
  max: 10_000,
  memoMethod: (text) => ({ hours: evaluateWeek(text) }),
});

/** Reads OpenStreetMap's opening_hours syntax. Returns null unless it describes one fixed week. */
export function parseOpeningHours(text: string): WeeklyHours | null {
  return text.length > MAX_TEXT_LENGTH ? null : hoursCache.memo(text).hours;
}
