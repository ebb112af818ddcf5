import { MINUTE_MS } from "../../domain/time.ts";
import type { OpenStatus, WeeklyHours } from "./schemas.ts";
import {
  getMinuteOfWeek,
  MINUTES_PER_WEEK,
  toWeekIntervals,
  type Interval,
} from "./weekIntervals.ts";

const CLOSES_SOON_MINUTES = 60;

interface StateChange {
  state: OpenStatus["state"];
  /** The minute at which `state` ends. It may lie in the next week. */
  endMinute: number | null;
}

function findStateChange(intervals: Interval[], minute: number): StateChange {
  const [first] = intervals;
  if (!first) return { state: "closed", endMinute: null };
  if (first[1] - first[0] === MINUTES_PER_WEEK) return { state: "open", endMinute: null };

  const interval = intervals.find(([, end]) => minute < end);
  if (!interval) return { state: "closed", endMinute: MINUTES_PER_WEEK + first[0] };
  const [start, end] = interval;
  if (minute < start) return { state: "closed", endMinute: start };

  const continuesOnMonday = end === MINUTES_PER_WEEK && first[0] === 0;
  const closingMinute = continuesOnMonday ? end + first[1] : end;
  return closingMinute - minute <= CLOSES_SOON_MINUTES
    ? { state: "closes_soon", endMinute: closingMinute }
    : { state: "open", endMinute: closingMinute - CLOSES_SOON_MINUTES };
}

/** The state is `closes_soon` during the last hour before any closing, a break included. */
export function getOpenStatus(hours: WeeklyHours, now: Date, timeZone: string): OpenStatus {
  const minute = getMinuteOfWeek(now, timeZone);
  const { state, endMinute } = findStateChange(toWeekIntervals(hours), minute);
  if (endMinute === null) return { state, valid_until: null };

  const estimateMs = (Math.floor(now.getTime() / MINUTE_MS) + endMinute - minute) * MINUTE_MS;
  // A change of the UTC offset before `endMinute` shifts the estimate. A skipped local time keeps it.
  const shiftMinutes = endMinute - getMinuteOfWeek(new Date(estimateMs), timeZone);
  const offsetChange =
    shiftMinutes - Math.round(shiftMinutes / MINUTES_PER_WEEK) * MINUTES_PER_WEEK;
  const correctedMs = estimateMs + offsetChange * MINUTE_MS;
  return { state, valid_until: new Date(correctedMs > now.getTime() ? correctedMs : estimateMs) };
}
