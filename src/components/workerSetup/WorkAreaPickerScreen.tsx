import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PointPicker } from "@/components/location/PointPicker";
import type { PickedPoint } from "@/features/location/usePointSelection";
import { getCellCorners, getGridLines, snapToGrid } from "@/features/workerSetup/workAreaGrid";
import type { RootScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { workerDraftChanged } from "@/store/workerDraftSlice";

const MAP_SPAN_KM = 4;

/** Shows and stores the grid cell of the marked point, and never the point. */
export function WorkAreaPickerScreen({
  navigation,
  route,
}: RootScreenProps<"WorkAreaPicker">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function confirmArea({ point }: PickedPoint): void {
    if (!navigation.isFocused()) return;
    dispatch(workerDraftChanged({ area: snapToGrid(point) }));
    navigation.goBack();
  }

  return (
    <PointPicker
      title={t("workerSetup.sections.area")}
      initialPoint={route.params.area}
      note={t("workerSetup.area.privacy")}
      confirmLabel={t("workerSetup.area.confirm")}
      spanKm={MAP_SPAN_KM}
      getShapes={(point) => {
        const centre = snapToGrid(point);
        return {
          area: getCellCorners(centre),
          lines: getGridLines(centre),
          circle: { ...centre, radiusKm: route.params.radiusKm },
        };
      }}
      onConfirm={confirmArea}
    />
  );
}
