import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { GeocodeResult } from "@/api/generated/endpoints";
import { useShowToast } from "@/hooks/ToastProvider";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { estimateDistanceKm, type Coordinates } from "@/utils/geography";
import { requestPosition } from "./locationThunks";
import { useAddressSearch, type AddressSearch } from "./useAddressSearch";
import { useSearchCentre } from "./useSearchCentre";
import { useCities } from "./useServiceArea";

const TASHKENT_CENTRE = { lat: 41.312, lng: 69.279 };
/** A tap this close to a found address marks a building there, so the address still applies. */
const MAX_ADDRESS_DISTANCE_KM = 0.5;

export interface PickedPoint {
  point: Coordinates;
  /** The search result that the point is at or near. */
  address: GeocodeResult | null;
}

interface PointSelection {
  /** Null until the user has marked a point. */
  picked: PickedPoint | null;
  /** Follows search results and the device's position, but not taps. */
  mapCentre: Coordinates;
  query: string;
  setQuery(query: string): void;
  addressSearch: AddressSearch;
  isLocating: boolean;
  selectPoint(point: Coordinates): void;
  selectAddress(address: GeocodeResult): void;
  selectDevicePosition(): Promise<void>;
}

export function usePointSelection(initialPoint: Coordinates | null): PointSelection {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const searchCentre = useSearchCentre();
  const cities = useCities();
  const isLocating = useAppSelector((state) => state.location.status === "locating");
  const [query, setQuery] = useState("");
  const addressSearch = useAddressSearch(query);
  const [mapCentre, setMapCentre] = useState<Coordinates>(
    initialPoint ?? searchCentre ?? cities?.[0] ?? TASHKENT_CENTRE,
  );
  const [picked, setPicked] = useState<PickedPoint | null>(
    initialPoint && { point: initialPoint, address: null },
  );

  function selectPoint(point: Coordinates): void {
    const address = picked?.address;
    const isAtAddress = address && estimateDistanceKm(address, point) <= MAX_ADDRESS_DISTANCE_KM;
    setPicked({ point, address: isAtAddress ? address : null });
  }

  function selectAddress(address: GeocodeResult): void {
    const point = { lat: address.lat, lng: address.lng };
    setPicked({ point, address });
    setMapCentre(point);
    setQuery("");
    Keyboard.dismiss();
  }

  async function selectDevicePosition(): Promise<void> {
    const position = await dispatch(requestPosition());
    if (!position) return showToast({ message: t("location.map.noPosition") });
    setPicked({ point: position, address: null });
    setMapCentre(position);
  }

  return {
    picked,
    mapCentre,
    query,
    setQuery,
    addressSearch,
    isLocating,
    selectPoint,
    selectAddress,
    selectDevicePosition,
  };
}
