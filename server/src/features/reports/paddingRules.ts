import { DAY_MS } from "../../domain/time.ts";
import type { AutomaticRule } from "./schemas.ts";

export interface RecentReview {
  client_id: string;
  client_created_at: Date;
  created_at: Date;
}

interface PaddingRule {
  rule: AutomaticRule;
  windowMs: number;
  threshold: number;
  isCounted(review: RecentReview, newReview: RecentReview): boolean;
}

const PADDING_RULES: PaddingRule[] = [
  {
    rule: "repeat_client",
    windowMs: 7 * DAY_MS,
    threshold: 3,
    isCounted: (review, newReview) => review.client_id === newReview.client_id,
  },
  {
    rule: "new_accounts",
    windowMs: DAY_MS,
    threshold: 5,
    isCounted: (review) =>
      review.created_at.getTime() - review.client_created_at.getTime() < DAY_MS,
  },
];

export const LONGEST_WINDOW_MS = Math.max(...PADDING_RULES.map(({ windowMs }) => windowMs));

/** The rules that `newReview` breaks. `reviews` are the worker's recent ones, and include it. */
export function detectRatingPadding(
  reviews: RecentReview[],
  newReview: RecentReview,
): { rule: AutomaticRule; reviewCount: number }[] {
  return PADDING_RULES.flatMap(({ rule, windowMs, threshold, isCounted }) => {
    const windowStart = newReview.created_at.getTime() - windowMs;
    const reviewCount = reviews.filter(
      (review) => review.created_at.getTime() > windowStart && isCounted(review, newReview),
    ).length;
    return isCounted(newReview, newReview) && reviewCount >= threshold ? { rule, reviewCount } : [];
  });
}
