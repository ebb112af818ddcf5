import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { GeocodeResult, Place } from "@/api/generated/endpoints";
import type { LoadState } from "@/hooks/getLoadState";
import { useLanguage } from "@/i18n/languages";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { centreSelected, type SearchCentre } from "@/store/searchSlice";
import { filterPlaces } from "./filterPlaces";
import { useAddressSearch, type AddressSearch } from "./useAddressSearch";
import { useLocationRequest } from "./useLocationRequest";
import { useCities, usePlaces } from "./useServiceArea";

interface PlaceGroup {
  cityId: string;
  cityName: string;
  /** The city with its districts, or the towns around it. */
  kind: "districts" | "towns";
  places: Place[];
}

interface LocationPicker {
  query: string;
  setQuery(query: string): void;
  centre: SearchCentre | null;
  /** Undefined until the places have loaded. */
  groups: PlaceGroup[] | undefined;
  addressSearch: AddressSearch;
  /** A number in `query` names a block or a house, which the place list does not have. */
  hasAddressesFirst: boolean;
  loadState: LoadState;
  selectPlace(place: Place): void;
  selectAddress(address: GeocodeResult): void;
  selectDeviceLocation(): Promise<void>;
}

export function useLocationPicker(): LocationPicker {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const centre = useAppSelector((state) => state.search.centre);
  const { places, loadState } = usePlaces();
  const cities = useCities();
  const { requestLocation } = useLocationRequest();
  const [query, setQuery] = useState("");
  const nameField = `name_${language}` as const;
  const groups = places && groupPlaces(places);
  const addressSearch = useAddressSearch(query, groups?.flatMap((group) => group.places) ?? []);

  function groupPlaces(allPlaces: Place[]): PlaceGroup[] {
    const sorted = [...allPlaces].sort(
      (first, second) =>
        Number(second.kind === "city") - Number(first.kind === "city") ||
        first[nameField].localeCompare(second[nameField]),
    );
    const groupsByKey = new Map<string, PlaceGroup>();
    for (const place of filterPlaces(sorted, query)) {
      const kind = place.kind === "town" ? "towns" : "districts";
      const key = `${place.city_id}:${kind}`;
      const cityName = cities?.find((city) => city.id === place.city_id)?.[nameField] ?? "";
      groupsByKey.set(key, {
        cityId: place.city_id,
        cityName,
        kind,
        places: [...(groupsByKey.get(key)?.places ?? []), place],
      });
    }
    return [...groupsByKey.values()];
  }

  function selectPlace({ id, lat, lng, name_uz, name_ru, name_en }: Place): void {
    dispatch(
      centreSelected({
        mode: "place",
        placeId: id,
        lat,
        lng,
        names: { uz: name_uz, ru: name_ru, en: name_en },
      }),
    );
    navigation.goBack();
  }

  function selectAddress({ name, lat, lng }: GeocodeResult): void {
    dispatch(centreSelected({ mode: "address", label: name, lat, lng }));
    navigation.goBack();
  }

  async function selectDeviceLocation(): Promise<void> {
    if ((await requestLocation()) && navigation.isFocused()) navigation.goBack();
  }

  return {
    query,
    setQuery,
    centre,
    groups,
    addressSearch,
    hasAddressesFirst: /\d/.test(query),
    loadState,
    selectPlace,
    selectAddress,
    selectDeviceLocation,
  };
}
