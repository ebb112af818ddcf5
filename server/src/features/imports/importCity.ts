import type { Pool } from "mysql2/promise";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { computeDistanceKm } from "../../domain/distance.ts";
import { updateAddressCities } from "../geocoding/repository.ts";
import {
  incrementAddressVersions,
  lockCities,
  selectAllPlaces,
  upsertCity,
  type PlaceRow,
} from "../places/repository.ts";
import { cityFileSchema, type CityFile } from "../places/schemas.ts";
import { updateShopCities } from "../shops/recordRepository.ts";
import { ImportError } from "./errors.ts";
import { findOwningCityId } from "./geography.ts";
import { createReport, type ImportReport } from "./report.ts";
import { selectPositions } from "./repository.ts";
import { parseJsonFile } from "./sourceRows.ts";

const UPDATE_CITIES = { shops: updateShopCities, addresses: updateAddressCities };

/** Ids that differ only in letter case are one id, spelled as it was first stored. */
function resolveId(id: string, storedRows: { id: string }[]): string {
  const matches = storedRows.filter((row) => row.id.toLowerCase() === id.toLowerCase());
  return (matches.find((row) => row.id === id) ?? matches[0])?.id ?? id;
}

function checkPlaces(city: CityFile, storedPlaces: PlaceRow[]): void {
  for (const place of city.places) {
    const owner = storedPlaces.find((stored) => stored.id === place.id)?.city_id ?? city.id;
    if (owner !== city.id) {
      throw new ImportError(`The place id "${place.id}" already belongs to the city "${owner}".`);
    }
    if (computeDistanceKm(city, place) > city.service_radius_km) {
      throw new ImportError(`The place "${place.id}" is outside service_radius_km.`);
    }
  }
}

function recordChange(report: ImportReport, label: string, values: object, stored?: object): void {
  const storedValues = new Map(Object.entries(stored ?? {}));
  const isUnchanged = Object.entries(values).every(
    ([key, value]) => storedValues.get(key) === value,
  );
  if (isUnchanged) report.unchangedCount += 1;
  else (stored ? report.updated : report.added).push(label);
}

/** A new or changed service area can take over shops and addresses from a neighbouring city. */
async function reassignCities(transaction: Database): Promise<void> {
  const cities = await lockCities(transaction);
  for (const tableName of ["shops", "addresses"] as const) {
    const moves = (await selectPositions(transaction, tableName))
      .map((row) => ({ ...row, ownerId: findOwningCityId(cities, row) }))
      .filter((row) => row.ownerId !== row.city_id);
    for (const city of cities) {
      const ids = moves.filter((row) => row.ownerId === city.id).map((row) => row.id);
      await UPDATE_CITIES[tableName](transaction, ids, city.id);
    }
  }
}

/** Adds or updates the city and the places of a JSON file. The report counts both. */
export async function importCity(pool: Pool, text: string): Promise<ImportReport> {
  const content = parseJsonFile(text, cityFileSchema);

  return runInTransaction(pool, async (transaction) => {
    const storedCities = await lockCities(transaction);
    const storedPlaces = await selectAllPlaces(transaction);
    const cityFile = {
      ...content,
      id: resolveId(content.id, storedCities),
      places: content.places.map((place) => ({ ...place, id: resolveId(place.id, storedPlaces) })),
    };
    const { places, ...city } = cityFile;
    const storedCity = storedCities.find(({ id }) => id === city.id);
    checkPlaces(cityFile, storedPlaces);

    const report = createReport();
    recordChange(report, `city ${city.id}`, city, storedCity);
    for (const place of places) {
      const storedPlace = storedPlaces.find(({ id }) => id === place.id);
      recordChange(report, `place ${place.id}`, { osm_id: null, ...place }, storedPlace);
    }

    await upsertCity(transaction, cityFile);
    await reassignCities(transaction);
    await incrementAddressVersions(transaction);
    return report;
  });
}
