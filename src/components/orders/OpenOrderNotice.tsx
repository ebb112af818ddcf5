import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContactOrder } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useOpenOrder } from "@/features/orders/useOpenOrder";
import { TRADE_STYLES } from "@/features/trades/trades";
import { GAP } from "@/theme/metrics";
import { OrderStatusPill } from "./OrderStatusPill";

/** The user's open order with a worker, for that worker's profile. It renders nothing without one. */
export function OpenOrderNotice({ workerId }: { workerId: string }): ReactElement | null {
  const navigation = useNavigation();
  const order = useOpenOrder(workerId);
  return (
    order && (
      <OpenOrderLink
        order={order}
        onPress={() => navigation.navigate("Order", { orderId: order.id })}
      />
    )
  );
}

export function OpenOrderLink({
  order,
  onPress,
}: {
  order: ContactOrder;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable onPress={onPress}>
      <Card flexDirection="row" alignItems="center" gap={GAP}>
        {!isNarrow && <IconTile {...TRADE_STYLES[order.trade]} />}
        <YStack flex={1} gap={4}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {`${t("orders.openOrder")}: ${order.note || t(`trades.name.${order.trade}`)}`}
          </Text>
          <OrderStatusPill order={order} />
        </YStack>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}
