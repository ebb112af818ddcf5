import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModeratedUser, WorkerProfileStatus } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { NameText } from "@/components/ui/NameText";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { Tone } from "@/theme/colors";
import { GAP } from "@/theme/metrics";
import { AutomaticReasons } from "./ReportSummary";

type Status = WorkerProfileStatus | "account_suspended";

const STATUS_TONES: Record<Status, Tone> = {
  active: "success",
  edit_required: "warning",
  pending_approval: "warning",
  suspended: "danger",
  account_suspended: "danger",
};

function listStatuses({ profile_status, is_account_suspended }: ModeratedUser): Status[] {
  const statuses: Status[] = is_account_suspended ? ["account_suspended"] : [];
  if (profile_status && profile_status !== "active") statuses.push(profile_status);
  return statuses.length > 0 ? statuses : ["active"];
}

function listFigures(user: ModeratedUser) {
  const reports = ["openReports", user.open_report_count] as const;
  return user.profile_status
    ? ([
        ["reviews", user.received_review_count],
        ["clients", user.reviewer_count],
        reports,
      ] as const)
    : ([
        ["reviews", user.given_review_count],
        ["workers", user.reviewed_worker_count],
        reports,
      ] as const);
}

/** The top of the account screen: who it is, their standing, warnings and figures. */
export function UserSummary({ user }: { user: ModeratedUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useRelativeTime(user.created_at);
  const earlierReason = user.earlier_suspension_reason;
  const paddingReports = user.reports.filter(
    (report) => report.state === "open" && report.review_count !== null,
  );

  return (
    <>
      <XStack alignItems="center" gap={GAP} marginTop={4}>
        <Avatar name={user.display_name} photoUrl={user.photo_url} size={56} />
        <YStack flex={1} gap={4}>
          <NameText role="heading" aria-level={2}>
            {user.display_name ?? t("moderation.user.noName")}
          </NameText>
          <XStack alignItems="center" gap={6} flexWrap="wrap">
            {listStatuses(user).map((status) => (
              <Pill
                key={status}
                tone={STATUS_TONES[status]}
                label={t(`moderation.user.statuses.${status}`)}
              />
            ))}
            <Text variant="caption">{t("moderation.user.joined", { time })}</Text>
          </XStack>
        </YStack>
        {user.profile_status === "active" && (
          <IconButton
            icon={ChevronRight}
            label={t("moderation.links.profile")}
            variant="soft"
            onPress={() => navigation.navigate("WorkerProfile", { workerId: user.id })}
          />
        )}
      </XStack>
      {earlierReason && (
        <Banner
          tone="warning"
          icon={History}
          message={t("moderation.user.earlierSuspension", {
            reason: t(`standing.reasons.${earlierReason}`),
          })}
        />
      )}
      <AutomaticReasons reports={paddingReports} />
      <Section flexDirection="row" gap={4} paddingVertical={12} borderBottomWidth={1}>
        {listFigures(user).map(([name, count]) => (
          <YStack key={name} accessible flexGrow={1} flexShrink={1} alignItems="center">
            <Text variant="title">{count}</Text>
            <Text variant="caption" textAlign="center">
              {t(`moderation.user.figures.${name}`, { count })}
            </Text>
          </YStack>
        ))}
      </Section>
    </>
  );
}
