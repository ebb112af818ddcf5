import { YStack } from "@tamagui/stacks";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModerationDecision } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/ListGroup";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { formatUserName } from "@/features/account/formatUserName";
import { isSanction } from "@/features/moderation/decisionRequests";
import { useUndoDecision } from "@/features/moderation/useDecisionActions";
import { formatDateTime } from "@/i18n/formatters";
import { ReportSummary } from "./ReportSummary";
import { TargetCard } from "./TargetCard";

export function DecisionCard({ decision }: { decision: ModerationDecision }): ReactElement {
  const { t } = useTranslation();
  const undoDecision = useUndoDecision();
  const [pendingId, setPendingId] = useState<string | null>(null);
  const { id, action, comment, moderator, undone_at: undoneAt } = decision;
  const isAdverse = isSanction(action) || action === "hide_shop";
  const outcome = t(`moderation.outcomes.${action}`);

  async function submitUndo(): Promise<void> {
    setPendingId(id);
    await undoDecision(id);
    setPendingId(null);
  }

  return (
    <TargetCard
      target={decision}
      time={decision.created_at}
      statusPill={
        <Pill
          tone={isAdverse && !undoneAt ? "danger" : "neutral"}
          label={action === "remove_reviews" ? `${outcome} · ${decision.review_count}` : outcome}
        />
      }
    >
      <ReportSummary reports={decision.reports} />
      <Divider />
      <YStack gap={2}>
        {isSanction(action) && (
          <Text variant="captionStrong">
            {t("standing.reason", { reason: t(`standing.reasons.${decision.reason}`) })}
          </Text>
        )}
        {comment && (
          <Text variant="caption">{t("moderation.console.quote", { text: comment })}</Text>
        )}
        <Text variant="caption">
          {t("moderation.console.decidedBy", { name: formatUserName(t, moderator) })}
        </Text>
        {undoneAt && (
          <Text variant="captionStrong">
            {t("moderation.console.undoneAt", { time: formatDateTime(t, undoneAt) })}
          </Text>
        )}
      </YStack>
      {decision.can_undo && (
        <Button
          label={t("moderation.console.undoDecision")}
          icon={Undo2}
          variant="outline"
          size="small"
          isLoading={pendingId === id}
          onPress={submitUndo}
        />
      )}
    </TargetCard>
  );
}
