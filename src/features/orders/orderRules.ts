import { millisecondsInDay } from "date-fns/constants";
import type { Order, OrderParticipant, ParticipantRole } from "@/api/generated/endpoints";

export function isOrderOpen({ state }: Pick<Order, "state">): boolean {
  return state === "requested" || state === "accepted";
}

/** Whether the order awaits an action of `role`. */
export function hasNextStep(order: Order, role: ParticipantRole): boolean {
  return role === "worker" ? isOrderOpen(order) : order.review_deadline !== null;
}

/** Null when that party has deleted their account. */
export function getOtherParty(order: Order, role: ParticipantRole): OrderParticipant | null {
  return role === "client" ? order.worker : order.client;
}

/** Rounded to the nearest day, so that a few seconds of clock error never show 31. */
export function countReviewDaysLeft(reviewDeadline: string, now: Date): number {
  return Math.max(1, Math.round((Date.parse(reviewDeadline) - now.getTime()) / millisecondsInDay));
}
