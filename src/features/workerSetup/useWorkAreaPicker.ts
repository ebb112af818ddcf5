import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestPosition } from "@/features/location/locationThunks";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { useCities } from "@/features/location/useServiceArea";
import { useShowToast } from "@/hooks/ToastProvider";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Coordinates } from "@/utils/geography";
import { snapToGrid } from "./workAreaGrid";

const TASHKENT_CENTRE = { lat: 41.312, lng: 69.279 };

interface WorkAreaPicker {
  /** Always the centre of a grid cell. */
  area: Coordinates;
  /** Follows the device's position, but not taps. */
  mapCentre: Coordinates;
  selectPoint(point: Coordinates): void;
  selectDevicePosition(): Promise<void>;
  isLocating: boolean;
}

export function useWorkAreaPicker(initialArea: Coordinates | null): WorkAreaPicker {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const searchCentre = useSearchCentre();
  const cities = useCities();
  const isLocating = useAppSelector((state) => state.location.status === "locating");
  const [mapCentre, setMapCentre] = useState(() =>
    snapToGrid(initialArea ?? searchCentre ?? cities?.[0] ?? TASHKENT_CENTRE),
  );
  const [area, setArea] = useState(mapCentre);

  async function selectDevicePosition(): Promise<void> {
    const position = await dispatch(requestPosition());
    if (!position) return showToast({ message: t("workerSetup.area.noPosition") });
    setArea(snapToGrid(position));
    setMapCentre(snapToGrid(position));
  }

  return {
    area,
    mapCentre,
    selectPoint: (point) => setArea(snapToGrid(point)),
    selectDevicePosition,
    isLocating,
  };
}
