import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { Rating } from "@/api/generated/endpoints";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { formatDecimal } from "@/i18n/formatters";

export function RatingSummary({
  rating: { average, count, distribution },
}: {
  rating: Rating;
}): ReactElement {
  const { t } = useTranslation();
  if (average === null) return <Text variant="caption">{t("work.noRating")}</Text>;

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
        {[...distribution]
          .sort((first, second) => second.stars - first.stars)
          .map((row) => (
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
              <YStack flex={1} height={6} borderRadius={3} backgroundColor="$input">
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
