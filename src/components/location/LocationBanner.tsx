import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Heading, Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useLocationRequest } from "@/features/location/useLocationRequest";
import { useIsPositionOutdated, useSearchCentre } from "@/features/location/useSearchCentre";
import { GAP } from "@/theme/metrics";

/** Asks for a search centre while there is none, or while it is outdated or not served. */
export function LocationBanner({
  isOutsideServiceArea,
}: {
  isOutsideServiceArea: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useSearchCentre();
  const { isLocating, explanation, actionLabel, requestLocation } = useLocationRequest();
  const isNarrow = useIsNarrowScreen();
  const isOutdated = useIsPositionOutdated();

  if (centre && !isOutsideServiceArea) {
    return isOutdated ? (
      <Banner
        tone="warning"
        icon={MapPinOff}
        message={t("offline.outdatedPosition")}
        action={{ label: actionLabel, onPress: requestLocation }}
      />
    ) : null;
  }

  return (
    <Card>
      <XStack gap={GAP}>
        {!isNarrow && (
          <IconTile icon={centre ? MapPinOff : LocateFixed} tone={centre ? "warning" : "accent"} />
        )}
        <YStack flex={1} gap={2}>
          <Heading>{t(centre ? "location.unsupported.title" : "location.prompt")}</Heading>
          <Text variant="caption">{centre ? t("location.unsupported.message") : explanation}</Text>
        </YStack>
      </XStack>
      <ButtonRow>
        {!centre && (
          <Button
            label={actionLabel}
            size="small"
            isFlexible
            isLoading={isLocating}
            onPress={requestLocation}
          />
        )}
        <Button
          label={t("location.choose")}
          variant={centre ? "primary" : "outline"}
          size="small"
          isFlexible
          onPress={() => navigation.navigate("LocationPicker")}
        />
      </ButtonRow>
    </Card>
  );
}
