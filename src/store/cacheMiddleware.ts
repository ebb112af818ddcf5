import type { Middleware } from "@reduxjs/toolkit";
import { cacheEntriesRestored } from "@/api/baseApi";
import { hasFailureCode } from "@/api/failures";
import { api } from "@/api/generated/endpoints";
import type { AppDispatch } from "./createAppStore";
import { removeCachedItems } from "./removeCachedItems";
import type { AppThunk, RootState } from "./rootReducer";
import { buildStoredCache, listStoredEntries } from "./storedCache";

type CacheMiddleware = Middleware<object, RootState, AppDispatch>;

/**
 * RTK Query deletes a response that no screen shows on invalidation, on focus, on reconnection and
 * after a time, and has no option against the first. This puts the stored ones back, which are then
 * only stale: a screen refetches when it opens.
 */
export const restoreStoredCopies: CacheMiddleware = (store) => (next) => (action) => {
  const previousCache = store.getState().api;
  const result = next(action);
  const { queries } = store.getState().api;
  const isDeleted = (cacheKey: string): boolean => !(cacheKey in queries);
  if (api.util.resetApiState.match(action) || !Object.keys(previousCache.queries).some(isDeleted))
    return result;

  const entries = listStoredEntries(previousCache.queries).filter(([key]) => isDeleted(key));
  if (entries.length > 0)
    store.dispatch(cacheEntriesRestored(buildStoredCache(previousCache, entries)));
  return result;
};

/** Removes the copies of a worker or a shop that were fetched for other search centres. */
function removeOtherCopies(endpointName: "getWorker" | "getShop", id: string): AppThunk<void> {
  return (dispatch, getState) => {
    for (const query of api.util.selectCachedArgsForQuery(getState(), endpointName)) {
      const { error } = api.endpoints[endpointName].select(query)(getState());
      if (query.id === id && !hasFailureCode(error, "not_found"))
        dispatch(api.util.removeQueryData(endpointName, query, { onlyIfUnused: true }));
    }
  };
}

/**
 * A worker or a shop whose own screen answers 404 leaves every stored response. It must precede
 * `restoreStoredCopies`, which would otherwise judge the removals by the state before the 404.
 */
export const removeMissingItems: CacheMiddleware = (store) => (next) => (action) => {
  const result = next(action);
  const { getWorker, getShop } = api.endpoints;
  if (getWorker.matchRejected(action) && hasFailureCode(action.payload, "not_found")) {
    const workerId = action.meta.arg.originalArgs.id;
    const isMissing = ({ id }: { id: string }): boolean => id === workerId;
    store.dispatch(removeOtherCopies("getWorker", workerId));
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
    store.dispatch(removeOtherCopies("getShop", shopId));
    store.dispatch(removeCachedItems("listShopsPages", ({ id }) => id === shopId));
  }
  return result;
};
