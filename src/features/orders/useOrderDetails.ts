import { shallowEqual } from "react-redux";
import { useGetOrderQuery, type Order, type OrderDetails } from "@/api/generated/endpoints";
import { pagedApi } from "@/api/generated/pagedEndpoints";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/rootReducer";

interface OrderDetailsState extends LoadState {
  order: OrderDetails | undefined;
  /** The order comes from a list, so its review and the worker's contact are still unknown. */
  isPartial: boolean;
  updatedAt: number | undefined;
}

/** The row from the most recently fetched list that has one. */
function selectListedOrder(state: RootState, id: string): { order?: Order; updatedAt: number } {
  let newest: ReturnType<typeof selectListedOrder> = { updatedAt: 0 };
  for (const query of pagedApi.util.selectCachedArgsForQuery(state, "listOrdersPages")) {
    const list = pagedApi.endpoints.listOrdersPages.select(query)(state);
    const order = list.data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    const updatedAt = list.fulfilledTimeStamp ?? 0;
    if (order && updatedAt > newest.updatedAt) newest = { order, updatedAt };
  }
  return newest;
}

/** An order opens at once from its list row, also offline, until a copy as recent has loaded. */
export function useOrderDetails(id: string): OrderDetailsState {
  const query = useGetOrderQuery({ id });
  const listed = useAppSelector((state) => selectListedOrder(state, id), shallowEqual);
  const details = query.currentData;
  const loadState = getLoadState(query);

  if (listed.order && (!details || listed.order.updated_at > details.updated_at)) {
    const order = {
      ...listed.order,
      review: null,
      worker_contact: details?.worker_contact ?? null,
    };
    return { ...loadState, order, isPartial: true, updatedAt: listed.updatedAt };
  }
  return { ...loadState, order: details, isPartial: false, updatedAt: query.fulfilledTimeStamp };
}
