import type { Pool } from "mysql2/promise";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { upsertAddresses } from "../geocoding/repository.ts";
import type { AddressRecord } from "../geocoding/schemas.ts";
import { lockAllShops, upsertShops } from "../shops/recordRepository.ts";
import type { ShopRecord } from "../shops/schemas.ts";
import { selectPreviousShops } from "../shopSuggestions/repository.ts";
import { createAddressImporter } from "./addressImporter.ts";
import { lockGeography, type Geography } from "./geography.ts";
import { checkStoredCount } from "./limits.ts";
import { convertAddressTags, convertShopTags } from "./osmTags.ts";
import { planImport, type ImportPlan } from "./planImport.ts";
import { readCsvRows } from "./readCsvRows.ts";
import { readOsmRows } from "./readOsmRows.ts";
import type { ImportReport } from "./report.ts";
import { createShopImporter } from "./shopImporter.ts";

const COMMON_COLUMNS = ["id", "name", "alt_names", "lat", "lng", "district_id"];
const SHOP_COLUMNS = [...COMMON_COLUMNS, "type", "address", "phone", "opening_hours"];
const ADDRESS_COLUMNS = [...COMMON_COLUMNS, "kind", "name_uz", "name_ru", "name_en", "osm_id"];

function isJson(text: string): boolean {
  return text.trimStart().startsWith("{");
}

export async function planShopImport(
  transaction: Database,
  geography: Geography,
  text: string,
): Promise<ImportPlan<ShopRecord>> {
  const rows = isJson(text)
    ? readOsmRows(text, convertShopTags, geography.places)
    : readCsvRows(text, ["name", "type", "lat", "lng"], SHOP_COLUMNS);
  const shops = await lockAllShops(transaction);
  const importer = createShopImporter(geography, await selectPreviousShops(transaction));
  return planImport(rows, shops, importer);
}

export function planAddressImport(geography: Geography, text: string): ImportPlan<AddressRecord> {
  const rows = isJson(text)
    ? readOsmRows(text, convertAddressTags, geography.places)
    : readCsvRows(text, ["kind", "lat", "lng"], ADDRESS_COLUMNS);
  return planImport(rows, geography.addresses, createAddressImporter(geography));
}

/** Imports a CSV, GeoJSON or Overpass file in one transaction. */
export function importShops(pool: Pool, text: string, now: Date): Promise<ImportReport> {
  return runInTransaction(pool, async (transaction) => {
    const plan = await planShopImport(transaction, await lockGeography(transaction), text);
    checkStoredCount(plan.storedCount, plan.additions.length);
    await upsertShops(transaction, [...plan.updates, ...plan.additions], now);
    return plan.report;
  });
}

/** Imports a CSV, GeoJSON or Overpass file in one transaction. */
export function importAddresses(pool: Pool, text: string): Promise<ImportReport> {
  return runInTransaction(pool, async (transaction) => {
    const plan = planAddressImport(await lockGeography(transaction), text);
    checkStoredCount(plan.storedCount, plan.additions.length);
    await upsertAddresses(transaction, [...plan.updates, ...plan.additions]);
    return plan.report;
  });
}
