import { XStack } from "@tamagui/stacks";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StarCount, WorkerCard } from "@/api/generated/endpoints";
import { RatingSummary } from "@/components/reviews/RatingSummary";
import { Chip } from "@/components/ui/Chip";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { Heading } from "@/components/ui/Text";
import type { ReviewFilter } from "@/features/reviews/useReviewFilter";

interface WorkerReviewsHeaderProps {
  worker: WorkerCard;
  distribution: StarCount[] | undefined;
  filter: ReviewFilter;
}

export function WorkerReviewsHeader({
  worker: { rating_avg: average, rating_count: count },
  distribution,
  filter: { lowCount, isLowOnly, setIsLowOnly },
}: WorkerReviewsHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section>
      <XStack alignItems="center" justifyContent="space-between" gap={8} flexWrap="wrap">
        <Heading>{t("reviews.title")}</Heading>
        {count > 0 && <Pill label={t("reviews.verified")} tone="success" icon={BadgeCheck} />}
      </XStack>
      {distribution && <RatingSummary rating={{ average, count, distribution }} />}
      {lowCount > 0 && (
        <XStack role="radiogroup" aria-label={t("reviews.title")} columnGap={8} flexWrap="wrap">
          <Chip
            role="radio"
            label={t("profile.reviews.newest")}
            isSelected={!isLowOnly}
            onPress={() => setIsLowOnly(false)}
          />
          <Chip
            role="radio"
            label={t("profile.reviews.lowOnly", { total: lowCount })}
            isSelected={isLowOnly}
            onPress={() => setIsLowOnly(true)}
          />
        </XStack>
      )}
    </Section>
  );
}
