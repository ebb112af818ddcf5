import type { TFunction } from "i18next";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { isOrderOpen } from "./orderRules";

interface TimelineStep {
  status: "done" | "pending" | "ended";
  label: string;
  detail?: string;
  time?: string;
}

/** Orders that were cancelled before reasons were stored have neither a party nor a reason. */
function describeCancellation(
  t: TFunction,
  { cancelled_by: party, cancellation_reason: reason }: Order,
  role: ParticipantRole,
): Pick<TimelineStep, "label" | "detail"> {
  if (!party) return { label: t("orders.timeline.cancelled") };
  if (reason === "suspension" || reason === "deletion")
    return {
      label: t("orders.timeline.cancelled"),
      detail: t(`orders.reasons.${reason}.${party}`),
    };
  return {
    label: t(
      party === role ? "orders.timeline.endedBySelf" : `orders.timeline.${role}.endedByOther`,
    ),
    detail: reason ? t(`orders.reasons.${reason}`) : undefined,
  };
}

/** What has happened to the order and what can still follow, in the words of `role`. */
export function buildTimeline(t: TFunction, order: Order, role: ParticipantRole): TimelineStep[] {
  const { state, updated_at } = order;
  const pastSteps = [
    ["recorded", order.created_at],
    ["accepted", order.accepted_at],
    ["completionRequested", order.completion_requested_at],
    ["completed", order.completed_at],
    ["reviewed", state === "reviewed" ? updated_at : null],
  ] as const;
  const futureSteps = [
    ["willAccept", state === "requested"],
    ["willComplete", isOrderOpen(order)],
    ["willReview", isOrderOpen(order) || order.review_deadline !== null],
  ] as const;

  const steps: TimelineStep[] = [];
  for (const [name, time] of pastSteps)
    if (time) steps.push({ status: "done", label: t(`orders.timeline.${role}.${name}`), time });
  for (const [name, isPossible] of futureSteps)
    if (isPossible) steps.push({ status: "pending", label: t(`orders.timeline.${role}.${name}`) });
  if (state === "declined")
    steps.push({ status: "ended", label: t(`orders.timeline.${role}.declined`), time: updated_at });
  if (state === "cancelled")
    steps.push({ status: "ended", ...describeCancellation(t, order, role), time: updated_at });
  return steps;
}
