import { XStack, YStack } from "@tamagui/stacks";
import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard, WorkerDetails } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatDecimal, formatDistance } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";

interface WorkerStatsProps {
  worker: WorkerCard;
  details: WorkerDetails | undefined;
}

export function WorkerStats({ worker, details }: WorkerStatsProps): ReactElement {
  const { t } = useTranslation();
  const isFromDevice = useAppSelector((state) => state.search.centre?.mode === "gps");

  function formatJobs(): string {
    if (!details) return "–";
    const { completed_job_count: completed, accepted_job_count: accepted } = details;
    return accepted === 0 ? "0" : t("workers.jobRatio", { completed, accepted });
  }

  return (
    <XStack gap={4} marginTop={4}>
      {worker.rating_avg === null ? (
        <Stat value={t("workers.new")} label={t("workers.noReviews")} />
      ) : (
        <Stat
          value={formatDecimal(t, worker.rating_avg)}
          label={
            details
              ? t("profile.reviewerCount", { count: details.reviewer_count })
              : t("workers.reviewCount", { count: worker.rating_count })
          }
          icon={<Icon icon={Star} size={18} color="star" isFilled />}
        />
      )}
      <Stat value={formatJobs()} label={t("workers.jobsCompleted")} />
      {worker.distance_km !== null && (
        <Stat
          value={formatDistance(t, worker.distance_km)}
          label={t(isFromDevice ? "workers.fromYou" : "workers.distance")}
        />
      )}
    </XStack>
  );
}

interface StatProps {
  value: string;
  label: string;
  icon?: ReactNode;
}

function Stat({ value, label, icon }: StatProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <YStack accessible flex={1} alignItems="center">
      <XStack maxWidth="100%" alignItems="center" gap={4}>
        {icon}
        <Text
          variant="title"
          fontSize={isNarrow ? 17 : 22}
          letterSpacing={0.2}
          flexShrink={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </XStack>
      <Text variant="caption" fontSize={isNarrow ? 12 : 13} textAlign="center">
        {label}
      </Text>
    </YStack>
  );
}
