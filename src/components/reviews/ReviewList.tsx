import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import EyeOff from "lucide-react-native/icons/eye-off";
import Star from "lucide-react-native/icons/star";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Review } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { useWorkerReviews } from "@/features/reviews/useWorkerReviews";
import { TILE_GRADIENTS } from "@/theme/colors";
import { GAP } from "@/theme/metrics";
import { ReviewContent, ReviewListSkeleton } from "./ReviewContent";

interface ReviewListProps {
  workerId: string;
  header: ReactNode;
  maxStars?: number;
  /** How many reviews the rating counts within `maxStars`, including those of hidden authors. */
  reviewCount?: number;
  /** Reloads what the header shows, along with the reviews. */
  onReload?(): void;
}

/** A worker's reviews, newest first, under `header`. */
export function ReviewList({
  workerId,
  maxStars,
  reviewCount = 0,
  onReload,
  header,
}: ReviewListProps): ReactElement {
  const navigation = useNavigation();
  const list = useWorkerReviews(workerId, maxStars);
  const renderReview = useCallback(
    (review: Review) => (
      <YStack paddingBottom={GAP} borderBottomWidth={1} borderColor="$border">
        <ReviewContent
          review={review}
          onPhotoPress={(photoUrl) =>
            navigation.navigate("ReviewPhotos", { workerId, photoUrl, maxStars })
          }
        />
      </YStack>
    ),
    [maxStars, navigation, workerId],
  );

  function refreshList(): void {
    onReload?.();
    list.refreshList();
  }

  return (
    <PagedList
      header={header}
      list={{ ...list, refreshList }}
      renderItem={renderReview}
      isSection
      hasPhotos
      emptyState={reviewCount > 0 ? <HiddenReviewsNotice /> : <NoReviewsState />}
      skeleton={<ReviewListSkeleton />}
    />
  );
}

function HiddenReviewsNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="neutral"
      icon={EyeOff}
      message={t("profile.reviews.allHidden")}
      action={{
        label: t("profile.reviews.manageHidden"),
        onPress: () => navigation.navigate("Hidden"),
      }}
    />
  );
}

function NoReviewsState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Star}
      gradient={TILE_GRADIENTS.amber}
      title={t("reviews.empty.title")}
      message={t("reviews.empty.message")}
      isCompact
    />
  );
}
