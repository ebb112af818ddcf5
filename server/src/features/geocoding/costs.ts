import type { LocationKind } from "./schemas.ts";

/** What each difference between a query and a name adds. The lowest total is the best match. */
export const COSTS = {
  alternativeName: 0.12,
  importedName: 0.03,
  otherSpelling: 0.15,
  caseEnding: 0.1,
  areaWord: 0.2,
  prefix: 0.5,
  typo: 0.7,
  unknownInitial: 0.3,
  unknownQueryWord: 1.6,
  extraNameWord: 0.4,
  missingType: 0.7,
  otherKind: 0.1,
  otherStreetType: 0.2,
  unrequestedSideStreet: 0.6,
  houseNumber: 0.1,
  unknownQueryNumber: 0.6,
  extraNameNumber: 0.45,
  otherDistrict: 0.3,
  farFromArea: 2.6,
};

/** Matches that cost this much more than the best one are discarded. */
export const MAX_COST_GAP = 0.8;

const KIND_COSTS: Partial<Record<LocationKind, number>> = {
  city: 0,
  district: 0,
  town: 0,
  neighborhood: 0.05,
  metro_station: 0.07,
  street: 0.09,
  bazaar: 0.11,
  bus_stop: 0.35,
};
const DEFAULT_KIND_COST = 0.25;

export function getKindCost(kind: LocationKind): number {
  return KIND_COSTS[kind] ?? DEFAULT_KIND_COST;
}
