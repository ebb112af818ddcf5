import { createAction, prepareAutoBatched } from "@reduxjs/toolkit";
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
  type FetchArgs,
  type FetchBaseQueryError,
} from "@reduxjs/toolkit/query/react";
import { parseErrorBody, type ApiFailure } from "./failures";
import { isPagedData } from "./paging";
import { getRequestHeaders, type RequestContext } from "./requestContext";

const REQUEST_TIMEOUT_MS = 15_000;
const UNUSED_DATA_LIFETIME_SECONDS = 24 * 60 * 60;

/** React Native's `fetch` does not pass on the reason for an abort, so the signal shows a timeout. */
function toApiFailure(error: FetchBaseQueryError, request: Request | undefined): ApiFailure {
  if (request?.signal.aborted) return { code: "timeout" };
  if (error.status === "FETCH_ERROR") return { code: "network" };
  return parseErrorBody(error.data);
}

/**
 * A refetch of a list asks for every loaded page. Unless a write caused it, the pages after the
 * first come from the cache, which costs one request and keeps the scroll position.
 */
function findReusablePage({ params }: FetchArgs, queryApi: BaseQueryApi): unknown {
  const { startReason, queryCacheKey = "", getState } = queryApi;
  if (startReason === "invalidation") return undefined;
  const { api } = getState() as { api: { queries: Record<string, { data?: unknown }> } };
  const list = api.queries[queryCacheKey]?.data;
  if (!isPagedData(list)) return undefined;
  const pageIndex = list.pageParams.indexOf(params?.page);
  return pageIndex > 0 ? list.pages[pageIndex] : undefined;
}

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiFailure> = async (request, queryApi) => {
  const cachedPage = findReusablePage(request, queryApi);
  if (cachedPage) return { data: cachedPage };

  const context = queryApi.extra as RequestContext;
  const token = context.getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: context.device.apiUrl,
    headers: getRequestHeaders(context, token),
    timeout: REQUEST_TIMEOUT_MS,
  });

  const { data, error, meta } = await sendRequest(request, queryApi, {});
  const dateHeader = meta?.response?.headers.get("Date");
  if (dateHeader) context.onServerTime(Date.parse(dateHeader));
  if (!error) return { data };
  if (error.status === 401 && token) context.onUnauthenticated(token);
  return { error: toApiFailure(error, meta?.request) };
};

/** Adds responses to the cache with their original times and tags. */
export const cacheEntriesRestored = createAction(
  "cache/entriesRestored",
  prepareAutoBatched<object>(),
);

/** Cached data shows at once and is refreshed behind it. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default one stalled request delays every invalidation until REQUEST_TIMEOUT_MS.
  invalidationBehavior: "immediately",
  extractRehydrationInfo: (action) =>
    cacheEntriesRestored.match(action)
      ? ({ mutations: {}, ...action.payload } as CombinedState<EndpointDefinitions, string, "api">)
      : undefined,
  endpoints: () => ({}),
});
