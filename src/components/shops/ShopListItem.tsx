import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Shop } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatShopAddress } from "@/features/shops/formatShop";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { formatDistance } from "@/i18n/formatters";
import { useScriptConverter } from "@/i18n/languages";
import { GAP } from "@/theme/metrics";
import { ShopOpenStatus } from "./ShopOpenStatus";

export function ShopListItem({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const navigation = useNavigation();
  const typeName = t(`shops.types.${shop.type}`);
  const isNarrow = useIsNarrowScreen();
  const distance = shop.distance_km !== null && (
    <Text variant="captionStrong" color="$accent">
      {formatDistance(t, shop.distance_km)}
    </Text>
  );

  return (
    <Touchable
      accessibilityHint={typeName}
      onPress={() => navigation.navigate("ShopDetail", { shopId: shop.id, shop })}
    >
      <Card flexDirection="row" gap={GAP}>
        <IconTile {...SHOP_TYPE_STYLES[shop.type]} size={isNarrow ? 36 : 48} />
        <YStack flex={1} gap={4}>
          <XStack alignItems="baseline" gap={8}>
            <YStack flex={1}>
              <NameText numberOfLines={2}>{shop.name}</NameText>
            </YStack>
            {!isNarrow && distance}
          </XStack>
          <Text variant="caption" numberOfLines={2}>
            {isNarrow && distance && <>{distance} · </>}
            {formatShopAddress(t, shop, convertScript) ?? typeName}
          </Text>
          <ShopOpenStatus shop={shop} />
        </YStack>
      </Card>
    </Touchable>
  );
}
