import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { radiusSelected, SEARCH_RADII_KM } from "@/store/searchSlice";

export function RadiusSelector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SegmentedControl
      label={t("search.radius")}
      options={SEARCH_RADII_KM.map((value) => ({
        value,
        label: t("formats.kilometres", { value }),
      }))}
      value={useAppSelector((state) => state.search.radiusKm)}
      onChange={(radius) => dispatch(radiusSelected(radius))}
    />
  );
}
