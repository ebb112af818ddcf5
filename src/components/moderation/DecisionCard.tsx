import Undo2 from "lucide-react-native/icons/undo-2";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModerationDecision } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { formatUserName } from "@/features/account/formatUserName";
import { useUndoDecision } from "@/features/moderation/useDecisionActions";
import { formatDateTime } from "@/i18n/formatters";
import { TargetCard } from "./TargetCard";

export const DecisionCard = memo(function DecisionCard({
  decision,
}: {
  decision: ModerationDecision;
}): ReactElement {
  const { t } = useTranslation();
  const { undoDecision, pendingDecisionId } = useUndoDecision();
  const { id, action, moderator, undone_at: undoneAt } = decision;

  return (
    <TargetCard
      target={decision}
      time={decision.created_at}
      statusPill={
        <Pill
          tone={undoneAt || action === "dismiss" ? "neutral" : "danger"}
          label={t(`moderation.outcomes.${action}`)}
        />
      }
    >
      <Text variant="caption">
        {t("moderation.console.decidedBy", {
          name: formatUserName(t, moderator),
        })}
      </Text>
      {undoneAt && (
        <Text variant="captionStrong">
          {t("moderation.console.undoneAt", { time: formatDateTime(t, undoneAt) })}
        </Text>
      )}
      {decision.can_undo && (
        <Button
          label={t("moderation.console.undoDecision")}
          icon={Undo2}
          variant="outline"
          size="small"
          isLoading={pendingDecisionId === id}
          onPress={() => undoDecision(id)}
        />
      )}
    </TargetCard>
  );
});
