import {
  api,
  useGetOrderSummaryQuery,
  type OrderState,
  type OrderSummary,
  type ParticipantRole,
} from "@/api/generated/endpoints";
import { useUnseenChanges } from "./useUnseenChanges";

export function useOrderSummary(): OrderSummary | undefined {
  return api.endpoints.getOrderSummary.useQueryState().data;
}

/** The orders that await an action or have an unseen change, per tab. It subscribes to the summary. */
export function useOrderBadges(): { orders: number; work: number } {
  const { data } = useGetOrderSummaryQuery();
  const changes = useUnseenChanges();
  const countChanges = (role: ParticipantRole, stateInSummary: OrderState): number =>
    changes.filter((change) => change.role === role && change.state !== stateInSummary).length;

  if (!data) return { orders: 0, work: 0 };
  return {
    orders: data.reviewable_count + countChanges("client", "completed"),
    work:
      data.worker_requested_count + data.worker_overdue_count + countChanges("worker", "requested"),
  };
}
