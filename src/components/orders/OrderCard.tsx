import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import type { TFunction } from "i18next";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { NameText } from "@/components/ui/NameText";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButton } from "@/components/workers/CallButton";
import { formatUserName } from "@/features/account/formatUserName";
import { useDialer } from "@/features/calls/useDialer";
import { getOtherParty } from "@/features/orders/orderRules";
import { useOrderAddress } from "@/features/orders/useOrderAddress";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { OrderActions } from "./OrderActions";
import { OrderStatusPill } from "./OrderStatusPill";
import { PartyAvatar } from "./PartyAvatar";

interface OrderCardProps {
  order: Order;
  role: ParticipantRole;
  /** It changed since the user last saw it. */
  isChanged: boolean;
}

function getWorkerWarning(t: TFunction, order: Order): string | undefined {
  if (order.state !== "accepted") return undefined;
  if (order.completion_requested_at) return t("orders.completionRequest.pill");
  return order.is_overdue ? t("orders.overdue") : undefined;
}

/** A row of an order list, as the party in `role` sees it. */
export function OrderCard({ order, role, isChanged }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const relativeTime = useRelativeTime(order.updated_at);
  const address = useOrderAddress(order);
  const party = getOtherParty(order, role);
  const name = formatUserName(t, party);
  const phone = party?.phone;
  const isWorker = role === "worker";
  const warning = isWorker ? getWorkerWarning(t, order) : undefined;
  const tradeName = t(`trades.name.${order.trade}`);
  // Without a note, the card's body names the trade.
  const requestDetail = address.label ?? (order.note === "" ? undefined : tradeName);

  return (
    <Card position="relative" borderColor={isChanged ? "$accent" : "$border"}>
      <Touchable
        style={styles.summary}
        accessibilityHint={tradeName}
        onPress={() => navigation.navigate("Order", { orderId: order.id })}
      >
        <XStack alignItems="center" gap={GAP} paddingRight={phone ? TOUCH_TARGET + 4 : 0}>
          <YStack position="relative">
            <PartyAvatar party={party} trade={order.trade} />
            {isChanged && <ChangeMarker />}
          </YStack>
          <YStack flex={1} gap={4}>
            <NameText>{name}</NameText>
            {isWorker && order.state === "requested" ? (
              <Text variant="caption">
                {[requestDetail, relativeTime].filter(Boolean).join(" · ")}
              </Text>
            ) : (
              <OrderStatusPill order={order} />
            )}
          </YStack>
        </XStack>
        {warning && (
          <XStack>
            <Pill label={warning} tone="warning" icon={Clock} />
          </XStack>
        )}
        <Text numberOfLines={3}>{order.note || tradeName}</Text>
      </Touchable>
      {phone && (
        <YStack position="absolute" top={16} right={14}>
          <CallButton name={name} onPress={() => dialNumber(phone)} />
        </YStack>
      )}
      {isWorker && address.isExact && (
        <Touchable style={styles.address} onPress={address.openInMaps}>
          <Icon icon={MapPin} size={16} color="accent" />
          <Text variant="captionStrong" flex={1} color="$accent">
            {`${address.label}\u00a0· ${t("orders.address.openInMaps")}`}
          </Text>
        </Touchable>
      )}
      <OrderActions order={order} role={role} size="small" />
    </Card>
  );
}

function ChangeMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack
      role="img"
      aria-label={t("orders.new")}
      position="absolute"
      top={0}
      left={0}
      width={14}
      height={14}
      borderRadius={7}
      borderWidth={2}
      borderColor="$card"
      backgroundColor="$accent"
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  address: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 8,
    marginVertical: -10,
  },
});
