import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { WorkerCard, WorkerDetails } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatTradeNames } from "@/features/trades/trades";
import { formatDecimal, formatDistance } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";

interface WorkerIdentityProps {
  worker: WorkerCard;
  isSelf: boolean;
  onCall(): void;
}

export function WorkerIdentity({ worker, isSelf, onCall }: WorkerIdentityProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const phoneText = worker.phone && (
    <Text variant="bodyStrong" color="$accent">
      {formatPhone(worker.phone)}
    </Text>
  );

  return (
    <YStack gap={4} marginTop={-8}>
      <XStack alignItems="center" columnGap={8} flexWrap="wrap">
        <Heading
          level={1}
          variant={isNarrow ? "title" : "largeTitle"}
          maxFontSizeMultiplier={1.2}
          maxWidth="100%"
        >
          {worker.display_name}
        </Heading>
        {isSelf && <Pill label={t("workers.you")} tone="neutral" />}
      </XStack>
      <XStack alignItems="center" columnGap={GAP} rowGap={4} flexWrap="wrap">
        <Text color="$textSecondary" maxWidth="100%">
          {formatTradeNames(t, worker.trades)}
        </Text>
        {phoneText && isSelf && phoneText}
        {phoneText && !isSelf && (
          <Touchable
            role="link"
            onPress={onCall}
            style={{ minHeight: TOUCH_TARGET, justifyContent: "center", marginVertical: -GAP }}
          >
            {phoneText}
          </Touchable>
        )}
      </XStack>
      {!phoneText && <Text variant="caption">{t("workers.privateNumber")}</Text>}
    </YStack>
  );
}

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
    <XStack gap={8} flexWrap="wrap" justifyContent="space-around" marginTop={4}>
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
    <YStack accessible alignItems="center">
      <XStack alignItems="center" gap={4}>
        {icon}
        <Text variant="title" fontSize={isNarrow ? 19 : 22}>
          {value}
        </Text>
      </XStack>
      <Text variant="caption" fontSize={isNarrow ? 12 : 13}>
        {label}
      </Text>
    </YStack>
  );
}
