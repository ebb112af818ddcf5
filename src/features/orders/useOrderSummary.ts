import { api, useGetOrderSummaryQuery, type OrderSummary } from "../../api/generated/endpoints";

export function useOrderSummary(): OrderSummary | undefined {
  return api.endpoints.getOrderSummary.useQueryState().data;
}

/** What needs the user, per tab. It also keeps the summary up to date. */
export function useOrderBadges(): { orders: number; work: number } {
  const { data } = useGetOrderSummaryQuery();
  return {
    orders: data?.reviewable_count ?? 0,
    work: data ? data.worker_requested_count + data.worker_overdue_count : 0,
  };
}
