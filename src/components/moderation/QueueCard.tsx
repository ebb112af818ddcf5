import { useRecyclingState } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { YStack } from "tamagui";
import type { ModerationAction, ModerationQueueItem } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useCreateDecision } from "@/features/moderation/useDecisionActions";
import { TargetCard } from "./TargetCard";

const COLLAPSED_COMMENT_COUNT = 2;

function ReportSummary({ item }: { item: ModerationQueueItem }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [item.target_id]);
  const comments = item.reports.filter((report) => report.text);
  const shownComments = isExpanded ? comments : comments.slice(0, COLLAPSED_COMMENT_COUNT);
  const reasons = item.reason_counts.map(({ reason, count }) => {
    const label = t(`moderation.reasons.${reason}`);
    return item.report_count > 1 ? `${label}\u00a0×${count}` : label;
  });

  return (
    <YStack gap={4} alignItems="flex-start">
      <Text variant="captionStrong">{reasons.join(", ")}</Text>
      {shownComments.map(({ id, text }) => (
        <Text key={id} variant="caption" maxWidth="100%">
          {t("moderation.console.quote", { text })}
        </Text>
      ))}
      {shownComments.length < comments.length && (
        <Button
          label={t("moderation.console.showAllComments", { total: comments.length })}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </YStack>
  );
}

export const QueueCard = memo(function QueueCard({
  item,
}: {
  item: ModerationQueueItem;
}): ReactElement {
  const { t } = useTranslation();
  const { createDecision, pendingAction } = useCreateDecision(item);
  // Closes if a refetch puts another target in this row, so that the wrong worker is never suspended.
  const [isConfirming, setIsConfirming] = useRecyclingState(false, [item.target_id]);

  function selectAction(action: ModerationAction): void {
    if (action === "suspend_profile") setIsConfirming(true);
    else void createDecision(action);
  }

  return (
    <TargetCard
      target={item}
      time={item.last_reported_at}
      statusPill={
        item.is_priority && (
          <Pill
            icon={Flag}
            tone="danger"
            label={t("moderation.console.priority", { count: item.report_count })}
          />
        )
      }
    >
      <ReportSummary item={item} />
      {item.actions.length === 0 ? (
        <Banner tone="neutral" message={t("errors.own_content")} />
      ) : (
        <ButtonRow>
          {item.actions.map((action) => (
            <Button
              key={action}
              label={t(`moderation.actions.${action}`)}
              variant={action === "dismiss" ? "outline" : "danger"}
              size="small"
              isFlexible
              isLoading={pendingAction === action}
              isDisabled={pendingAction !== null && pendingAction !== action}
              onPress={() => selectAction(action)}
            />
          ))}
        </ButtonRow>
      )}
      {item.preview?.type === "worker" && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t("moderation.console.suspend.title", { name: item.preview.display_name })}
          description={t("moderation.console.suspend.description")}
          confirmLabel={t("moderation.console.suspend.confirm")}
          onConfirm={() => {
            if (!isConfirming) return;
            setIsConfirming(false);
            void createDecision("suspend_profile");
          }}
        />
      )}
    </TargetCard>
  );
});
