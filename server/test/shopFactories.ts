import { randomUUID } from "node:crypto";
import { parseRanges } from "../dev/demo/schedules.ts";
import { buildWeeklyHours } from "../src/features/hours/weekIntervals.ts";
import { upsertShops } from "../src/features/shops/recordRepository.ts";
import type { ShopInput } from "../src/features/shops/schemas.ts";
import { TASHKENT } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

export function buildShop(overrides: Partial<ShopInput> = {}) {
  const id = randomUUID();
  const shop = { id, place_ref: `test:${id}`, city_id: "tashkent", name: "Rang Olami" };
  return { ...shop, type: "paint" as const, ...TASHKENT, ...overrides };
}

export async function createShop(server: TestServer, overrides: Partial<ShopInput> = {}) {
  const shop = buildShop(overrides);
  await upsertShops(server.pool, [shop], server.clock.now());
  return shop;
}

/** The same ranges, such as "09:00-18:00", on every weekday. */
export function buildDailyHours(...ranges: string[]) {
  return buildWeeklyHours(() => parseRanges(ranges.join(" ")));
}
