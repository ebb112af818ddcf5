import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  api,
  useMarkNoticesSeenMutation,
  type NoticeKind,
  type Order,
  type OrderState,
  type ParticipantRole,
} from "@/api/generated/endpoints";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useAppSelector } from "@/store/hooks";
import { isOrderOpen } from "./orderRules";

/** An order has at most one unseen notice, which is about its current state. */
const STATES_BY_KIND: Partial<Record<NoticeKind, OrderState>> = {
  order_requested: "requested",
  order_accepted: "accepted",
  completion_requested: "accepted",
  order_declined: "declined",
  order_completed: "completed",
  order_cancelled: "cancelled",
  order_reviewed: "reviewed",
  review_replied: "reviewed",
};

const selectNoticesQuery = api.endpoints.listNotices.select();

interface UnseenChange {
  noticeId: string;
  orderId: string;
  role: ParticipantRole;
  state: OrderState;
}

export function useUnseenChanges(): UnseenChange[] {
  const notices = useAppSelector((state) => selectNoticesQuery(state).data?.items) ?? [];
  return notices.flatMap(({ id, kind, order }) => {
    const state = STATES_BY_KIND[kind];
    return order && state
      ? [{ noticeId: id, orderId: order.id, role: order.participant_role, state }]
      : [];
  });
}

/** The unseen changes that moved an order to History, where the user would not look for them. */
export function useUnseenHistoryCount(role: ParticipantRole): number {
  return useUnseenChanges().filter(
    (change) => change.role === role && !isOrderOpen(change) && change.state !== "completed",
  ).length;
}

/**
 * Tells the server which changes `orders` show, which clears their badge and stops their SMS.
 * Returns the ids of those orders, and keeps them until the user leaves the screen.
 */
export function useSeenChanges(orders: readonly Order[]): readonly string[] {
  const [markNoticesSeen] = useMarkNoticesSeenMutation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [changedOrderIds, setChangedOrderIds] = useState<readonly string[]>([]);
  // A stored copy of an order may predate the change.
  const shownChanges = useUnseenChanges().filter(
    ({ orderId, state }) =>
      isFocused && orders.some((order) => order.id === orderId && order.state === state),
  );

  const newOrderIds = shownChanges
    .map((change) => change.orderId)
    .filter((orderId) => !changedOrderIds.includes(orderId));
  if (newOrderIds.length > 0) setChangedOrderIds([...changedOrderIds, ...newOrderIds]);
  if (!isFocused && changedOrderIds.length > 0) setChangedOrderIds([]);

  const noticeIds = shownChanges.map((change) => change.noticeId).join();
  useEffect(() => {
    if (isForeground && isOnline && noticeIds !== "")
      void markNoticesSeen({ noticeIds: { notice_ids: noticeIds.split(",") } });
  }, [isForeground, isOnline, markNoticesSeen, noticeIds]);

  return changedOrderIds;
}
