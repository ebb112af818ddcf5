import type { LocationKind } from "./schemas.ts";

/**
 * What each difference between a query and a name adds. The lowest total is the best match. Costs
 * are integers, so that equal totals compare as equal.
 */
export const COSTS = {
  alternativeName: 12,
  importedName: 3,
  otherSpelling: 15,
  caseEnding: 10,
  areaWord: 20,
  prefix: 50,
  typo: 70,
  unknownInitial: 30,
  unknownQueryWord: 160,
  extraNameWord: 40,
  missingType: 70,
  otherKind: 10,
  otherStreetType: 20,
  unrequestedSideStreet: 60,
  houseNumber: 10,
  unknownQueryNumber: 60,
  extraNameNumber: 45,
  otherDistrict: 30,
  farFromArea: 260,
  otherCity: 50,
  missingTranslation: 1,
};

/** Matches that cost this much more than the best one are discarded. */
export const MAX_COST_GAP = 80;

const KIND_COSTS: Partial<Record<LocationKind, number>> = {
  city: 0,
  district: 0,
  town: 0,
  neighborhood: 5,
  metro_station: 7,
  street: 9,
  bazaar: 11,
  bus_stop: 35,
};
const DEFAULT_KIND_COST = 25;

export function getKindCost(kind: LocationKind): number {
  return KIND_COSTS[kind] ?? DEFAULT_KIND_COST;
}
