import type { Middleware } from "@reduxjs/toolkit";
import { hasFailureCode } from "@/api/failures";
import { api } from "@/api/generated/endpoints";
import type { AppDispatch } from "./createAppStore";
import { removeCachedItems, removeLaterPages } from "./removeCachedItems";
import type { RootState } from "./rootReducer";
import { listStoredEntries } from "./storedCache";

type CacheMiddleware = Middleware<object, RootState, AppDispatch>;

/**
 * RTK Query deletes a response that no screen shows on invalidation, on focus, on reconnection and
 * after a time, and has no option against it. This keeps the stored ones, which are then only
 * stale: a screen refetches when it opens. It must precede `api.middleware`.
 */
export const retainStoredCopies: CacheMiddleware = (store) => (next) => (action) => {
  if (!api.internalActions.removeQueryResult.match(action)) return next(action);

  const storedEntry = listStoredEntries(store.getState().api.queries).find(
    ([cacheKey]) => cacheKey === action.payload.queryCacheKey,
  );
  return storedEntry ? store.dispatch(removeLaterPages(storedEntry[1])) : next(action);
};

/** A worker or a shop whose own screen answers 404 leaves every stored list. */
export const removeMissingItems: CacheMiddleware = (store) => (next) => (action) => {
  const result = next(action);
  const { getWorker, getShop } = api.endpoints;
  if (getWorker.matchRejected(action) && hasFailureCode(action.payload, "not_found")) {
    const isMissing = ({ id }: { id: string }): boolean => id === action.meta.arg.originalArgs.id;
    store.dispatch(removeCachedItems("searchWorkersPages", isMissing));
    store.dispatch(removeCachedItems("listSavedWorkersPages", isMissing));
    store.dispatch(
      api.util.updateQueryData("listKnownWorkers", undefined, (list) => {
        list.items = list.items.filter((worker) => !isMissing(worker));
      }),
    );
  }
  if (getShop.matchRejected(action) && hasFailureCode(action.payload, "not_found")) {
    const shopId = action.meta.arg.originalArgs.id;
    store.dispatch(removeCachedItems("listShopsPages", ({ id }) => id === shopId));
  }
  return result;
};
