import { LRUCache } from "lru-cache";
import { defineServerState, type Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { SECOND_MS } from "../../domain/time.ts";
import { selectEnabledCities } from "../places/repository.ts";
import type { City } from "../places/schemas.ts";
import { findServingCity, requireServingCity } from "../places/service.ts";

const getCityCache = defineServerState(
  ({ pool }) =>
    new LRUCache<"cities", City[]>({
      max: 1,
      ttl: SECOND_MS,
      fetchMethod: () => selectEnabledCities(pool),
    }),
);

/** `requireServingCity` with one query per second, not per search. A refusal is never cached. */
export async function requireCachedCity(context: Context, point: Coordinates): Promise<City> {
  const cities = await getCityCache(context).forceFetch("cities");
  return findServingCity(cities, point) ?? requireServingCity(context.pool, point);
}
