import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Hourglass from "lucide-react-native/icons/hourglass";
import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { MapFrame } from "@/components/ui/MapFrame";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsOutsideServiceArea } from "@/features/location/useServiceArea";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { BRAND_GRADIENT } from "@/theme/colors";
import { FIELD_RADIUS, GAP } from "@/theme/metrics";

const MAP_HEIGHT = { narrow: 150, regular: 260 };
const RADIUS_STEP_KM = 5;
const { minimum: MIN_RADIUS_KM, maximum: MAX_RADIUS_KM } = PROFILE_LIMITS.area_radius_km;

export function WorkAreaField({ control }: { control: WorkerFormControl }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    field: { value: area },
    fieldState: { error },
  } = useController({ control, name: "area" });
  const {
    field: { value: radiusKm, onChange: setRadiusKm },
  } = useController({ control, name: "radiusKm" });
  const isOutsideServiceArea = useIsOutsideServiceArea(area, radiusKm);
  const isNarrow = useIsNarrowScreen();
  const mapHeight = MAP_HEIGHT[isNarrow ? "narrow" : "regular"];
  const label = t("workerSetup.sections.area");

  function openPicker(): void {
    navigation.navigate("WorkAreaPicker", { area, radiusKm });
  }

  return (
    <YStack gap={GAP}>
      {error?.message && <Banner message={error.message} />}
      {isOutsideServiceArea && (
        <Banner tone="warning" icon={Hourglass} message={t("workerSetup.area.outside")} />
      )}
      {area ? (
        <>
          <MapFrame
            height={mapHeight}
            label={label}
            centre={area}
            spanKm={radiusKm * 2.3}
            circle={{ ...area, radiusKm }}
            markers={[{ ...area, id: "area", label, color: BRAND_GRADIENT[1] }]}
          />
          <Button
            label={t("workerSetup.area.change")}
            icon={MapPin}
            variant="soft"
            size="small"
            onPress={openPicker}
          />
        </>
      ) : (
        <YStack
          minHeight={mapHeight}
          alignItems="center"
          justifyContent="center"
          gap={GAP}
          paddingHorizontal={8}
          paddingVertical={GAP}
          borderRadius={FIELD_RADIUS}
          backgroundColor="$accentSoft"
        >
          {!isNarrow && <IconTile icon={MapPin} gradient={BRAND_GRADIENT} size={64} />}
          <Text textAlign="center">{t("workerSetup.area.instruction")}</Text>
          <Button
            label={t("workerSetup.area.choose")}
            icon={isNarrow ? undefined : Search}
            variant="outline"
            size="small"
            onPress={openPicker}
          />
        </YStack>
      )}
      <Section marginTop={4}>
        <XStack alignItems="center" gap={8}>
          <YStack flex={1} aria-live="polite">
            <Text variant="caption">{t("workerSetup.area.radius")}</Text>
            <Text variant="title">{t("formats.kilometres", { value: radiusKm })}</Text>
          </YStack>
          <IconButton
            icon={Minus}
            variant="soft"
            label={t("workerSetup.area.decrease")}
            isDisabled={radiusKm <= MIN_RADIUS_KM}
            onPress={() => setRadiusKm(Math.max(MIN_RADIUS_KM, radiusKm - RADIUS_STEP_KM))}
          />
          <IconButton
            icon={Plus}
            variant="soft"
            label={t("workerSetup.area.increase")}
            isDisabled={radiusKm >= MAX_RADIUS_KM}
            onPress={() => setRadiusKm(Math.min(MAX_RADIUS_KM, radiusKm + RADIUS_STEP_KM))}
          />
        </XStack>
      </Section>
    </YStack>
  );
}
