import { defineServerState, type Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { type Coordinates } from "../../domain/distance.ts";
import type { Language } from "../../domain/language.ts";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { selectEnabledCities, selectEnabledPlaces, type CityRow } from "../places/repository.ts";
import { sortCitiesByDistance } from "../places/service.ts";
import { LocationIndex, type Location } from "./locationIndex.ts";
import { matchLocations } from "./matchLocations.ts";
import { computeNameKey, formatName } from "./names.ts";
import { parseName } from "./parseName.ts";
import { streamCityAddresses } from "./repository.ts";
import type { GeocodeResult } from "./schemas.ts";

const MAX_RESULT_COUNT = 10;
const MAX_QUERY_WORD_COUNT = 8;
/** Matches that cost this much more than the best one are discarded. */
const MAX_COST_GAP = 0.8;
const OTHER_CITY_COST = 0.5;
const MISSING_TRANSLATION_COST = 0.01;
const DUPLICATE_RADIUS_METRES = 500;

interface Match {
  location: Location;
  cost: number;
  distanceMetres: number;
}

const getIndexCache = defineServerState(
  () => new Map<string, { version: number; index: Promise<LocationIndex> }>(),
);

async function buildCityIndex(database: Database, city: CityRow): Promise<LocationIndex> {
  const index = new LocationIndex(city);
  const places = (await selectEnabledPlaces(database)).filter((place) => place.city_id === city.id);
  for (const place of places) {
    const area = place.kind === "district" ? city : null;
    index.addLocation({ ...place, name: place.name_uz, alt_names: [], area });
  }

  const placesById = new Map(places.map((place) => [place.id, place]));
  for await (const batch of streamCityAddresses(database, city.id)) {
    for (const address of batch) {
      index.addLocation({ ...address, area: placesById.get(address.district_id ?? "") ?? city });
    }
  }
  return index;
}

/** Builds the index on first use, and again after an import has changed `address_version`. */
function getCityIndex(context: Context, city: CityRow): Promise<LocationIndex> {
  const cache = getIndexCache(context);
  const cached = cache.get(city.id);
  if (cached?.version === city.address_version) return cached.index;

  const index = buildCityIndex(context.pool, city);
  cache.set(city.id, { version: city.address_version, index });
  index.catch(() => cache.delete(city.id));
  return index;
}

function toResult(location: Location, language: Language): GeocodeResult {
  const name = formatName(location, language);
  const district = location.area?.[`name_${language}`] ?? null;
  const { kind, lat, lng } = location;
  return {
    label: district ? `${name}, ${district}` : name,
    name,
    name_uz: formatName(location, "uz"),
    name_ru: formatName(location, "ru"),
    name_en: formatName(location, "en"),
    district,
    kind,
    lat,
    lng,
  };
}

/** Sources list one location under several spellings, and a street once per section. */
function pickDistinctResults(matches: Match[], language: Language): GeocodeResult[] {
  const selected: { result: GeocodeResult; nameKey: string }[] = [];
  for (const { location } of matches) {
    const result = toResult(location, language);
    const nameKey = `${location.kind} ${computeNameKey(parseName(location.name))}`;
    const isDuplicate = selected.some(
      (other) =>
        other.result.label === result.label ||
        (other.nameKey === nameKey &&
          estimateDistanceMetres(other.result, result) < DUPLICATE_RADIUS_METRES),
    );
    if (!isDuplicate) selected.push({ result, nameKey });
    if (selected.length === MAX_RESULT_COUNT) break;
  }
  return selected.map(({ result }) => result);
}

/** The best matches first. With a `centre`, its nearest city and nearer equal matches come first. */
export async function geocodeAddress(
  context: Context,
  text: string,
  centre: Coordinates | null,
  language: Language,
): Promise<GeocodeResult[]> {
  const query = parseName(text);
  query.words.splice(MAX_QUERY_WORD_COUNT);
  const enabledCities = await selectEnabledCities(context.pool);
  const cities = centre ? sortCitiesByDistance(enabledCities, centre) : enabledCities;

  const matches: Match[] = [];
  let bestCost = Infinity;
  for (const city of cities) {
    const cityCost = centre && city !== cities[0] ? OTHER_CITY_COST : 0;
    for (const [location, matchCost] of matchLocations(await getCityIndex(context, city), query)) {
      const translationCost = location[`name_${language}`] ? 0 : MISSING_TRANSLATION_COST;
      const cost = matchCost + cityCost + translationCost;
      bestCost = Math.min(bestCost, cost);
      matches.push({
        location,
        cost,
        distanceMetres: estimateDistanceMetres(centre ?? city, location),
      });
    }
  }

  const rankedMatches = matches
    .filter((match) => match.cost <= bestCost + MAX_COST_GAP)
    .sort(
      (first, second) => first.cost - second.cost || first.distanceMetres - second.distanceMetres,
    );
  return pickDistinctResults(rankedMatches, language);
}
