import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Phone from "lucide-react-native/icons/phone";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { XStack, YStack } from "tamagui";
import type { Order, ParticipantRole, Trade } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatUserName } from "@/features/account/formatUserName";
import { useDialer } from "@/features/calls/useDialer";
import { isOrderOpen } from "@/features/orders/orderRules";
import { SHOP_TYPE_BY_TRADE } from "@/features/shops/shopTypes";
import { TRADE_STYLES } from "@/features/trades/trades";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { OrderActions } from "./OrderActions";
import { OrderProgress } from "./OrderProgress";

/** An order as the party in `role` sees it. */
export function OrderCard({ order, role }: { order: Order; role: ParticipantRole }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const relativeTime = useRelativeTime(order.updated_at);
  const otherParty = role === "client" ? order.worker : order.client;
  const name = formatUserName(t, otherParty);
  const phone = otherParty?.phone;

  const summary = (
    <>
      <IconTile {...TRADE_STYLES[order.trade]} />
      <YStack flex={1} gap={2}>
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption">{t(`orders.states.${order.state}`, { time: relativeTime })}</Text>
      </YStack>
    </>
  );

  return (
    <Card>
      <XStack alignItems="center" gap={8}>
        {role === "client" && otherParty ? (
          <Touchable
            style={styles.summary}
            onPress={() =>
              navigation.navigate("WorkerProfile", { workerId: otherParty.id, trade: order.trade })
            }
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {phone && (
          <IconButton
            icon={Phone}
            variant="soft"
            label={t("workers.callName", { name })}
            onPress={() => dialNumber(phone)}
          />
        )}
      </XStack>
      <Text>
        <Text variant="bodyStrong">{t(`trades.name.${order.trade}`)}</Text>
        {order.note !== "" && ` · ${order.note}`}
      </Text>
      {role === "client" && <OrderProgress state={order.state} />}
      {role === "worker" && order.is_overdue && (
        <XStack>
          <Pill label={t("work.overdueLabel")} tone="warning" />
        </XStack>
      )}
      <OrderActions order={order} role={role} />
      {isOrderOpen(order) && <ShopLink trade={order.trade} />}
    </Card>
  );
}

function ShopLink({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = SHOP_TYPE_BY_TRADE[trade];

  return (
    <Touchable
      style={styles.shopLink}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Shops", params: { type } }, { pop: true })
      }
    >
      <Icon icon={Store} size={16} color="accent" />
      <Text variant="captionStrong" flex={1} color="$accent">
        {t("orders.nearbyShops", { type: t(`shops.types.${type}`) })}
      </Text>
      <Icon icon={ChevronRight} size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP },
  shopLink: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginTop: -6,
    marginBottom: -10,
  },
});
