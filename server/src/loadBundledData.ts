import fs from "node:fs/promises";
import type { Pool } from "mysql2/promise";
import { runInTransaction } from "./database/transaction.ts";
import { upsertCity } from "./features/places/repository.ts";
import { cityFileSchema } from "./features/places/schemas.ts";

const CITY_FILE_URL = new URL("../data/tashkent.json", import.meta.url);

export async function loadBundledData(pool: Pool): Promise<void> {
  const city = cityFileSchema.parse(JSON.parse(await fs.readFile(CITY_FILE_URL, "utf8")));
  await runInTransaction(pool, (transaction) => upsertCity(transaction, city));
}
