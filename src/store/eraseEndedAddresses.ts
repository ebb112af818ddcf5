import { isAnyOf, type Middleware } from "@reduxjs/toolkit";
import { api, type NoticeKind, type Order, type OrderState } from "@/api/generated/endpoints";
import { pagedApi } from "@/api/generated/pagedEndpoints";
import type { AppDispatch } from "./createAppStore";
import type { AppThunk, RootState } from "./rootReducer";

const OPEN_STATES: OrderState[] = ["requested", "accepted"];
const ENDING_KINDS: NoticeKind[] = ["order_cancelled", "order_declined", "order_completed"];

const isOrderResponse = isAnyOf(
  api.endpoints.getOrder.matchFulfilled,
  api.endpoints.cancelOrder.matchFulfilled,
  api.endpoints.declineOrder.matchFulfilled,
  api.endpoints.completeOrder.matchFulfilled,
  api.endpoints.terminateOrder.matchFulfilled,
);

const selectAccountQuery = api.endpoints.getAccount.select();

function eraseCachedAddresses(hasEnded: (order: Order) => boolean): AppThunk<void> {
  function eraseAddress(order: Order): void {
    if (!hasEnded(order)) return;
    order.address = order.address_lat = order.address_lng = order.district = null;
  }

  return (dispatch, getState) => {
    for (const query of api.util.selectCachedArgsForQuery(getState(), "getOrder"))
      dispatch(api.util.updateQueryData("getOrder", query, eraseAddress));
    for (const query of pagedApi.util.selectCachedArgsForQuery(getState(), "listOrdersPages")) {
      dispatch(
        pagedApi.util.updateQueryData("listOrdersPages", query, ({ pages }) =>
          pages.flatMap((page) => page.items).forEach(eraseAddress),
        ),
      );
    }
  };
}

/** The orders in the response that `action` carries. */
function listReceivedOrders(action: unknown): Order[] {
  if (isOrderResponse(action)) return [action.payload];
  if (pagedApi.endpoints.listOrdersPages.matchFulfilled(action))
    return action.payload.pages.flatMap((page) => page.items);
  return [];
}

/** All open orders of the user as a worker, or null if `action` does not show all of them. */
function getOpenWorkerOrders(action: unknown): Order[] | null {
  if (api.endpoints.getOrderSummary.matchFulfilled(action))
    return action.payload.worker_active_count === 0 ? [] : null;
  if (!pagedApi.endpoints.listOrdersPages.matchFulfilled(action)) return null;
  const { participantRole, group } = action.meta.arg.originalArgs;
  const [firstPage] = action.payload.pages;
  const isComplete = firstPage?.next_page === null;
  return participantRole === "worker" && group === "active" && isComplete ? firstPage.items : null;
}

/** Matches the orders that `action` shows to have ended. Null when it shows none. */
function matchEndedOrders(action: unknown, state: RootState): ((order: Order) => boolean) | null {
  const { listNotices, createBlock } = api.endpoints;
  const endedOrders = listReceivedOrders(action).filter(
    (order) => !OPEN_STATES.includes(order.state),
  );
  if (endedOrders.length > 0) return ({ id }) => endedOrders.some((order) => order.id === id);
  if (listNotices.matchFulfilled(action)) {
    const endings = action.payload.items.filter(({ kind }) => ENDING_KINDS.includes(kind));
    return ({ id }) => endings.some(({ order }) => order?.id === id);
  }
  if (createBlock.matchFulfilled(action)) {
    const blockedId = action.meta.arg.originalArgs.blockInput.user_id;
    return (order) => [order.client_id, order.worker_id].includes(blockedId);
  }
  // A suspension, the user's other phone or a request whose response was lost ends orders without
  // a notice about them.
  const openOrders = getOpenWorkerOrders(action);
  if (!openOrders) return null;
  const userId = selectAccountQuery(state).data?.id;
  return (order) => order.worker_id === userId && !openOrders.some(({ id }) => id === order.id);
}

/** A stored copy of an order is refetched only when it is opened, which may never happen. */
export const eraseEndedAddresses: Middleware<object, RootState, AppDispatch> =
  (store) => (next) => (action) => {
    const result = next(action);
    const hasEnded = matchEndedOrders(action, store.getState());
    if (hasEnded) store.dispatch(eraseCachedAddresses(hasEnded));
    return result;
  };
