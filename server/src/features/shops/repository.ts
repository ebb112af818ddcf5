import { z } from "zod";
import { selectOptionalRow, selectRow, selectRows, type Database } from "../../database/queries.ts";
import { DISTANCE_TENTHS_SQL } from "../../domain/distance.ts";
import type { Language } from "../../domain/language.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { formatProbeSql } from "../../domain/probeSearch.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import { storedShopSchema } from "./recordRepository.ts";
import type { ShopListQuery } from "./schemas.ts";

const shopRowSchema = storedShopSchema.extend({ district: z.string(), time_zone: z.string() });
export type ShopRow = z.infer<typeof shopRowSchema>;

export interface ShopSearch extends ShopListQuery {
  cityId: string;
  viewerId: string;
  minuteOfWeek: number;
  isHoliday: boolean;
  language: Language;
}

const SHOP_JOINS_SQL = `JOIN cities ON cities.id = shops.city_id
  LEFT JOIN places ON places.id = shops.district_id`;

/** Only a holiday reads `holiday_hours_key`, because the covering indexes lack it. */
function formatIsOpenSql(isHoliday: boolean): string {
  // The hint evaluates the subquery once. Without it MySQL runs it for every candidate shop.
  return `${isHoliday ? "COALESCE(holiday_hours_key, hours_key)" : "hours_key"} IN (
    SELECT /*+ SUBQUERY(MATERIALIZATION) */ hours_key FROM opening_intervals
    WHERE start_minute <= :minuteOfWeek AND :minuteOfWeek < end_minute
  )`;
}

function formatColumnsSql(language: Language): string {
  return `shops.*, cities.time_zone,
    COALESCE(places.name_${language}, cities.name_${language}) AS district`;
}

/** The visible shops of the city that pass the filters, read from a covering index. */
function formatCandidatesSql({ type, open_now: isOpenNow, isHoliday }: ShopSearch): string {
  return `shops FORCE INDEX (${type ? "shops_by_type_and_cell" : "shops_by_cell"})
    WHERE city_id = :cityId AND status = 'visible'
      ${type ? "AND type = :type" : ""} ${isOpenNow ? `AND ${formatIsOpenSql(isHoliday)}` : ""}`;
}

/** Stops counting at `maxCount`. */
export async function countShops(
  database: Database,
  search: ShopSearch,
  maxCount: number,
): Promise<number> {
  const row = await selectRow(
    database,
    z.object({ shop_count: z.int() }),
    `SELECT COUNT(*) AS shop_count
     FROM (SELECT 1 FROM ${formatCandidatesSql(search)} LIMIT :maxCount) AS candidates`,
    { ...search, maxCount },
  );
  return row.shop_count;
}

/**
 * The rows of `search.page` among the shops within `radiusKm`, or in the whole city when it is
 * null. Only those rows are joined.
 */
export function selectNearestShops(
  database: Database,
  search: ShopSearch,
  radiusKm: number | null,
): Promise<ShopRow[]> {
  const conditions = [
    radiusKm && formatProbeSql(search, radiusKm),
    `NOT ${formatIsHiddenSql("shop", "shops.id")}`,
  ];
  return selectRows(
    database,
    shopRowSchema,
    `SELECT ${formatColumnsSql(search.language)}
     FROM (
       SELECT id, ${DISTANCE_TENTHS_SQL} AS distance_tenths
       FROM ${formatCandidatesSql(search)} AND ${conditions.filter(Boolean).join(" AND ")}
       ${radiusKm ? "HAVING distance_tenths <= :radiusKm * 10" : ""}
       ORDER BY distance_tenths, id
       LIMIT :limit OFFSET :offset
     ) AS nearest
     STRAIGHT_JOIN shops ON shops.id = nearest.id
     ${SHOP_JOINS_SQL}
     ORDER BY nearest.distance_tenths, shops.id`,
    { ...search, ...getPageBounds(search.page), radiusKm },
  );
}

export function selectVisibleShop(
  database: Database,
  shopId: string,
  language: Language,
): Promise<ShopRow | null> {
  return selectOptionalRow(
    database,
    shopRowSchema,
    `SELECT ${formatColumnsSql(language)} FROM shops ${SHOP_JOINS_SQL}
     WHERE shops.id = :shopId AND shops.status = 'visible' AND cities.is_enabled`,
    { shopId },
  );
}
