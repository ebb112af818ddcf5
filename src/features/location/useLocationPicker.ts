import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { GeocodeResult, Language, Place } from "@/api/generated/endpoints";
import type { LoadState } from "@/hooks/getLoadState";
import { useLanguage, useScriptConverter } from "@/i18n/languages";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { centreSelected, type SearchCentre } from "@/store/searchSlice";
import { filterPlaces } from "./filterPlaces";
import { useAddressSearch, type AddressSearch } from "./useAddressSearch";
import { useLocationRequest } from "./useLocationRequest";
import { usePointPicker } from "./usePointPicker";
import type { PickedPoint } from "./usePointSelection";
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
  /** Both the places and the address search have answered with nothing. */
  hasNoMatch: boolean;
  loadState: LoadState;
  selectPlace(place: Place): void;
  selectAddress(address: GeocodeResult): void;
  selectOnMap(): Promise<void>;
  selectDeviceLocation(): Promise<void>;
}

function getNames({ name_uz, name_ru, name_en }: Place | GeocodeResult): Record<Language, string> {
  return { uz: name_uz, ru: name_ru, en: name_en };
}

function toCentre({ point: { lat, lng }, address }: PickedPoint): SearchCentre {
  if (!address) return { mode: "point", lat, lng };
  return { mode: "address", lat, lng, label: address.name, names: getNames(address) };
}

export function useLocationPicker(): LocationPicker {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickPoint = usePointPicker();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const convertScript = useScriptConverter();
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
        convertScript(first[nameField]).localeCompare(convertScript(second[nameField])),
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

  function selectCentre(selectedCentre: SearchCentre): void {
    dispatch(centreSelected(selectedCentre));
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectPlace(place: Place): void {
    const { id, lat, lng } = place;
    selectCentre({ mode: "place", placeId: id, lat, lng, names: getNames(place) });
  }

  function selectAddress(address: GeocodeResult): void {
    selectCentre(toCentre({ point: address, address }));
  }

  async function selectOnMap(): Promise<void> {
    const picked = await pickPoint({
      title: t("location.map.title"),
      initialPoint: centre && { lat: centre.lat, lng: centre.lng },
    });
    if (picked) selectCentre(toCentre(picked));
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
    hasNoMatch:
      groups?.length === 0 &&
      addressSearch.status !== "loading" &&
      addressSearch.status !== "unavailable" &&
      addressSearch.addresses.length === 0,
    loadState,
    selectPlace,
    selectAddress,
    selectOnMap,
    selectDeviceLocation,
  };
}
