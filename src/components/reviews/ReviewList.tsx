import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Review } from "@/api/generated/endpoints";
import { useListWorkerReviewsPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { CardListSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { getItemId, usePagedList } from "@/hooks/usePagedList";
import { TILE_GRADIENTS } from "@/theme/colors";
import { ReviewCard } from "./ReviewCard";

function renderReview(review: Review): ReactElement {
  return <ReviewCard review={review} />;
}

/** A worker's reviews, newest first, under `header`. */
export function ReviewList({
  workerId,
  header,
}: {
  workerId: string;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useListWorkerReviewsPagesInfiniteQuery({ id: workerId }), getItemId);

  return (
    <PagedList
      list={list}
      renderItem={renderReview}
      header={header}
      isSection
      emptyState={
        <EmptyState
          icon={Star}
          gradient={TILE_GRADIENTS.amber}
          title={t("reviews.empty.title")}
          message={t("reviews.empty.message")}
          isCompact
        />
      }
      skeleton={
        <CardListSkeleton count={2} leadingShape="circle">
          <SkeletonBlock height={160} />
        </CardListSkeleton>
      }
    />
  );
}
