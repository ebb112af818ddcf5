import { selectRows, type Database } from "../../database/queries.ts";
import { upsertRows } from "../../database/upsertRows.ts";
import { citySchema, placeSchema, type City, type CityFile, type Place } from "./schemas.ts";

export function selectEnabledCities(database: Database): Promise<City[]> {
  return selectRows(database, citySchema, "SELECT * FROM cities WHERE is_enabled ORDER BY id");
}

export function selectEnabledPlaces(database: Database): Promise<Place[]> {
  return selectRows(
    database,
    placeSchema,
    `SELECT places.* FROM places JOIN cities ON cities.id = places.city_id
     WHERE cities.is_enabled ORDER BY places.city_id, places.kind, places.id`,
  );
}

export async function upsertCity(
  transaction: Database,
  { places, ...city }: CityFile,
): Promise<void> {
  await upsertRows(transaction, "cities", [city]);
  await upsertRows(
    transaction,
    "places",
    places.map((place) => ({ ...place, city_id: city.id, osm_id: place.osm_id ?? null })),
  );
}
