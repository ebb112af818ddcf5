import { useState } from "react";
import type { ModeratedReview } from "@/api/generated/endpoints";

export interface ReviewSelection {
  /** A review leaves the selection when it is removed, by this moderator or another. */
  selectedIds: string[];
  toggleReview(id: string): void;
}

export function useReviewSelection(reviews: ModeratedReview[]): ReviewSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isVisible = (id: string) =>
    reviews.some((review) => review.id === id && !review.is_removed);
  if (!selectedIds.every(isVisible)) setSelectedIds(selectedIds.filter(isVisible));

  return {
    selectedIds,
    toggleReview: (id) =>
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
  };
}
