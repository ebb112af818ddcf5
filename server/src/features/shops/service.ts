import type { Context } from "../../context.ts";
import { computeDistanceKm, type Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";
import { buildPage, isPageFull, type Page } from "../../domain/paging.ts";
import { searchByProbes } from "../../domain/probeSearch.ts";
import { isPublicHoliday } from "../hours/publicHolidays.ts";
import { getMinuteOfWeek } from "../hours/weekIntervals.ts";
import { requireServingCity } from "../places/service.ts";
import { getCurrentHours } from "./currentHours.ts";
import { countShops, selectNearestShops, selectVisibleShop, type ShopRow } from "./repository.ts";
import type { Shop, ShopListQuery } from "./schemas.ts";

/** Null is the whole city. */
const PROBE_RADII_KM = [0.5, 2, 5, 12, 20, 30, 45, null];
/** Below this count, sorting every shop is faster than probing. */
const MIN_PROBED_SHOP_COUNT = 500;

function toShop(row: ShopRow, centre: Coordinates | null, language: Language, now: Date): Shop {
  return {
    ...row,
    ...getCurrentHours(row, now),
    district: row.address ? null : row.district,
    near_street: row.address ? null : (row.near_street?.[language] ?? null),
    distance_km: centre && computeDistanceKm(centre, row),
  };
}

export async function listShops(
  context: Context,
  query: ShopListQuery,
  viewerId: string,
  language: Language,
): Promise<Page<Shop>> {
  const city = await requireServingCity(context.pool, query);
  const now = context.clock.now();
  const minuteOfWeek = getMinuteOfWeek(now, city.time_zone);
  const isHoliday = isPublicHoliday(now, city.time_zone);
  const search = { ...query, cityId: city.id, viewerId, minuteOfWeek, isHoliday, language };

  const shopCount = await countShops(context.pool, search, MIN_PROBED_SHOP_COUNT);
  if (shopCount === 0) return buildPage([], query.page);

  const rows = await searchByProbes(
    shopCount < MIN_PROBED_SHOP_COUNT ? [null] : PROBE_RADII_KM,
    (radiusKm) => selectNearestShops(context.pool, search, radiusKm),
    isPageFull,
  );
  const shops = rows.map((row) => toShop(row, query, language, now));
  return buildPage(shops, query.page);
}

export async function getShop(
  { pool, clock }: Context,
  shopId: string,
  centre: Coordinates | null,
  language: Language,
): Promise<Shop> {
  const row = await selectVisibleShop(pool, shopId, language);
  if (!row) throw new ApiError("not_found", "shop not found");
  return toShop(row, centre, language, clock.now());
}
