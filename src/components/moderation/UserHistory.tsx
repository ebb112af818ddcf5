import { XStack, YStack } from "@tamagui/stacks";
import Gavel from "lucide-react-native/icons/gavel";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModeratedUser, Report } from "@/api/generated/endpoints";
import { DoubleTapGuard, GuardedRow } from "@/components/ui/DoubleTapGuard";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { Pill } from "@/components/ui/Pill";
import { Heading, Text } from "@/components/ui/Text";
import { formatAutomaticReason, formatReasonSummary } from "@/features/moderation/formatEvidence";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { DecisionCard } from "./DecisionCard";

function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const time = useRelativeTime(report.created_at);

  return (
    <YStack gap={4} paddingHorizontal={16} paddingVertical={12}>
      <XStack alignItems="center" gap={8} flexWrap="wrap">
        <Pill
          tone={report.state === "open" ? "warning" : "neutral"}
          label={t(`moderation.user.reportStates.${report.state}`)}
        />
        <Text variant="caption">{`${t(`moderation.targetTypes.${report.target_type}`)} · ${time}`}</Text>
      </XStack>
      <Text variant="captionStrong">
        {formatAutomaticReason(t, report) ?? formatReasonSummary(t, [report])}
      </Text>
      {report.text && (
        <Text variant="caption">{t("moderation.console.quote", { text: report.text })}</Text>
      )}
    </YStack>
  );
}

/** The reports about an account, and the decisions on it. */
export function UserHistory({
  user: { reports, decisions },
}: {
  user: ModeratedUser;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reports.length > 0 && (
        <>
          <Heading marginTop={8} marginBottom={-8}>
            {t("moderation.console.title")}
          </Heading>
          <ListGroup isPlain>
            {reports.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </ListGroup>
        </>
      )}
      {decisions.length > 0 ? (
        <DoubleTapGuard>
          <Heading marginTop={8}>{t("moderation.user.decisions")}</Heading>
          {decisions.map((decision) => (
            <GuardedRow key={decision.id}>
              <DecisionCard decision={decision} />
            </GuardedRow>
          ))}
        </DoubleTapGuard>
      ) : (
        <XStack alignItems="center" gap={10} paddingVertical={8}>
          <Icon icon={Gavel} color="textSecondary" />
          <Text color="$textSecondary" flex={1}>
            {t("moderation.user.noDecisions")}
          </Text>
        </XStack>
      )}
    </>
  );
}
