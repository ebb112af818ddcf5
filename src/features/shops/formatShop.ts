import type { TFunction } from "i18next";
import type { Shop } from "@/api/generated/endpoints";
import { formatDayHours, formatWeeklyHours } from "@/features/hours/weeklyHours";

/** The address, or else "Chilonzor, near Muqimiy Street". Null when nothing is known. */
export function formatShopAddress(t: TFunction, shop: Shop): string | null {
  const nearStreet = shop.near_street && t("shops.nearStreet", { street: shop.near_street });
  return shop.address ?? ([shop.district, nearStreet].filter(Boolean).join(", ") || null);
}

/** Today's hours, or the whole week's when the shop has no current `open_status`. */
export function formatShopHours(t: TFunction, { hours, open_status, today }: Shop): string {
  if (!hours) return t("shops.hoursNotListed");
  return open_status ? formatDayHours(t, hours[today]) : formatWeeklyHours(t, hours);
}
