import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MapFrame } from "@/components/ui/MapFrame";
import { Text } from "@/components/ui/Text";
import { useIsOutsideServiceArea } from "@/features/location/useServiceArea";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { BRAND_GRADIENT } from "@/theme/colors";

const RADIUS_STEP_KM = 5;
const { minimum: MIN_RADIUS_KM, maximum: MAX_RADIUS_KM } = PROFILE_LIMITS.area_radius_km;

export function WorkAreaField({ control }: { control: WorkerFormControl }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    field: { value: area },
    fieldState,
  } = useController({ control, name: "area" });
  const {
    field: { value: radiusKm, onChange: setRadiusKm },
  } = useController({ control, name: "radiusKm" });
  const isUnreachable = useIsOutsideServiceArea(area, radiusKm);
  const label = t("workerSetup.area.label");

  return (
    <Card gap={14}>
      <FieldFrame label={label} hint={t("workerSetup.area.hint")} error={fieldState.error?.message}>
        {area && (
          <MapFrame
            height={170}
            label={label}
            centre={area}
            spanKm={radiusKm * 2.3}
            circle={{ ...area, radiusKm }}
            markers={[{ ...area, id: "area", label, color: BRAND_GRADIENT[1] }]}
          />
        )}
        <Button
          label={t(area ? "workerSetup.area.change" : "workerSetup.area.choose")}
          icon={MapPin}
          variant="soft"
          size="small"
          onPress={() => navigation.navigate("WorkAreaPicker", { area, radiusKm })}
        />
      </FieldFrame>
      <XStack alignItems="center" gap={8}>
        <YStack flex={1} aria-live="polite">
          <Text variant="label">{t("workerSetup.area.radius")}</Text>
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
      {isUnreachable && <Banner tone="warning" message={t("workerSetup.area.unreachable")} />}
    </Card>
  );
}
