import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import type { Language } from "../../domain/language.ts";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { sortCitiesByDistance } from "../places/service.ts";
import { getCityIndex } from "./cityIndexes.ts";
import { MAX_COST_GAP } from "./costs.ts";
import type { Location } from "./locationIndex.ts";
import { matchLocations } from "./matchLocations.ts";
import { computeNameKey, formatName } from "./names.ts";
import { parseName } from "./parseName.ts";
import type { GeocodeResult } from "./schemas.ts";

const MAX_RESULT_COUNT = 10;
/** How many of the best matches are examined for distinct results. */
const MAX_RANKED_COUNT = 200;
const OTHER_CITY_COST = 0.5;
const MISSING_TRANSLATION_COST = 0.01;
const DUPLICATE_RADIUS_METRES = 500;

interface Match {
  location: Location;
  cost: number;
  distanceMetres: number;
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
          (other.result.district === result.district ||
            estimateDistanceMetres(other.result, result) < DUPLICATE_RADIUS_METRES)),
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
  const enabledCities = await selectEnabledCities(context.pool);
  const cities = centre ? sortCitiesByDistance(enabledCities, centre) : enabledCities;

  const matches: Match[] = [];
  let bestCost = Infinity;
  for (const city of cities) {
    const cityCost = centre && city !== cities[0] ? OTHER_CITY_COST : 0;
    for (const [location, matchCost] of matchLocations(await getCityIndex(context, city), text)) {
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
  return pickDistinctResults(rankedMatches.slice(0, MAX_RANKED_COUNT), language);
}
