import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Phone from "lucide-react-native/icons/phone";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { formatDateTime } from "@/i18n/formatters";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import { recentCallsCleared, type RecentCall } from "@/store/recentCallsSlice";
import { GAP } from "@/theme/metrics";

export function RecentCallsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const calls = useAppSelector((state) => state.recentCalls);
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
      {calls.map((call) => (
        <RecentCallCard key={call.id} call={call} />
      ))}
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

function RecentCallCard({ call }: { call: RecentCall }): ReactElement {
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
            <Text variant="subtitle">{call.display_name}</Text>
            <Text variant="caption">
              {t("orders.recentCalls.calledAt", { time: formatDateTime(t, call.calledAt) })}
            </Text>
          </YStack>
        </Touchable>
        <IconButton
          icon={Phone}
          variant="soft"
          label={t("workers.callName", { name: call.display_name })}
          onPress={() => callWorker(call)}
        />
      </XStack>
      {call.hasOrder ? (
        <XStack>
          <Pill label={t("orders.prompt.recorded")} tone="success" icon={Check} />
        </XStack>
      ) : (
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
