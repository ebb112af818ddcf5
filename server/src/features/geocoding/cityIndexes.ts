import { defineServerState, type Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { selectEnabledCities, selectEnabledPlaces, type CityRow } from "../places/repository.ts";
import { LocationIndex } from "./locationIndex.ts";
import { streamCityAddresses } from "./repository.ts";
import { BUNDLED_REF_PREFIX } from "./schemas.ts";

interface CityIndexState {
  /** The last complete index, and the `address_version` that it was built from. */
  current?: { index: LocationIndex; version: number };
  pendingBuild?: Promise<LocationIndex>;
}

const getStates = defineServerState(() => new Map<string, CityIndexState>());

/** Returns to the event loop after every few milliseconds of work. */
async function buildCityIndex(database: Database, city: CityRow): Promise<LocationIndex> {
  const places = (await selectEnabledPlaces(database)).filter((place) => place.city_id === city.id);
  const index = new LocationIndex(city, places);
  for (const { kind, name_uz, name_ru, name_en, lat, lng } of places) {
    const area = kind === "district" ? city : null;
    const name = name_uz;
    index.addLocation(
      { kind, name, name_uz, name_ru, name_en, lat, lng, area, isBundled: true },
      [],
    );
  }

  const placesById = new Map(places.map((place) => [place.id, place]));
  for await (const batch of streamCityAddresses(database, city.id)) {
    for (const address of batch) {
      const { kind, name, name_uz, name_ru, name_en, lat, lng } = address;
      const area = placesById.get(address.district_id ?? "") ?? city;
      const isBundled = address.place_ref.startsWith(BUNDLED_REF_PREFIX);
      index.addLocation(
        { kind, name, name_uz, name_ru, name_en, lat, lng, area, isBundled },
        address.alt_names,
      );
    }
  }
  return index;
}

/** Resolves to an index of the city's `address_version`, or of the build that is in progress. */
async function updateCityIndex(context: Context, city: CityRow): Promise<LocationIndex> {
  const states = getStates(context);
  const state = states.get(city.id) ?? {};
  states.set(city.id, state);
  if (state.current?.version === city.address_version) return state.current.index;

  state.pendingBuild ??= buildCityIndex(context.pool, city)
    .then((index) => {
      state.current = { index, version: city.address_version };
      return index;
    })
    .finally(() => delete state.pendingBuild);
  return state.pendingBuild;
}

/** The last complete index, which may predate an import. Only a city's first build is awaited. */
export async function getCityIndex(context: Context, city: CityRow): Promise<LocationIndex> {
  return getStates(context).get(city.id)?.current?.index ?? updateCityIndex(context, city);
}

/** Builds the missing indexes and those that an import has outdated. */
export async function updateCityIndexes(context: Context, signal?: AbortSignal): Promise<void> {
  for (const city of await selectEnabledCities(context.pool)) {
    if (!signal?.aborted) await updateCityIndex(context, city);
  }
}
