import { millisecondsInDay } from "date-fns/constants";
import type { Order } from "@/api/generated/endpoints";

export const PROGRESS_STATES = ["requested", "accepted", "completed", "reviewed"] as const;

export function isOrderOpen({ state }: Order): boolean {
  return state === "requested" || state === "accepted";
}

/** Rounded to the nearest day, so that a few seconds of clock error never show 31. */
export function countReviewDaysLeft(reviewDeadline: string, now: Date): number {
  return Math.max(1, Math.round((Date.parse(reviewDeadline) - now.getTime()) / millisecondsInDay));
}
