import { QueryStatus } from "@reduxjs/toolkit/query";
import type { StoreEnhancer } from "@reduxjs/toolkit";
import { rememberEnhancer } from "redux-remember";
import { api } from "../api/generated/endpoints";
import type { KeyValueStorage } from "../device/types";
import type { AppThunk, RootState } from "./rootReducer";

type ApiState = RootState["api"];

const PERSISTED_KEYS: (keyof RootState)[] = [
  "api",
  "preferences",
  "search",
  "recentCalls",
  "reviewDrafts",
  "workerDraft",
];
const STORAGE_PREFIX = "state:";
const PERSIST_THROTTLE_MS = 250;

/** How many of each endpoint's latest responses stay usable offline, across restarts. */
const OFFLINE_ENTRY_LIMITS: Record<string, number> = {
  getAccount: 1,
  getOwnWorkerProfile: 1,
  listPlaces: 1,
  listCities: 1,
  workerPages: 20,
  getWorker: 20,
  savedWorkerPages: 2,
  countWorkers: 4,
  shopPages: 10,
  getShop: 10,
  orderPages: 4,
  getOrderSummary: 1,
  getOwnRating: 1,
  getSupport: 1,
};

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

function selectStoredCache({ queries, provided }: ApiState): object {
  const entries = Object.entries(OFFLINE_ENTRY_LIMITS).flatMap(([endpointName, limit]) =>
    Object.entries(queries)
      .filter(([, query]) => query?.endpointName === endpointName && query.data !== undefined)
      .sort(
        ([, first], [, second]) =>
          (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
      )
      .slice(0, limit)
      .map(([cacheKey, query]) => [
        cacheKey,
        {
          ...query,
          status: QueryStatus.fulfilled,
          error: undefined,
          data: keepFirstPage(query?.data),
        },
      ]),
  );
  const storedQueries: ApiState["queries"] = Object.fromEntries(entries);

  const storedTags: Record<string, Record<string, string[]>> = {};
  for (const [tagType, cacheKeysById] of Object.entries<Record<string, string[]>>(provided.tags)) {
    storedTags[tagType] = Object.fromEntries(
      Object.entries(cacheKeysById).map(([id, cacheKeys]) => [
        id,
        cacheKeys.filter((cacheKey) => cacheKey in storedQueries),
      ]),
    );
  }
  const storedKeys = Object.fromEntries(
    Object.entries(provided.keys).filter(([cacheKey]) => cacheKey in storedQueries),
  );
  return { queries: storedQueries, provided: { tags: storedTags, keys: storedKeys } };
}

export function createPersistenceEnhancer(storage: KeyValueStorage): StoreEnhancer {
  return rememberEnhancer(storage, PERSISTED_KEYS, {
    prefix: STORAGE_PREFIX,
    persistThrottle: PERSIST_THROTTLE_MS,
    serialize: (state, key) => JSON.stringify(key === "api" ? selectStoredCache(state) : state),
    unserialize: (text, key) =>
      key === "api"
        ? { ...api.reducer(undefined, { type: "" }), ...JSON.parse(text) }
        : JSON.parse(text),
  });
}

/**
 * Writes a slice without the usual delay. redux-remember does not see this write, so a later change
 * that restores the slice's earlier value must be flushed too.
 */
export function flushPersistedSlice(key: "reviewDrafts" | "workerDraft"): AppThunk {
  return async (_dispatch, getState, { device }) => {
    await Promise.allSettled([
      device.storage.setItem(STORAGE_PREFIX + key, JSON.stringify(getState()[key])),
    ]);
  };
}
