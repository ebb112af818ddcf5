import {
  useListCitiesQuery,
  useListPlacesQuery,
  type City,
  type Place,
} from "@/api/generated/endpoints";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { estimateDistanceKm, type Coordinates } from "@/utils/geography";

const STATIC_DATA_OPTIONS = { refetchOnMountOrArgChange: 300, refetchOnFocus: false };

interface Places {
  places: Place[] | undefined;
  loadState: LoadState;
}

export function usePlaces(): Places {
  const query = useListPlacesQuery(undefined, STATIC_DATA_OPTIONS);
  return {
    places: query.data?.items,
    loadState: getLoadState(query),
  };
}

export function useCities(): City[] | undefined {
  return useListCitiesQuery(undefined, STATIC_DATA_OPTIONS).data?.items;
}

/** Whether no city's service area comes within `marginKm` of `point`. False until that is known. */
export function useIsOutsideServiceArea(point: Coordinates | null, marginKm = 0): boolean {
  const cities = useCities();
  if (!point || !cities) return false;
  return cities.every(
    (city) => estimateDistanceKm(city, point) > city.service_radius_km + marginKm,
  );
}
