import type { TFunction } from "i18next";
import type { ShopChanges, ShopFields, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { formatDayHours, formatWeeklyHours, listWeekdayRuns } from "@/features/hours/weeklyHours";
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
  const formatOld = (weekday: Weekday) => formatDayHours(t, oldHours[weekday]);
  const formatNew = (weekday: Weekday) => formatDayHours(t, newHours[weekday]);
  const formatName = (weekday: Weekday) => t(`shops.weekdays.${weekday}`);
  return listWeekdayRuns((weekday) => `${formatOld(weekday)}>${formatNew(weekday)}`)
    .map(({ first, last }) => ({
      label: first === last ? formatName(first) : `${formatName(first)} – ${formatName(last)}`,
      oldValue: formatOld(first),
      newValue: formatNew(first),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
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
