import { isAnyOf, type Middleware } from "@reduxjs/toolkit";
import { api, type NoticeKind, type Order } from "@/api/generated/endpoints";
import { pagedApi } from "@/api/generated/pagedEndpoints";
import type { AppDispatch } from "./createAppStore";
import type { AppThunk, RootState } from "./rootReducer";

const ENDING_KINDS: NoticeKind[] = ["order_cancelled", "order_declined", "order_completed"];

const isEndingTransition = isAnyOf(
  api.endpoints.cancelOrder.matchFulfilled,
  api.endpoints.declineOrder.matchFulfilled,
  api.endpoints.completeOrder.matchFulfilled,
  api.endpoints.terminateOrder.matchFulfilled,
);

function eraseCachedAddress(id: string): AppThunk<void> {
  function eraseAddress(order: Order): void {
    if (order.id !== id) return;
    order.address = order.address_lat = order.address_lng = order.district = null;
  }

  return (dispatch, getState) => {
    dispatch(api.util.updateQueryData("getOrder", { id }, eraseAddress));
    for (const query of pagedApi.util.selectCachedArgsForQuery(getState(), "listOrdersPages")) {
      dispatch(
        pagedApi.util.updateQueryData("listOrdersPages", query, ({ pages }) =>
          pages.flatMap((page) => page.items).forEach(eraseAddress),
        ),
      );
    }
  };
}

/** A stored copy of an order is refetched only when it is opened, which may never happen. */
export const eraseEndedAddresses: Middleware<object, RootState, AppDispatch> =
  (store) => (next) => (action) => {
    const result = next(action);
    if (isEndingTransition(action)) store.dispatch(eraseCachedAddress(action.payload.id));
    if (api.endpoints.listNotices.matchFulfilled(action)) {
      for (const { kind, order } of action.payload.items)
        if (order && ENDING_KINDS.includes(kind)) store.dispatch(eraseCachedAddress(order.id));
    }
    return result;
  };
