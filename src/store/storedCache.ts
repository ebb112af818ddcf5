import { QueryStatus } from "@reduxjs/toolkit/query";
import { z } from "zod";
import { cacheEntriesRestored } from "@/api/baseApi";
import { hasFailureCode } from "@/api/failures";
import { api } from "@/api/generated/endpoints";
import { API_VERSION } from "@/api/generated/version";
import { isEmptyList, isPagedData } from "@/api/paging";
import type { RootState } from "./rootReducer";

type ApiState = RootState["api"];

/** Responses of another API version can lack fields that screens read, so they do not parse. */
export const storedCacheSchema = z
  .object({
    apiVersion: z.literal(API_VERSION),
    queries: z.looseObject({}),
    provided: z.looseObject({}),
  })
  .transform((cache) => api.reducer(undefined, cacheEntriesRestored(cache)));

/**
 * How many of each endpoint's latest responses stay usable offline, across restarts. Each trade
 * counts separately.
 */
const OFFLINE_ENTRY_LIMITS: Record<string, number> = {
  getAccount: 1,
  getOwnWorkerProfile: 1,
  getStanding: 1,
  listPlaces: 1,
  listCities: 1,
  searchWorkersPages: 3,
  getWorker: 20,
  listSavedWorkersPages: 3,
  countWorkers: 4,
  listShopsPages: 10,
  getShop: 10,
  listOrdersPages: 8,
  getOrder: 20,
  getOrderSummary: 1,
  listKnownWorkers: 1,
  getOwnRating: 1,
  getWorkerStatistics: 1,
  getSupport: 1,
};

export interface CacheEntry {
  endpointName: string;
  originalArgs: unknown;
  data: unknown;
  fulfilledTimeStamp: number;
}

function getSubjectKey({ endpointName, originalArgs }: Partial<CacheEntry>): string {
  return `${endpointName}:${(originalArgs as { id?: string } | undefined)?.id}`;
}

/** The entries that hold a response, by cache key, without any whose subject has answered 404. */
export function listUsableEntries(queries: ApiState["queries"]): [string, CacheEntry][] {
  const missingSubjects = Object.values(queries).flatMap((query) =>
    query && hasFailureCode(query.error, "not_found") ? [getSubjectKey(query)] : [],
  );
  return Object.entries(queries).filter(
    ([, query]) => query?.data !== undefined && !missingSubjects.includes(getSubjectKey(query)),
  ) as [string, CacheEntry][];
}

/** The entries within OFFLINE_ENTRY_LIMITS, by cache key. An empty list displaces no other. */
export function listStoredEntries(queries: ApiState["queries"]): [string, CacheEntry][] {
  const countsByGroup = new Map<string, number>();
  return listUsableEntries(queries)
    .sort(
      ([, first], [, second]) =>
        Number(isEmptyList(first.data)) - Number(isEmptyList(second.data)) ||
        second.fulfilledTimeStamp - first.fulfilledTimeStamp,
    )
    .filter(([, { endpointName, originalArgs }]) => {
      const group = `${endpointName}:${(originalArgs as { trade?: string } | undefined)?.trade}`;
      const count = (countsByGroup.get(group) ?? 0) + 1;
      countsByGroup.set(group, count);
      return count <= (OFFLINE_ENTRY_LIMITS[endpointName] ?? 0);
    });
}

function keepFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** `entries` as they are stored: each with its tags and its first page, and without a later error. */
export function buildStoredCache({ provided }: ApiState, entries: [string, CacheEntry][]): object {
  const queries = entries.map(([cacheKey, entry]) => [
    cacheKey,
    { ...entry, status: QueryStatus.fulfilled, error: undefined, data: keepFirstPage(entry.data) },
  ]);
  const tags = Object.entries(provided.keys).filter(([key]) =>
    entries.some(([cacheKey]) => cacheKey === key),
  );
  return {
    apiVersion: API_VERSION,
    queries: Object.fromEntries(queries),
    provided: { keys: Object.fromEntries(tags) },
  };
}

export function selectStoredCache(cache: ApiState): object {
  return buildStoredCache(cache, listStoredEntries(cache.queries));
}
