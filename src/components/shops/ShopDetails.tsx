import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Shop } from "@/api/generated/endpoints";
import { OpenStreetMapCredit } from "@/components/location/OpenStreetMapCredit";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { MapFrame } from "@/components/ui/MapFrame";
import { NameText } from "@/components/ui/NameText";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useDialer } from "@/features/calls/useDialer";
import { formatShopAddress } from "@/features/shops/formatShop";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { useShopActions } from "@/features/shops/useShopActions";
import { formatDistance } from "@/i18n/formatters";
import { useScriptConverter } from "@/i18n/languages";
import { GAP } from "@/theme/metrics";
import { PIN_COLORS } from "@/theme/pinColors";
import { formatPhone } from "@/utils/phone";
import { ShopEditButton } from "./ShopEditButton";
import { ShopOpenStatus } from "./ShopOpenStatus";
import { ShopWeekHours } from "./ShopWeekHours";

export function ShopDetails({ shop, header }: { shop: Shop; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const dialNumber = useDialer();
  const { copyAddress, openInMaps } = useShopActions(shop);
  const { id, name, lat, lng, phone, hours } = shop;
  const mapsAction = { label: t("shops.openInMaps"), icon: Navigation, onPress: openInMaps };
  const mainAction = phone
    ? { label: t("shops.call"), icon: Phone, onPress: () => dialNumber(phone) }
    : mapsAction;

  return (
    <Screen header={header} footer={<Button {...mainAction} />}>
      <ShopIdentity shop={shop} />
      <YStack gap={GAP} paddingBottom={4}>
        <MapFrame
          height={148}
          centre={{ lat, lng }}
          spanKm={0.6}
          label={t("shops.shopMapLabel", { name })}
          markers={[{ id, label: name, lat, lng, color: PIN_COLORS[shop.type] }]}
        />
        <ShopFact
          icon={MapPin}
          label={t("shops.address")}
          value={formatShopAddress(t, shop, convertScript)}
          fallback={t("shops.addressNotListed")}
          action={<IconButton icon={Copy} label={t("shops.copyAddress")} onPress={copyAddress} />}
        />
        {phone && <Button {...mapsAction} variant="soft" size="small" />}
      </YStack>
      <Section>
        <ShopFact
          icon={Phone}
          label={t("shops.phone")}
          value={phone && formatPhone(phone)}
          fallback={t("shops.phoneNotListed")}
        />
        {!hours && (
          <ShopFact
            icon={Clock}
            label={t("shops.hours")}
            value={null}
            fallback={t("shops.hoursNotListed")}
          />
        )}
      </Section>
      {hours && (
        <ShopWeekHours
          hours={hours}
          today={shop.open_status && shop.today}
          todayHolidayHours={shop.today_holiday_hours}
        />
      )}
      <ShopEditButton shop={shop} />
      <OpenStreetMapCredit />
    </Screen>
  );
}

function ShopIdentity({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <XStack gap={14} paddingBottom={4}>
      <IconTile {...SHOP_TYPE_STYLES[shop.type]} size={isNarrow ? 48 : 60} />
      <YStack flex={1} justifyContent="center" gap={4}>
        <NameText role="heading" aria-level={1} variant={isNarrow ? "subtitle" : "title"}>
          {shop.name}
        </NameText>
        <Text color="$textSecondary">
          {t(`shops.types.${shop.type}`)}
          {shop.distance_km !== null && ` · ${formatDistance(t, shop.distance_km)}`}
        </Text>
        {shop.open_status && <ShopOpenStatus shop={shop} />}
      </YStack>
    </XStack>
  );
}

interface ShopFactProps {
  icon: LucideIcon;
  label: string;
  value: string | null;
  /** Replaces `label` and `value` when `value` is null. */
  fallback: string;
  action?: ReactElement;
}

function ShopFact({ icon, label, value, fallback, action }: ShopFactProps): ReactElement {
  return (
    <XStack alignItems="center" gap={GAP}>
      <IconTile icon={icon} size={34} tone={value ? "accent" : "neutral"} />
      <YStack flex={1}>
        {value ? (
          <>
            <Text variant="caption">{label}</Text>
            <Text variant="bodyStrong">{value}</Text>
          </>
        ) : (
          <Text color="$textSecondary">{fallback}</Text>
        )}
      </YStack>
      {action}
    </XStack>
  );
}
