import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Rating } from "@/api/generated/endpoints";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { formatDecimal } from "@/i18n/formatters";

/** The mean rating beside the share of each number of stars. Nothing without reviews. */
export function RatingSummary({ rating }: { rating: Rating }): ReactElement | null {
  const { t } = useTranslation();
  const { average, count, distribution } = rating;
  if (average === null) return null;

  return (
    <XStack alignItems="center" gap={18}>
      <YStack alignItems="center" gap={3}>
        <Text variant="display" fontSize={40} lineHeight={44}>
          {formatDecimal(t, average)}
        </Text>
        <Stars value={Math.round(average)} size={13} />
        <Text variant="caption">{t("workers.reviewCount", { count })}</Text>
      </YStack>
      <YStack flex={1}>
        {distribution.map((row) => (
          <XStack
            key={row.stars}
            accessible
            role="img"
            aria-label={`${t("workers.ratingLabel", { value: row.stars })}: ${t("workers.reviewCount", { count: row.count })}`}
            alignItems="center"
            gap={8}
          >
            <Text variant="caption" minWidth={10}>
              {row.stars}
            </Text>
            <YStack flex={1} height={6} borderRadius={3} backgroundColor="$border">
              <YStack
                width={`${(100 * row.count) / count}%`}
                height={6}
                borderRadius={3}
                backgroundColor="$star"
              />
            </YStack>
          </XStack>
        ))}
      </YStack>
    </XStack>
  );
}
