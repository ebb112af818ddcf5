import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { DoubleTapGuard, GuardedRow } from "@/components/ui/DoubleTapGuard";
import { EmptyState } from "@/components/ui/EmptyState";
import { NameText } from "@/components/ui/NameText";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButton } from "@/components/workers/CallButton";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { useRecentCalls, type RecentCallState } from "@/features/orders/useRecentCalls";
import { formatDateTime } from "@/i18n/formatters";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import { recentCallsCleared } from "@/store/recentCallsSlice";
import { GAP } from "@/theme/metrics";
import { OrderStatusPill } from "./OrderStatusPill";

export function RecentCallsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const calls = useRecentCalls();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearCalls(): void {
    dispatch(recentCallsCleared());
    setIsConfirmingClear(false);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("orders.recentCalls.title")}
          subtitle={t("orders.recentCalls.subtitle")}
        />
      }
    >
      <DoubleTapGuard>
        {calls.map((state) => (
          <GuardedRow key={state.call.id}>
            <RecentCallCard {...state} />
          </GuardedRow>
        ))}
      </DoubleTapGuard>
      {calls.length > 0 ? (
        <Button
          label={t("orders.recentCalls.clear")}
          variant="plain"
          size="small"
          onPress={() => setIsConfirmingClear(true)}
        />
      ) : (
        <EmptyState
          icon={PhoneOutgoing}
          title={t("orders.recentCalls.emptyTitle")}
          message={t("orders.recentCalls.emptyMessage")}
        >
          <FindWorkerButton />
        </EmptyState>
      )}
      <ConfirmSheet
        isOpen={isConfirmingClear}
        onClose={() => setIsConfirmingClear(false)}
        title={t("orders.recentCalls.clearTitle")}
        description={t("orders.recentCalls.clearDescription")}
        confirmLabel={t("orders.recentCalls.clear")}
        onConfirm={clearCalls}
      />
    </Screen>
  );
}

function RecentCallCard({ call, order, isTakingOrders }: RecentCallState): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const callWorker = useWorkerCall();

  return (
    <Card>
      <XStack alignItems="center" gap={8}>
        <Touchable
          style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: GAP }}
          onPress={() =>
            navigation.navigate("WorkerProfile", { workerId: call.id, trade: call.trade })
          }
        >
          <Avatar name={call.display_name} photoUrl={call.photo_url} size={44} />
          <YStack flex={1} gap={2}>
            <NameText>{call.display_name}</NameText>
            <Text variant="caption">
              {t("orders.recentCalls.calledAt", { time: formatDateTime(t, call.calledAt) })}
            </Text>
          </YStack>
        </Touchable>
        {call.phone && (
          <CallButton
            name={call.display_name}
            onPress={() => callWorker({ ...call, is_taking_orders: isTakingOrders })}
          />
        )}
      </XStack>
      {order && <OrderStatusPill order={order} />}
      {!isTakingOrders && <Text variant="caption">{t("orders.knownWorkers.paused")}</Text>}
      {!order && isTakingOrders && (
        <Button
          label={t("orders.record")}
          variant="soft"
          size="small"
          onPress={() => dispatch(orderPromptOpened({ worker: call, reason: "record" }))}
        />
      )}
    </Card>
  );
}
