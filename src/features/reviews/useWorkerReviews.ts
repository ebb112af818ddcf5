import type { Review } from "@/api/generated/endpoints";
import { useListWorkerReviewsPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { getItemId, usePagedList, type PagedListState } from "@/hooks/usePagedList";

export type ReviewWithPhoto = Review & { photo_url: string };

export function hasPhoto(review: Review): review is ReviewWithPhoto {
  return review.photo_url !== null;
}

export function useWorkerReviews(workerId: string, maxStars?: number): PagedListState<Review> {
  return usePagedList(
    useListWorkerReviewsPagesInfiniteQuery({ id: workerId, maxStars }),
    getItemId,
  );
}

/** For a screen opened from the list: it continues from the cached pages without a refetch. */
export function useCachedWorkerReviews(
  workerId: string,
  maxStars?: number,
): PagedListState<Review> {
  const query = useListWorkerReviewsPagesInfiniteQuery(
    { id: workerId, maxStars },
    { refetchOnMountOrArgChange: false },
  );
  return usePagedList(query, getItemId);
}
