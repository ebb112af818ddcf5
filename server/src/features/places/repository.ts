import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { upsertRows } from "../../database/upsertRows.ts";
import { citySchema, placeSchema, type CityFile, type Place } from "./schemas.ts";

const cityRowSchema = citySchema.extend({ is_enabled: booleanColumn, address_version: z.int() });
export type CityRow = z.infer<typeof cityRowSchema>;

const placeRowSchema = placeSchema.extend({ osm_id: z.string().nullable() });
export type PlaceRow = z.infer<typeof placeRowSchema>;

export function selectEnabledCities(database: Database): Promise<CityRow[]> {
  return selectRows(database, cityRowSchema, "SELECT * FROM cities WHERE is_enabled ORDER BY id");
}

/** Returns every city. The row locks make concurrent imports run one after another. */
export function lockCities(transaction: Database): Promise<CityRow[]> {
  return selectRows(transaction, cityRowSchema, "SELECT * FROM cities ORDER BY id FOR UPDATE");
}

export function selectAllPlaces(database: Database): Promise<PlaceRow[]> {
  return selectRows(database, placeRowSchema, "SELECT * FROM places");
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

/** Makes every running server rebuild its geocoder indexes. */
export async function incrementAddressVersions(transaction: Database): Promise<void> {
  await executeStatement(transaction, "UPDATE cities SET address_version = address_version + 1");
}
