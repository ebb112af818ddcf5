import fs from "node:fs/promises";
import type { Pool } from "mysql2/promise";
import { runInTransaction } from "./database/transaction.ts";
import { systemClock } from "./domain/time.ts";
import { upsertAddresses } from "./features/geocoding/repository.ts";
import { lockGeography } from "./features/imports/geography.ts";
import { planAddressImport, planShopImport } from "./features/imports/service.ts";
import { parseJsonFile } from "./features/imports/sourceRows.ts";
import { lockCities, upsertCity } from "./features/places/repository.ts";
import { cityFileSchema, type CityFile } from "./features/places/schemas.ts";
import { upsertShops } from "./features/shops/recordRepository.ts";

function readDataFile(fileName: string): Promise<string> {
  return fs.readFile(new URL(`../data/${fileName}`, import.meta.url), "utf8");
}

export async function readBundledCity(): Promise<CityFile> {
  return parseJsonFile(await readDataFile("tashkent.json"), cityFileSchema);
}

/** Adds the bundled records that are missing. It updates none, so an operator's changes survive. */
export async function loadBundledData(pool: Pool): Promise<void> {
  const city = await readBundledCity();
  const addressText = await readDataFile("tashkent-addresses.csv");
  const shopText = await readDataFile("tashkent-shops.csv");

  await runInTransaction(pool, async (transaction) => {
    const cities = await lockCities(transaction);
    if (!cities.some(({ id }) => id === city.id)) await upsertCity(transaction, city);

    const geography = await lockGeography(transaction);
    await upsertAddresses(transaction, planAddressImport(geography, addressText).additions);
    const shopPlan = await planShopImport(transaction, geography, shopText);
    await upsertShops(transaction, shopPlan.additions, systemClock.now());
  });
}
