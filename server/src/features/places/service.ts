import type { Database } from "../../database/queries.ts";
import { computeDistanceKm, type Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { selectEnabledCities } from "./repository.ts";
import type { City } from "./schemas.ts";

/** Returns a copy of `cities`, nearest to `point` first. */
export function sortCitiesByDistance<Item extends City>(
  cities: Item[],
  point: Coordinates,
): Item[] {
  return cities.toSorted(
    (first, second) => computeDistanceKm(first, point) - computeDistanceKm(second, point),
  );
}

/** The nearest of the cities whose service area contains `point`. */
export function findServingCity(cities: City[], point: Coordinates): City | undefined {
  return sortCitiesByDistance(cities, point).find(
    (city) => computeDistanceKm(city, point) <= city.service_radius_km,
  );
}

/** Reads the cities on each call, so that `import:city` takes effect at once. */
export async function requireServingCity(database: Database, point: Coordinates): Promise<City> {
  const city = findServingCity(await selectEnabledCities(database), point);
  if (!city) {
    throw new ApiError("outside_service_area", "lat and lng are outside every service area");
  }
  return city;
}
