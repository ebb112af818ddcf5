import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useFindWiderRadiusQuery, type Trade, type WorkerCard } from "@/api/generated/endpoints";
import { useSearchWorkersPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { useNearestCopy } from "@/features/location/useNearestCopy";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getItemId, usePagedList, type PagedListState } from "@/hooks/usePagedList";
import { useAppSelector } from "@/store/hooks";
import { SEARCH_RADII_KM, type SearchRadius } from "@/store/searchSlice";

const MIN_TOP_RATING = 4.5;

export interface WorkerSearch {
  list: PagedListState<WorkerCard>;
  /** Differs between searches. */
  searchKey: string;
  radius: SearchRadius;
  isAvailableOnly: boolean;
  setIsAvailableOnly(isAvailableOnly: boolean): void;
  isTopRatedOnly: boolean;
  setIsTopRatedOnly(isTopRatedOnly: boolean): void;
  clearFilters(): void;
  /** Where an empty search widens to: the nearest radius with workers, or else the next one. */
  widerRadius: SearchRadius | undefined;
  /** The workers within `widerRadius`, where 0 means none at any radius. Undefined while unknown. */
  widerCount: number | undefined;
}

export function useWorkerSearch(trade: Trade, startsAvailableOnly = false): WorkerSearch {
  const centre = useSearchCentre();
  const radius = useAppSelector((state) => state.search.radiusKm);
  const [isAvailableOnly, setIsAvailableOnly] = useState(startsAvailableOnly);
  const [isTopRatedOnly, setIsTopRatedOnly] = useState(false);
  const filters = centre && {
    ...centre,
    trade,
    radius,
    availableNow: isAvailableOnly || undefined,
    minRating: isTopRatedOnly ? MIN_TOP_RATING : undefined,
  };

  const list = usePagedList(
    useSearchWorkersPagesInfiniteQuery(filters ?? skipToken),
    getItemId,
    useNearestCopy("searchWorkersPages", filters),
  );
  const nextRadius = SEARCH_RADII_KM.find((candidate) => candidate > radius);
  const canWiden = list.status === "loaded" && list.items.length === 0 && nextRadius !== undefined;
  const { currentData: wider } = useFindWiderRadiusQuery(canWiden && filters ? filters : skipToken);

  return {
    list,
    searchKey: JSON.stringify(filters),
    radius,
    isAvailableOnly,
    setIsAvailableOnly,
    isTopRatedOnly,
    setIsTopRatedOnly,
    clearFilters() {
      setIsAvailableOnly(false);
      setIsTopRatedOnly(false);
    },
    widerRadius: wider?.radius ?? nextRadius,
    widerCount: wider?.count,
  };
}
