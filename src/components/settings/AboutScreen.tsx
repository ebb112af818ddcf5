import { XStack, YStack } from "@tamagui/stacks";
import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrandSurface } from "@/components/ui/BrandSurface";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Heading, Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useDevice } from "@/device/DeviceContext";
import { useOpenLink } from "@/hooks/useOpenLink";
import { CARD_RADIUS, GAP } from "@/theme/metrics";

const DATA_SOURCES = [
  { name: "openStreetMap", icon: MapIcon, url: "https://www.openstreetmap.org/copyright" },
  { name: "geoNames", icon: Globe, url: "https://www.geonames.org" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const openLink = useOpenLink();
  const isNarrow = useIsNarrowScreen();

  return (
    <Screen header={<ScreenHeader title={t("settings.about.title")} />}>
      <BrandSurface gap={GAP} padding={16} borderRadius={CARD_RADIUS}>
        <XStack alignItems="center" gap={GAP}>
          <Logo size={52} />
          <YStack flex={1}>
            <Text variant="title" color="$onBrand">
              Yaqin Usta
            </Text>
            <Text variant="caption" color="$onBrand">
              {t("settings.about.version", { version: appVersion })}
            </Text>
          </YStack>
        </XStack>
        <Text variant={isNarrow ? "caption" : "body"} color="$onBrand">
          {t("auth.tagline")}
        </Text>
      </BrandSurface>
      <Heading marginTop={8} marginBottom={-8}>
        {t("settings.about.data")}
      </Heading>
      <ListGroup isPlain>
        {DATA_SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.about.${name}.credit`)}
            description={t(`settings.about.${name}.licence`)}
            trailingIcon={ExternalLink}
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
      <Text variant="caption">{t("settings.about.dataNote")}</Text>
    </Screen>
  );
}
