import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { lightFormat } from "date-fns/lightFormat";
import type { TFunction } from "i18next";

// Numbers and dates are formatted from the locale files: Hermes' Intl data for Uzbek varies by OS.

const MIN_SHOWN_DISTANCE_KM = 0.5;
const DAYS_SHOWN_AS_RELATIVE = 7;

export function formatDecimal(t: TFunction, value: number): string {
  return value.toFixed(1).replace(".", t("formats.decimalSeparator"));
}

export function formatInteger(t: TFunction, value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, t("formats.groupSeparator"));
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  const value = formatDecimal(t, Math.max(distanceKm, MIN_SHOWN_DISTANCE_KM));
  return t("formats.kilometres", {
    value: distanceKm < MIN_SHOWN_DISTANCE_KM ? `< ${value}` : value,
  });
}

/** In Russian the name is in the genitive, as it stands after a day or "since". */
export function formatMonth(t: TFunction, date: Date): string {
  return t("formats.months").split(",")[date.getMonth()] ?? "";
}

function formatDate(t: TFunction, date: Date, now: Date): string {
  const month = formatMonth(t, date);
  const key = date.getFullYear() === now.getFullYear() ? "formats.date" : "formats.dateWithYear";
  return t(key, { day: date.getDate(), month, year: date.getFullYear() });
}

/** "today at 09:41", "yesterday at 18:05" or "3 February at 12:00". */
export function formatDateTime(t: TFunction, time: string | number, now = new Date()): string {
  const date = new Date(time);
  const recentDays = [t("formats.today"), t("formats.yesterday")];
  const day = recentDays[differenceInCalendarDays(now, date)] ?? formatDate(t, date, now);
  return t("formats.dateTime", { day, time: lightFormat(date, "HH:mm") });
}

/** "5 min ago", "2 h ago", "yesterday", "3 days ago", and then the date. */
export function formatRelativeTime(t: TFunction, time: string | number, now: Date): string {
  const date = new Date(time);
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) return t("formats.justNow");
  if (minuteCount < 60) return t("formats.minutesAgo", { value: minuteCount });
  if (dayCount === 0) return t("formats.hoursAgo", { value: Math.floor(minuteCount / 60) });
  if (dayCount === 1) return t("formats.yesterday");
  if (dayCount <= DAYS_SHOWN_AS_RELATIVE) return t("formats.daysAgo", { count: dayCount });
  return formatDate(t, date, now);
}
