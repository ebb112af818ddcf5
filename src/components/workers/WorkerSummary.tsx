import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { WorkerCard, WorkerDetails } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TRADE_STYLES } from "@/features/trades/trades";
import { formatDecimal, formatDistance } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import { TOUCH_TARGET } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";

interface WorkerIdentityProps {
  worker: WorkerCard;
  isSelf: boolean;
  onCall(): void;
}

export function WorkerIdentity({ worker, isSelf, onCall }: WorkerIdentityProps): ReactElement {
  const { t } = useTranslation();
  const phoneText = worker.phone && (
    <Text variant="bodyStrong" color="$accent">
      {formatPhone(worker.phone)}
    </Text>
  );

  const hasManyTrades = worker.trades.length > 2;
  const tradePills = (
    <XStack gap={6} flexWrap="wrap" maxWidth="100%">
      {isSelf && <Pill label={t("workers.you")} tone="neutral" />}
      {worker.trades.map((trade) => (
        <Pill key={trade} label={t(`trades.name.${trade}`)} icon={TRADE_STYLES[trade].icon} />
      ))}
    </XStack>
  );

  return (
    <>
      <XStack gap={14}>
        <Avatar name={worker.display_name} photoUrl={worker.photo_url} size={76} />
        <YStack flex={1} gap={6} alignItems="flex-start">
          <Heading level={1} variant="title" maxWidth="100%">
            {worker.display_name}
          </Heading>
          {!phoneText && <Text variant="caption">{t("workers.privateNumber")}</Text>}
          {phoneText && isSelf && phoneText}
          {phoneText && !isSelf && (
            <Touchable
              role="link"
              onPress={onCall}
              style={{ minHeight: TOUCH_TARGET, justifyContent: "center", marginVertical: -13 }}
            >
              {phoneText}
            </Touchable>
          )}
          {!hasManyTrades && tradePills}
        </YStack>
      </XStack>
      {hasManyTrades && tradePills}
    </>
  );
}

export function WorkerStats({
  worker,
  details,
}: {
  worker: WorkerCard;
  details: WorkerDetails | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isFromDevice = useAppSelector((state) => state.search.centre?.mode === "gps");

  function formatJobs(): string {
    if (!details) return "–";
    const { completed_job_count: completed, accepted_job_count: accepted } = details;
    return accepted === 0 ? "0" : t("workers.jobRatio", { completed, accepted });
  }

  return (
    <Card flexDirection="row" flexWrap="wrap" justifyContent="space-around" paddingHorizontal={10}>
      {worker.rating_avg === null ? (
        <Stat value={t("workers.new")} label={t("workers.noReviews")} />
      ) : (
        <Stat
          value={formatDecimal(t, worker.rating_avg)}
          label={t("workers.reviewCount", { count: worker.rating_count })}
          icon={<Icon icon={Star} size={17} color="star" isFilled />}
        />
      )}
      <Stat value={formatJobs()} label={t("workers.jobsCompleted")} />
      {worker.distance_km !== null && (
        <Stat
          value={formatDistance(t, worker.distance_km)}
          label={t(isFromDevice ? "workers.fromYou" : "workers.distance")}
        />
      )}
    </Card>
  );
}

function Stat({
  value,
  label,
  icon,
}: {
  value: string;
  label: string;
  icon?: ReactNode;
}): ReactElement {
  return (
    <YStack accessible alignItems="center" gap={2}>
      <XStack alignItems="center" gap={4}>
        {icon}
        <Text variant="title" fontSize={20}>
          {value}
        </Text>
      </XStack>
      <Text variant="caption" fontSize={12}>
        {label}
      </Text>
    </YStack>
  );
}
