import type { TFunction } from "i18next";
import type { Shop } from "@/api/generated/endpoints";
import { formatDayHours, formatWeeklyHours } from "@/features/hours/weeklyHours";

/** The address, or else "Chilonzor, near Muqimiy Street". Null when nothing is known. */
export function formatShopAddress(
  t: TFunction,
  shop: Shop,
  convertScript: (text: string) => string,
): string | null {
  const nearStreet =
    shop.near_street && t("shops.nearStreet", { street: convertScript(shop.near_street) });
  const district = shop.district_id && convertScript(shop.district ?? "");
  return shop.address ?? ([district, nearStreet].filter(Boolean).join(", ") || null);
}

/** Today's hours, or the whole week's when the shop has no current `open_status`. */
export function formatShopHours(t: TFunction, shop: Shop): string {
  const { hours, open_status, today, today_holiday_hours, overnight_closes_at } = shop;
  if (!hours) return t("shops.hoursNotListed");
  if (!open_status) return formatWeeklyHours(t, hours, ",\n");
  return overnight_closes_at
    ? t("shops.openUntil", { time: overnight_closes_at })
    : formatDayHours(t, today_holiday_hours ?? hours[today]);
}
