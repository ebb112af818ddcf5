import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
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
  await executeStatement(
    transaction,
    `INSERT INTO cities (id, name_uz, name_ru, name_en, lat, lng, service_radius_km, time_zone, is_enabled)
     VALUES (:id, :name_uz, :name_ru, :name_en, :lat, :lng, :service_radius_km, :time_zone, :is_enabled)
     ON DUPLICATE KEY UPDATE name_uz = :name_uz, name_ru = :name_ru, name_en = :name_en,
       lat = :lat, lng = :lng, service_radius_km = :service_radius_km, time_zone = :time_zone,
       is_enabled = :is_enabled`,
    city,
  );
  await executeStatement(
    transaction,
    "REPLACE INTO places (id, city_id, kind, name_uz, name_ru, name_en, lat, lng) VALUES :rows",
    {
      rows: places.map((place) => [
        place.id,
        city.id,
        place.kind,
        place.name_uz,
        place.name_ru,
        place.name_en,
        place.lat,
        place.lng,
      ]),
    },
  );
}
