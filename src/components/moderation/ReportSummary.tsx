import { useRecyclingState } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReasonCount, Report } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { formatAutomaticReason, formatReasonSummary } from "@/features/moderation/formatEvidence";

const COLLAPSED_COMMENT_COUNT = 2;

/** Why the server filed each automatic report among `reports`. */
export function AutomaticReasons({ reports }: { reports: Report[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reports.map((report) => {
        const message = formatAutomaticReason(t, report);
        return (
          message && (
            <Banner key={report.id} tone="warning" icon={TriangleAlert} message={message} />
          )
        );
      })}
    </>
  );
}

interface ReportSummaryProps {
  reports: Report[];
  /** Counts over more reports than are listed. */
  reasonCounts?: ReasonCount[];
}

export function ReportSummary({ reports, reasonCounts }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [reports[0]?.target_id]);
  const userReports = reports.filter((report) => report.automatic_rule === null);
  const comments = userReports.filter((report) => report.text);
  const shownComments = isExpanded ? comments : comments.slice(0, COLLAPSED_COMMENT_COUNT);

  return (
    <>
      <AutomaticReasons reports={reports} />
      {userReports.length > 0 && (
        <YStack gap={4} alignItems="flex-start">
          <Text variant="captionStrong">{formatReasonSummary(t, userReports, reasonCounts)}</Text>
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
      )}
    </>
  );
}
