import { getEndOfDay } from "../hours/localDates.ts";
import { getOpenStatus } from "../hours/openStatus.ts";
import { isPublicHoliday } from "../hours/publicHolidays.ts";
import { buildWeeklyHours, getWeekday } from "../hours/weekIntervals.ts";
import { findOvernightClosingTime } from "./overnightHours.ts";
import type { ShopRow } from "./repository.ts";
import type { Shop } from "./schemas.ts";

type CurrentHours = Pick<
  Shop,
  "today" | "today_holiday_hours" | "open_status" | "overnight_closes_at"
>;

/** On a public holiday, `holiday_hours` replaces the weekly hours from midnight to midnight. */
export function getCurrentHours(shop: ShopRow, now: Date): CurrentHours {
  const { hours, holiday_hours, time_zone } = shop;
  const today = getWeekday(now, time_zone);
  if (!hours) {
    return { today, today_holiday_hours: null, open_status: null, overnight_closes_at: null };
  }

  const todayRanges = holiday_hours && isPublicHoliday(now, time_zone) ? holiday_hours : null;
  const week = todayRanges ? buildWeeklyHours(() => todayRanges) : hours;
  const status = getOpenStatus(week, now, time_zone);
  if (holiday_hours) {
    // A holiday can begin or end at midnight, which `week` does not show.
    const midnight = getEndOfDay(now, time_zone);
    if (!status.valid_until || status.valid_until > midnight) status.valid_until = midnight;
  }
  return {
    today,
    today_holiday_hours: todayRanges,
    open_status: status,
    overnight_closes_at: findOvernightClosingTime(week, now, time_zone),
  };
}
