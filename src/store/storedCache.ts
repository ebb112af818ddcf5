import { QueryStatus } from "@reduxjs/toolkit/query";
import { z } from "zod";
import { api } from "@/api/generated/endpoints";
import { API_VERSION } from "@/api/generated/version";
import type { RootState } from "./rootReducer";

type ApiState = RootState["api"];

/** Responses of another API version can lack fields that screens read, so they do not parse. */
export const storedCacheSchema = z
  .object({
    apiVersion: z.literal(API_VERSION),
    queries: z.looseObject({}),
    provided: z.looseObject({}),
  })
  .transform(({ queries, provided }) => ({
    ...api.reducer(undefined, { type: "" }),
    queries,
    provided,
  }));

/** How many of each endpoint's latest responses stay usable offline, across restarts. */
const OFFLINE_ENTRY_LIMITS: Record<string, number> = {
  getAccount: 1,
  getOwnWorkerProfile: 1,
  listPlaces: 1,
  listCities: 1,
  searchWorkersPages: 20,
  getWorker: 20,
  listSavedWorkersPages: 2,
  countWorkers: 4,
  listShopsPages: 10,
  getShop: 10,
  listOrdersPages: 4,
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

export function selectStoredCache({ queries, provided }: ApiState): object {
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
  return {
    apiVersion: API_VERSION,
    queries: storedQueries,
    provided: { tags: storedTags, keys: storedKeys },
  };
}
