import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage, useScriptConverter } from "@/i18n/languages";
import { useAppSelector } from "@/store/hooks";
import type { Coordinates } from "@/utils/geography";

/** The coordinates of the search centre, as request parameters. Null until there is one. */
export function useSearchCentre(): Coordinates | null {
  const centre = useAppSelector((state) => state.search.centre);
  return useMemo(() => centre && { lat: centre.lat, lng: centre.lng }, [centre]);
}

/** The centre is a position from an earlier time, because the device has no recent one. */
export function useIsPositionOutdated(): boolean {
  return useAppSelector(
    ({ search, location }) => search.centre?.mode === "gps" && location.status === "unavailable",
  );
}

export function useSearchCentreLabel(): string {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const language = useLanguage();
  const centre = useAppSelector((state) => state.search.centre);
  const isOutdated = useIsPositionOutdated();

  if (!centre) return t("location.choose");
  if (centre.mode === "gps") return t(isOutdated ? "offline.lastPosition" : "location.mine");
  if (centre.mode === "point") return t("location.map.point");
  if (centre.mode === "place") return convertScript(centre.names[language]);
  return centre.names ? convertScript(centre.names[language]) : centre.label;
}
