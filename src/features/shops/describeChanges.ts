import type { TFunction } from "i18next";
import type { ShopChanges, ShopFields, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { formatDayHours, formatWeeklyHours, WEEKDAYS } from "@/features/hours/weeklyHours";
import { estimateDistanceKm } from "@/utils/geography";
import { formatPhone } from "@/utils/phone";

export interface ChangeRow {
  label: string;
  /** Absent when there is nothing to compare, as for a new shop. */
  oldValue?: string;
  newValue: string;
}

/** One row for each run of weekdays that change in the same way. */
function describeDayChanges(
  t: TFunction,
  oldHours: WeeklyHours,
  newHours: WeeklyHours,
): ChangeRow[] {
  const runs: { first: Weekday; last: Weekday; oldValue: string; newValue: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const oldValue = formatDayHours(t, oldHours[weekday]);
    const newValue = formatDayHours(t, newHours[weekday]);
    const lastRun = runs.at(-1);
    if (lastRun?.oldValue === oldValue && lastRun.newValue === newValue) lastRun.last = weekday;
    else runs.push({ first: weekday, last: weekday, oldValue, newValue });
  }
  return runs
    .filter((run) => run.oldValue !== run.newValue)
    .map(({ first, last, ...values }) => ({
      label: [...new Set([first, last])]
        .map((weekday) => t(`shops.weekdays.${weekday}`))
        .join(" – "),
      ...values,
    }));
}

/** The old value beside the new one. `previous` is null for a new shop, whose card has its name and type. */
export function describeChanges(
  t: TFunction,
  changes: ShopChanges,
  previous: ShopFields | null,
): ChangeRow[] {
  function describeField<Key extends "name" | "type" | "address" | "phone" | "hours">(
    key: Key,
    label: string,
    format: (value: NonNullable<ShopChanges[Key]>) => string,
  ): ChangeRow[] {
    const formatValue = (fields: ShopChanges): string => {
      const value = fields[key];
      return value ? format(value) : t("shops.suggestions.notListed");
    };
    if (changes[key] === undefined || (!previous && !changes[key])) return [];
    return [
      {
        label,
        oldValue: previous ? formatValue(previous) : undefined,
        newValue: formatValue(changes),
      },
    ];
  }

  const { lat, lng, hours } = changes;
  const rows = [
    ...describeField("address", t("shops.address"), String),
    ...describeField("phone", t("shops.phone"), formatPhone),
    ...(hours && previous?.hours
      ? describeDayChanges(t, previous.hours, hours)
      : describeField("hours", t("shops.hours"), (value) => formatWeeklyHours(t, value))),
  ];
  if (!previous) return rows;

  if (lat !== undefined && lng !== undefined) {
    const metres = Math.round(estimateDistanceKm(previous, { lat, lng }) * 1000);
    rows.unshift({
      label: t("shops.form.point"),
      newValue: t("shops.suggestions.moved", { metres }),
    });
  }
  if (changes.is_closed)
    rows.push({ label: t("shops.suggestions.status"), newValue: t("shops.form.closed") });
  return [
    ...describeField("name", t("shops.form.name"), String),
    ...describeField("type", t("shops.typeLabel"), (type) => t(`shops.types.${type}`)),
    ...rows,
  ];
}
