import { Image } from "expo-image";
import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrandSurface } from "@/components/ui/BrandSurface";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Heading, Text } from "@/components/ui/Text";
import { useDevice } from "@/device/DeviceContext";
import { useOpenLink } from "@/hooks/useOpenLink";
import { CARD_RADIUS } from "@/theme/metrics";

const DATA_SOURCES = [
  { name: "openStreetMap", icon: MapIcon, url: "https://www.openstreetmap.org/copyright" },
  { name: "geoNames", icon: Globe, url: "https://www.geonames.org" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const openLink = useOpenLink();

  return (
    <Screen header={<ScreenHeader title={t("settings.about.title")} />}>
      <BrandSurface gap={6} padding={20} borderRadius={CARD_RADIUS}>
        <Image
          source={require("../../../assets/logo.png")}
          accessibilityLabel=""
          style={{ width: 52, height: 52, marginBottom: 4 }}
        />
        <Text variant="largeTitle" color="$onBrand">
          Yaqin Usta
        </Text>
        <Text color="$onBrand">{t("auth.tagline")}</Text>
        <Text variant="captionStrong" color="$onBrand" marginTop={8}>
          {t("settings.about.version", { version: appVersion })}
        </Text>
      </BrandSurface>
      <Heading marginTop={8}>{t("settings.about.data")}</Heading>
      <ListGroup>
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
