import type { Order } from "../../api/generated/endpoints";

const DAY_MS = 24 * 60 * 60 * 1000;

export const PROGRESS_STATES = ["requested", "accepted", "completed", "reviewed"] as const;

export function isOrderOpen({ state }: Order): boolean {
  return state === "requested" || state === "accepted";
}

/** Whole days, rounded to the nearest, so that a small clock error never shows 31. */
export function countReviewDaysLeft(reviewDeadline: string, now = Date.now()): number {
  return Math.max(1, Math.round((Date.parse(reviewDeadline) - now) / DAY_MS));
}
