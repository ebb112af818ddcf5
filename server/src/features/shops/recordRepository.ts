import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  createJsonColumn,
  executeStatement,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { upsertRows } from "../../database/upsertRows.ts";
import { computeHash } from "../../domain/hashing.ts";
import { weeklyHoursSchema, type WeeklyHours } from "../hours/schemas.ts";
import { buildWeeklyHours, toWeekIntervals } from "../hours/weekIntervals.ts";
import { computeCellKey } from "../../domain/cellKeys.ts";
import { formatProbeSql } from "../../domain/probeSearch.ts";
import type { Coordinates } from "../../domain/distance.ts";
import {
  editedFieldSchema,
  shopRecordSchema,
  streetNamesSchema,
  type ShopInput,
} from "./schemas.ts";

const HOURS_KEY_LENGTH = 24;

export const storedShopSchema = shopRecordSchema.extend({
  id: z.string(),
  alt_names: createJsonColumn(z.array(z.string())),
  near_street: createJsonColumn(streetNamesSchema.nullable()),
  hours: createJsonColumn(weeklyHoursSchema.nullable()),
  holiday_hours: createJsonColumn(shopRecordSchema.shape.holiday_hours),
  edited_fields: createJsonColumn(z.array(editedFieldSchema)),
});
export type StoredShop = z.infer<typeof storedShopSchema>;

/** "hidden" follows a report, and "closed" a suggestion that the shop has closed for good. */
const shopStatusSchema = z.enum(["visible", "hidden", "closed"]);
const shopWithStatusSchema = storedShopSchema.extend({ status: shopStatusSchema });
export type ShopWithStatus = z.infer<typeof shopWithStatusSchema>;

/** Locks the rows, so that an import cannot write over an edit made while it runs. */
export function lockAllShops(database: Database): Promise<StoredShop[]> {
  return selectRows(database, storedShopSchema, "SELECT * FROM shops FOR UPDATE");
}

export async function selectShopsByIds(
  database: Database,
  ids: string[],
): Promise<ShopWithStatus[]> {
  if (ids.length === 0) return [];
  return selectRows(database, shopWithStatusSchema, "SELECT * FROM shops WHERE id IN (:ids)", {
    ids,
  });
}

const nearbyShopSchema = storedShopSchema.pick({
  id: true,
  name: true,
  alt_names: true,
  phone: true,
  lat: true,
  lng: true,
});
export type NearbyShop = z.infer<typeof nearbyShopSchema>;

/** At least the visible shops within `radiusKm` of any of `points`. */
export async function selectShopsNear(
  database: Database,
  cityIds: string[],
  points: Coordinates[],
  radiusKm: number,
): Promise<NearbyShop[]> {
  if (cityIds.length === 0 || points.length === 0) return [];
  return selectRows(
    database,
    nearbyShopSchema,
    `SELECT id, name, alt_names, phone, lat, lng FROM shops FORCE INDEX (shops_by_cell)
     WHERE city_id IN (:cityIds) AND status = 'visible'
       AND (${points.map((point) => formatProbeSql(point, radiusKm)).join(" OR ")})`,
    { cityIds },
  );
}

/** Adds shops, or replaces those with the same `id` or `place_ref`. It never changes `status`. */
export function upsertShops(
  database: Database,
  shops: ShopInput[],
  fetchedAt: Date,
): Promise<void> {
  return writeShops(
    database,
    shops.map((shop) => ({ ...shop, fetched_at: fetchedAt })),
  );
}

/** Recomputes `cell_key`, the hours keys and the opening intervals. Returns the number of shops. */
export async function rebuildShopIndex(transaction: Database): Promise<number> {
  const shops = await selectRows(
    transaction,
    storedShopSchema.extend({ fetched_at: z.date() }),
    "SELECT * FROM shops FOR UPDATE",
  );
  await executeStatement(transaction, "DELETE FROM opening_intervals");
  await writeShops(transaction, shops);
  return shops.length;
}

async function writeShops(
  database: Database,
  shops: (ShopInput & { fetched_at: Date })[],
): Promise<void> {
  const hoursByKey = new Map<string, WeeklyHours>();
  function registerHours(hours: WeeklyHours): string {
    const key = computeHash(JSON.stringify(hours)).slice(0, HOURS_KEY_LENGTH);
    hoursByKey.set(key, hours);
    return key;
  }

  const rows = shops.map(({ id = randomUUID(), fetched_at, ...input }) => {
    const shop = shopRecordSchema.parse(input);
    const { hours, holiday_hours } = shop;
    return {
      ...shop,
      id,
      alt_names: JSON.stringify(shop.alt_names),
      edited_fields: JSON.stringify(shop.edited_fields),
      near_street: shop.near_street && JSON.stringify(shop.near_street),
      cell_key: computeCellKey(shop),
      hours: hours && JSON.stringify(hours),
      hours_key: hours && registerHours(hours),
      holiday_hours: holiday_hours && JSON.stringify(holiday_hours),
      holiday_hours_key:
        hours && holiday_hours && registerHours(buildWeeklyHours(() => holiday_hours)),
      fetched_at,
    };
  });
  const intervalRows = [...hoursByKey].flatMap(([hours_key, hours]) =>
    toWeekIntervals(hours).map(([start_minute, end_minute]) => ({
      hours_key,
      start_minute,
      end_minute,
    })),
  );

  await upsertRows(database, "opening_intervals", intervalRows);
  await upsertRows(database, "shops", rows);
}

export async function lockShop(transaction: Database, id: string): Promise<void> {
  await selectRows(transaction, z.unknown(), "SELECT id FROM shops WHERE id = :id FOR UPDATE", {
    id,
  });
}

export async function updateShopStatus(
  transaction: Database,
  id: string,
  status: ShopWithStatus["status"],
): Promise<void> {
  await executeStatement(transaction, "UPDATE shops SET status = :status WHERE id = :id", {
    id,
    status,
  });
}

export async function deleteShop(transaction: Database, id: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM shops WHERE id = :id", { id });
}

export async function updateShopCities(
  transaction: Database,
  ids: string[],
  cityId: string,
): Promise<void> {
  if (ids.length === 0) return;
  await executeStatement(transaction, "UPDATE shops SET city_id = :cityId WHERE id IN (:ids)", {
    cityId,
    ids,
  });
}
