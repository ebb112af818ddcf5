// Generated from server/openapi.json by `npm run generate:api`.
import { infiniteQueryOptions } from "@/api/paging";
import type * as Api from "./endpoints";
import { api } from "./endpoints";

export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchWorkersPages: build.infiniteQuery<
      Api.SearchWorkersApiResponse,
      Omit<Api.SearchWorkersApiArg, "page">,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/workers`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          radius: queryArg.radius,
          trade: queryArg.trade,
          available_now: queryArg.availableNow,
          min_rating: queryArg.minRating,
          page: pageParam,
        },
      }),
      providesTags: ["Workers"],
    }),
    listOrdersPages: build.infiniteQuery<
      Api.ListOrdersApiResponse,
      Omit<Api.ListOrdersApiArg, "page">,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/orders`,
        params: {
          participant_role: queryArg.participantRole,
          state: queryArg.state,
          group: queryArg.group,
          page: pageParam,
        },
      }),
      providesTags: ["Orders"],
    }),
    listWorkerReviewsPages: build.infiniteQuery<
      Api.ListWorkerReviewsApiResponse,
      Omit<Api.ListWorkerReviewsApiArg, "page">,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/workers/${encodeURIComponent(queryArg.id)}/reviews`,
        params: { max_stars: queryArg.maxStars, page: pageParam },
      }),
      providesTags: ["Reviews"],
    }),
    listHidesPages: build.infiniteQuery<Api.ListHidesApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: `/hides`,
        params: { page: pageParam },
      }),
      providesTags: ["Hides"],
    }),
    listBlocksPages: build.infiniteQuery<Api.ListBlocksApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: `/blocks`,
        params: { page: pageParam },
      }),
      providesTags: ["Blocks"],
    }),
    listModerationQueuePages: build.infiniteQuery<Api.ListModerationQueueApiResponse, void, number>(
      {
        infiniteQueryOptions,
        query: ({ pageParam }) => ({
          url: `/moderation/reports`,
          params: { page: pageParam },
        }),
        providesTags: ["Reports"],
      },
    ),
    listDecisionsPages: build.infiniteQuery<Api.ListDecisionsApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: `/moderation/decisions`,
        params: { page: pageParam },
      }),
      providesTags: ["Reports"],
    }),
    listShopsPages: build.infiniteQuery<
      Api.ListShopsApiResponse,
      Omit<Api.ListShopsApiArg, "page">,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/shops`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          type: queryArg.type,
          open_now: queryArg.openNow,
          page: pageParam,
        },
      }),
      providesTags: ["Shops"],
    }),
    listShopSuggestionsPages: build.infiniteQuery<Api.ListShopSuggestionsApiResponse, void, number>(
      {
        infiniteQueryOptions,
        query: ({ pageParam }) => ({
          url: `/moderation/shop-suggestions`,
          params: { page: pageParam },
        }),
        providesTags: ["ShopSuggestions"],
      },
    ),
    listSavedWorkersPages: build.infiniteQuery<
      Api.ListSavedWorkersApiResponse,
      Omit<Api.ListSavedWorkersApiArg, "page">,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/saved-workers`,
        params: { lat: queryArg.lat, lng: queryArg.lng, page: pageParam },
      }),
      providesTags: ["SavedWorkers", "Workers"],
    }),
  }),
});

export const {
  useSearchWorkersPagesInfiniteQuery,
  useListOrdersPagesInfiniteQuery,
  useListWorkerReviewsPagesInfiniteQuery,
  useListHidesPagesInfiniteQuery,
  useListBlocksPagesInfiniteQuery,
  useListModerationQueuePagesInfiniteQuery,
  useListDecisionsPagesInfiniteQuery,
  useListShopsPagesInfiniteQuery,
  useListShopSuggestionsPagesInfiniteQuery,
  useListSavedWorkersPagesInfiniteQuery,
} = pagedApi;
