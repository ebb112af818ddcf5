import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { api, type Place } from "@/api/generated/endpoints";
import type { pagedApi } from "@/api/generated/pagedEndpoints";
import type { StoredCopy } from "@/hooks/useStoredCopy";
import { formatDecimal } from "@/i18n/formatters";
import { useLanguage, useScriptConverter } from "@/i18n/languages";
import {
  compareQueries,
  findNearestEntry,
  type QueryArguments,
  type QueryDifference,
} from "@/store/findNearestEntry";
import { useAppSelector } from "@/store/hooks";
import { coordinatesSchema, estimateDistanceKm } from "@/utils/geography";

const MAX_CLOSE_DISTANCE_KM = 1;
const MIN_MENTIONED_DISTANCE_KM = 0.05;
/** A centre farther than this from every place is described by its distance alone. */
const MAX_PLACE_DISTANCE_KM = 3;

type Endpoints = typeof pagedApi.endpoints;

type CachedData<Name extends keyof Endpoints> = Name extends `${string}Pages`
  ? { pages: Endpoints[Name]["Types"]["ResultType"][] }
  : Endpoints[Name]["Types"]["ResultType"];

function findPlaceAt(stored: QueryArguments, places: Place[]): Place | undefined {
  const centre = coordinatesSchema.safeParse(stored).data;
  if (!centre) return undefined;
  return places
    .filter((place) => estimateDistanceKm(place, centre) <= MAX_PLACE_DISTANCE_KM)
    .sort((first, second) => estimateDistanceKm(first, centre) - estimateDistanceKm(second, centre))
    .at(0);
}

function describeDifference(
  t: TFunction,
  { distanceKm, radiusKm, hasOtherFilters }: QueryDifference,
  stored: { place: string | undefined; radius: number | undefined },
): string {
  const distance = t("formats.kilometres", { value: formatDecimal(t, distanceKm) });
  return [
    distanceKm >= MIN_MENTIONED_DISTANCE_KM &&
      t(stored.place ? "offline.fromPlace" : "offline.fromPoint", { ...stored, distance }),
    radiusKm !== 0 && t("offline.otherRadius", stored),
    hasOtherFilters && t("offline.otherFilters"),
  ]
    .filter(Boolean)
    .join(" ");
}

/**
 * The stored response that is nearest to a query, whatever its centre, radius and filters.
 * Pass it to `usePagedList` or `useStoredCopy`.
 */
export function useNearestCopy<Name extends keyof Endpoints>(
  endpointName: Name,
  requested: QueryArguments | null,
): StoredCopy<CachedData<Name>> | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const convertScript = useScriptConverter();
  const places = api.endpoints.listPlaces.useQueryState().data?.items ?? [];
  const entry = useAppSelector(
    (state) => requested && findNearestEntry(state, endpointName, requested),
  );
  if (!requested || !entry) return undefined;

  const stored = entry.originalArgs as QueryArguments;
  const difference = compareQueries(stored, requested);
  const place = findPlaceAt(stored, places);
  return {
    data: entry.data as CachedData<Name>,
    updatedAt: entry.fulfilledTimeStamp,
    isClose:
      difference.distanceKm < MAX_CLOSE_DISTANCE_KM &&
      difference.radiusKm === 0 &&
      !difference.hasOtherFilters,
    note: describeDifference(t, difference, {
      place: place && convertScript(place[`name_${language}`]),
      radius: stored.radius,
    }),
  };
}
