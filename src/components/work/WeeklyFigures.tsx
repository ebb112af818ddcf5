import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import type { WorkerStatistics } from "@/features/work/useWorkerStatistics";
import { formatInteger } from "@/i18n/formatters";

const FIGURES = ["view_count", "call_count", "order_count"] as const;
const CHART_HEIGHT = 30;
const MIN_BAR_HEIGHT = 3;
const COLUMN_GAP = 16;

export function WeeklyFigures({ days, hasFailed, reloadData }: WorkerStatistics): ReactElement {
  const { t } = useTranslation();

  if (days)
    return (
      <XStack gap={COLUMN_GAP}>
        {FIGURES.map((name) => (
          <Figure key={name} name={name} counts={days.map((day) => day[name])} />
        ))}
      </XStack>
    );
  if (hasFailed)
    return (
      <Banner
        tone="neutral"
        message={t("work.figures.failed")}
        action={{ label: t("common.retry"), onPress: reloadData }}
      />
    );
  return (
    <Skeleton>
      <XStack gap={COLUMN_GAP}>
        {FIGURES.map((name) => (
          <SkeletonBlock key={name} flex={1} height={80} />
        ))}
      </XStack>
    </Skeleton>
  );
}

function Figure({
  name,
  counts,
}: {
  name: (typeof FIGURES)[number];
  counts: number[];
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const total = counts.reduce((sum, count) => sum + count, 0);
  const maxCount = Math.max(1, ...counts);
  const unit = t(`work.figures.${name}`, { count: total });

  return (
    <YStack
      accessible
      role="img"
      aria-label={`${total} ${unit}`}
      flexGrow={1}
      flexBasis={isNarrow ? "auto" : 0}
      flexShrink={1}
    >
      <Text variant="title">{formatInteger(t, total)}</Text>
      <Text
        variant="caption"
        fontSize={isNarrow ? 12 : 13}
        flexGrow={1}
        maxFontSizeMultiplier={1.1}
      >
        {unit}
      </Text>
      <XStack height={CHART_HEIGHT} marginTop={4} alignItems="flex-end" gap={3}>
        {counts.map((count, dayIndex) => (
          <YStack
            key={dayIndex}
            flex={1}
            height={MIN_BAR_HEIGHT + ((CHART_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount}
            borderRadius={3}
            backgroundColor={count > 0 ? "$accent" : "$border"}
          />
        ))}
      </XStack>
    </YStack>
  );
}
