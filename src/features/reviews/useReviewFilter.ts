import { useState } from "react";
import type { StarCount } from "@/api/generated/endpoints";

const MAX_LOW_STARS = 3;

export interface ReviewFilter {
  /** The reviews with 3 stars or fewer. Without any there is no filter. */
  lowCount: number;
  isLowOnly: boolean;
  maxStars: number | undefined;
  setIsLowOnly(isLowOnly: boolean): void;
}

export function useReviewFilter(distribution: StarCount[] = []): ReviewFilter {
  const [isLowSelected, setIsLowOnly] = useState(false);
  const lowCount = distribution
    .filter(({ stars }) => stars <= MAX_LOW_STARS)
    .reduce((sum, { count }) => sum + count, 0);
  const isLowOnly = isLowSelected && lowCount > 0;

  return { lowCount, isLowOnly, maxStars: isLowOnly ? MAX_LOW_STARS : undefined, setIsLowOnly };
}
