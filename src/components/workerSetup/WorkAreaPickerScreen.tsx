import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { YStack } from "tamagui";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MapFrame } from "@/components/ui/MapFrame";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useWorkAreaPicker } from "@/features/workerSetup/useWorkAreaPicker";
import { getCellCorners, getGridLines } from "@/features/workerSetup/workAreaGrid";
import type { RootScreenProps } from "@/routes";
import { GAP, GUTTER } from "@/theme/metrics";

const MAP_SPAN_KM = 4;

export function WorkAreaPickerScreen({
  navigation,
  route,
}: RootScreenProps<"WorkAreaPicker">): ReactElement {
  const { t } = useTranslation();
  const { area, mapCentre, selectPoint, selectDevicePosition, isLocating } = useWorkAreaPicker(
    route.params.area,
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t("workerSetup.area.label")}
          subtitle={t("workerSetup.area.instruction")}
        />
      }
      footer={
        <>
          <Text variant="caption">{t("workerSetup.area.privacy")}</Text>
          <Button
            label={t("workerSetup.area.confirm")}
            onPress={() => navigation.popTo("WorkerSetup", { area })}
          />
        </>
      }
    >
      <MapFrame
        label={t("workerSetup.area.instruction")}
        centre={mapCentre}
        spanKm={MAP_SPAN_KM}
        area={getCellCorners(area)}
        lines={getGridLines(area)}
        circle={{ ...area, radiusKm: route.params.radiusKm }}
        onPress={selectPoint}
      />
      <YStack position="absolute" top={GAP} right={GUTTER}>
        <IconButton
          icon={LocateFixed}
          color="accent"
          label={t("location.useMine")}
          isDisabled={isLocating}
          onPress={selectDevicePosition}
        />
      </YStack>
    </Screen>
  );
}
