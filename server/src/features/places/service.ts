import { LRUCache } from "lru-cache";
import { defineServerState, type Context } from "../../context.ts";
import { computeDistanceKm, type Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { SECOND_MS } from "../../domain/time.ts";
import { selectEnabledCities } from "./repository.ts";
import type { City } from "./schemas.ts";

const CITY_CACHE_TTL_MS = 10 * SECOND_MS;

const getCityCache = defineServerState(
  ({ pool }) =>
    new LRUCache<"cities", City[]>({
      max: 1,
      ttl: CITY_CACHE_TTL_MS,
      fetchMethod: () => selectEnabledCities(pool),
    }),
);

/** The nearest of the cities whose service area contains `point`. */
export function findServingCity(cities: City[], point: Coordinates): City | undefined {
  return cities
    .filter((city) => computeDistanceKm(city, point) <= city.service_radius_km)
    .sort((first, second) => computeDistanceKm(first, point) - computeDistanceKm(second, point))[0];
}

/** Rereads the cities before refusing, so that a newly imported city is served at once. */
export async function requireServingCity(context: Context, point: Coordinates): Promise<City> {
  const cache = getCityCache(context);
  const city =
    findServingCity(await cache.forceFetch("cities"), point) ??
    findServingCity(await cache.forceFetch("cities", { forceRefresh: true }), point);
  if (!city)
    throw new ApiError("outside_service_area", "lat and lng are outside every service area");
  return city;
}
