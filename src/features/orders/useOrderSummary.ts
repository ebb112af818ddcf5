import { api, useGetOrderSummaryQuery, type OrderSummary } from "@/api/generated/endpoints";

export function useOrderSummary(): OrderSummary | undefined {
  return api.endpoints.getOrderSummary.useQueryState().data;
}

/** The number of orders awaiting an action, per tab. It subscribes to the summary query. */
export function useOrderBadges(): { orders: number; work: number } {
  const { data } = useGetOrderSummaryQuery();
  return {
    orders: data?.reviewable_count ?? 0,
    work: data ? data.worker_requested_count + data.worker_overdue_count : 0,
  };
}
