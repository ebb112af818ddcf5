import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ShopFields, ShopSuggestionItem } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Divider } from "@/components/ui/ListGroup";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { describeChanges, type ChangeRow } from "@/features/shops/describeChanges";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { GAP } from "@/theme/metrics";
import { ShopSuggestionActions } from "./ShopSuggestionActions";

export function ShopSuggestionCard({ item }: { item: ShopSuggestionItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relativeTime = useRelativeTime(item.decided_at ?? item.created_at);
  const { id, shop_id, changes, previous, duplicate } = item;
  // The changes of a new shop always have its name and type.
  const { name, type } = previous ?? (changes as ShopFields);
  const userKind = previous ? "correction" : "addition";
  const kind = t(`shops.suggestions.kinds.${item.is_direct_edit ? "directEdit" : userKind}`);
  const listedShopId = shop_id ?? (item.state === "applied" ? id : null);

  const openShop = (shopId: string): void => navigation.navigate("ShopDetail", { shopId });
  const openForm = (): void =>
    navigation.navigate("ShopForm", {
      shop: shop_id && previous ? { id: shop_id, fields: previous } : undefined,
      suggestion: { id, changes },
    });
  const canOpen = listedShopId !== null || item.can_apply;

  return (
    <Card role="group" aria-label={name}>
      <Touchable
        disabled={!canOpen}
        onPress={() => (listedShopId ? openShop(listedShopId) : openForm())}
        style={styles.header}
      >
        <IconTile {...SHOP_TYPE_STYLES[type]} size={44} />
        <YStack flex={1}>
          <NameText numberOfLines={2}>{name}</NameText>
          <Text variant="caption">{`${kind} · ${relativeTime}`}</Text>
        </YStack>
        {canOpen && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Touchable>
      <Divider marginHorizontal={-16} />
      {!previous && <ChangeLine label={t("shops.typeLabel")} newValue={t(`shops.types.${type}`)} />}
      {describeChanges(t, changes, previous).map((row) => (
        <ChangeLine key={row.label} {...row} />
      ))}
      {duplicate && (
        <Banner
          tone="warning"
          icon={Copy}
          message={t("shops.suggestions.duplicate", { metres: duplicate.distance_m })}
          action={{ label: duplicate.name, onPress: () => openShop(duplicate.id) }}
        />
      )}
      <ShopSuggestionActions item={item} onEdit={openForm} />
    </Card>
  );
}

function ChangeLine({ label, oldValue, newValue }: ChangeRow): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={2}>
      <Text variant="caption">{label}</Text>
      <XStack alignItems="center" columnGap={8} flexWrap="wrap">
        {oldValue && (
          <>
            <View
              accessible
              accessibilityHint={t("shops.suggestions.oldValue")}
              style={styles.oldValue}
            >
              <Text color="$textSecondary" textDecorationLine="line-through">
                {oldValue}
              </Text>
            </View>
            <Icon icon={ArrowRight} size={15} />
          </>
        )}
        <Text variant="bodyStrong" flexShrink={1}>
          {newValue}
        </Text>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  oldValue: { flexShrink: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
});
