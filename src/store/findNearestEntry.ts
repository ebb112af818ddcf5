import { isEmptyList } from "@/api/paging";
import { coordinatesSchema, estimateDistanceKm, type Coordinates } from "@/utils/geography";
import type { RootState } from "./rootReducer";
import { listUsableEntries, type CacheEntry } from "./storedCache";

export type QueryArguments = Partial<Coordinates> & { radius?: number } & Record<string, unknown>;

const AREA_ARGUMENTS = ["lat", "lng", "radius"];

export interface QueryDifference {
  /** Between the two centres. It is 0 when either query has none. */
  distanceKm: number;
  /** The stored radius minus the requested one. */
  radiusKm: number;
  /** A boolean or numeric filter, such as "available now", differs. */
  hasOtherFilters: boolean;
  /** A string argument, such as the trade or an id, differs. */
  hasOtherSubject: boolean;
}

export function compareQueries(stored: QueryArguments, requested: QueryArguments): QueryDifference {
  const from = coordinatesSchema.safeParse(stored).data;
  const to = coordinatesSchema.safeParse(requested).data;
  const changedValues = Object.keys({ ...stored, ...requested })
    .filter((name) => !AREA_ARGUMENTS.includes(name) && stored[name] !== requested[name])
    .map((name) => stored[name] ?? requested[name]);

  return {
    distanceKm: from && to ? estimateDistanceKm(from, to) : 0,
    radiusKm: (stored.radius ?? 0) - (requested.radius ?? 0),
    hasOtherFilters: changedValues.some((value) => typeof value !== "string"),
    hasOtherSubject: changedValues.some((value) => typeof value === "string"),
  };
}

/** The cached response that best stands in for a query. An empty list stands in for nothing. */
export function findNearestEntry(
  { api: { queries } }: RootState,
  endpointName: string,
  requested: QueryArguments,
): CacheEntry | undefined {
  const candidates = listUsableEntries(queries)
    .map(([, entry]) => entry)
    .filter((entry) => entry.endpointName === endpointName && !isEmptyList(entry.data))
    .map((entry) => ({ entry, ...compareQueries(entry.originalArgs as QueryArguments, requested) }))
    .filter(({ hasOtherSubject }) => !hasOtherSubject);

  // Distance counts in whole kilometres, so that a newer copy beats one that is 100 m nearer.
  candidates.sort(
    (first, second) =>
      Math.floor(first.distanceKm) - Math.floor(second.distanceKm) ||
      Number(first.hasOtherFilters) - Number(second.hasOtherFilters) ||
      Math.abs(first.radiusKm) - Math.abs(second.radiusKm) ||
      second.entry.fulfilledTimeStamp - first.entry.fulfilledTimeStamp,
  );
  return candidates[0]?.entry;
}
