import { useRecyclingState } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModerationAction, ModerationQueueItem } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Pill } from "@/components/ui/Pill";
import { buildQueueRequest } from "@/features/moderation/decisionRequests";
import type { StartDecision } from "@/features/moderation/useDecisionActions";
import { ReportSummary } from "./ReportSummary";
import { TargetCard } from "./TargetCard";

/** Only these get a tint, so that a destructive action is never the most prominent one. */
const HARMLESS_ACTIONS: ModerationAction[] = ["dismiss", "approve_profile"];

interface QueueCardProps {
  item: ModerationQueueItem;
  onDecide: StartDecision;
}

export function QueueCard({ item, onDecide }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  // The list can recycle the row for another item while the request is pending.
  const [pendingAction, setPendingAction] = useRecyclingState<ModerationAction | null>(null, [
    item.target_id,
  ]);

  async function selectAction(action: ModerationAction, photoUrl?: string): Promise<void> {
    setPendingAction(action);
    await onDecide(buildQueueRequest(item, action, photoUrl));
    setPendingAction(null);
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
      onRemovePhoto={
        item.actions.includes("remove_photo")
          ? (photoUrl) => selectAction("remove_photo", photoUrl)
          : undefined
      }
    >
      <ReportSummary
        reports={item.reports}
        reasonCounts={item.report_count > item.reports.length ? item.reason_counts : undefined}
      />
      {item.actions.length === 0 ? (
        <Banner tone="neutral" message={t("errors.own_content")} />
      ) : (
        <ButtonRow>
          {item.actions
            .filter((action) => action !== "remove_photo")
            .map((action) => (
              <Button
                key={action}
                label={t(`moderation.actions.${action}`)}
                variant={HARMLESS_ACTIONS.includes(action) ? "soft" : "outline"}
                size="small"
                isFlexible
                isLoading={pendingAction === action}
                isDisabled={pendingAction !== null && pendingAction !== action}
                onPress={() => selectAction(action)}
              />
            ))}
        </ButtonRow>
      )}
    </TargetCard>
  );
}
