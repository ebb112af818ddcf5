import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useListKnownWorkersQuery, type Contact } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { NameText } from "@/components/ui/NameText";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButton } from "@/components/workers/CallButton";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { GAP, GUTTER } from "@/theme/metrics";
import { PartyAvatar } from "./PartyAvatar";

/** Narrow enough for the next card to show at 320 wide. */
const CARD_WIDTH = 264;

/** The workers whom the user has hired or saved. It renders nothing without any. */
export function KnownWorkers(): ReactElement | null {
  const { t } = useTranslation();
  const workers = useListKnownWorkersQuery().data?.items ?? [];
  if (workers.length === 0) return null;

  return (
    <>
      <Heading marginTop={8}>{t("orders.knownWorkers.title")}</Heading>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {workers.map((worker) => (
          <KnownWorkerCard key={worker.id} worker={worker} isOnlyCard={workers.length === 1} />
        ))}
      </ScrollView>
    </>
  );
}

function KnownWorkerCard({
  worker,
  isOnlyCard,
}: {
  worker: Contact;
  isOnlyCard: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callWorker = useWorkerCall();
  const trade = worker.latest_order?.trade ?? worker.trades[0]!;

  return (
    <Card
      width={CARD_WIDTH}
      flexGrow={isOnlyCard ? 1 : 0}
      flexDirection="row"
      alignItems="center"
      gap={6}
      paddingHorizontal={12}
      paddingVertical={12}
    >
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate("WorkerProfile", { workerId: worker.id, trade })}
      >
        <PartyAvatar party={worker} trade={trade} />
        <YStack flex={1}>
          <NameText variant="bodyStrong" numberOfLines={2}>
            {worker.display_name}
          </NameText>
          <Text variant="caption" numberOfLines={2}>
            {t(worker.is_taking_orders ? `trades.name.${trade}` : "orders.knownWorkers.paused")}
          </Text>
        </YStack>
      </Touchable>
      {worker.phone && (
        <CallButton name={worker.display_name} onPress={() => callWorker({ ...worker, trade })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -GUTTER },
  listContent: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP },
});
