import type { FetchArgs } from "@reduxjs/toolkit/query";
import type * as Api from "./generated/endpoints";
import { api } from "./generated/endpoints";

// The generator has no infinite queries, so paged lists are declared here with its types.

export interface Page<Item> {
  items: Item[];
  next_page: number | null;
}

type Filters<Argument> = Omit<Argument, "page">;

const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (page: Page<unknown>) => page.next_page,
};

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The generated argument types name query parameters in camel case. */
function buildPageRequest(url: string, page: number, filters: object = {}): FetchArgs {
  const parameters = Object.entries(filters).map(([name, value]) => [toSnakeCase(name), value]);
  return { url, params: { ...Object.fromEntries(parameters), page } };
}

export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    workerPages: build.infiniteQuery<
      Api.SearchWorkersApiResponse,
      Filters<Api.SearchWorkersApiArg>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => buildPageRequest("/workers", pageParam, queryArg),
      providesTags: ["Workers"],
    }),
    savedWorkerPages: build.infiniteQuery<
      Api.ListSavedWorkersApiResponse,
      Filters<Api.ListSavedWorkersApiArg>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => buildPageRequest("/saved-workers", pageParam, queryArg),
      providesTags: ["SavedWorkers"],
    }),
    orderPages: build.infiniteQuery<
      Api.ListOrdersApiResponse,
      Filters<Api.ListOrdersApiArg>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => buildPageRequest("/orders", pageParam, queryArg),
      providesTags: ["Orders"],
    }),
    reviewPages: build.infiniteQuery<
      Api.ListWorkerReviewsApiResponse,
      Filters<Api.ListWorkerReviewsApiArg>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest(`/workers/${queryArg.id}/reviews`, pageParam),
      providesTags: ["Reviews"],
    }),
    shopPages: build.infiniteQuery<Api.ListShopsApiResponse, Filters<Api.ListShopsApiArg>, number>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => buildPageRequest("/shops", pageParam, queryArg),
      providesTags: ["Shops"],
    }),
    hidePages: build.infiniteQuery<Api.ListHidesApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest("/hides", pageParam),
      providesTags: ["Hides"],
    }),
    moderationQueuePages: build.infiniteQuery<Api.ListModerationQueueApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest("/moderation/reports", pageParam),
      providesTags: ["Reports"],
    }),
    decisionPages: build.infiniteQuery<Api.ListDecisionsApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => buildPageRequest("/moderation/decisions", pageParam),
      providesTags: ["Reports"],
    }),
  }),
});

export const {
  useWorkerPagesInfiniteQuery,
  useSavedWorkerPagesInfiniteQuery,
  useOrderPagesInfiniteQuery,
  useReviewPagesInfiniteQuery,
  useShopPagesInfiniteQuery,
  useHidePagesInfiniteQuery,
  useModerationQueuePagesInfiniteQuery,
  useDecisionPagesInfiniteQuery,
} = pagedApi;
