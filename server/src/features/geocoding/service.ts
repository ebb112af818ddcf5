import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import type { Language } from "../../domain/language.ts";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { sortCitiesByDistance } from "../places/service.ts";
import { BestMatches } from "./bestMatches.ts";
import { getCityIndex } from "./cityIndexes.ts";
import { COSTS } from "./costs.ts";
import type { Location } from "./nameTable.ts";
import { matchLocations } from "./matchLocations.ts";
import { computeNameKey, formatName } from "./names.ts";
import type { GeocodeResult } from "./schemas.ts";

const MAX_RESULT_COUNT = 10;
const DUPLICATE_RADIUS_METRES = 500;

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
function pickDistinctResults(locations: Location[], language: Language): GeocodeResult[] {
  const selected: { result: GeocodeResult; nameKey: string }[] = [];
  for (const location of locations) {
    const result = toResult(location, language);
    const nameKey = `${location.kind} ${computeNameKey(location.name)}`;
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

  const bestMatches = new BestMatches();
  for (const city of cities) {
    const cityCost = centre && city !== cities[0] ? COSTS.otherCity : 0;
    const index = await getCityIndex(context, city);
    matchLocations({ index, centre: centre ?? city, language, cityCost, bestMatches }, text);
  }
  const locations = bestMatches.listMatches().map((match) => match.location);
  return pickDistinctResults(locations, language);
}
