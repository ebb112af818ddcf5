import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "Account",
  "OwnWorkerProfile",
  "Workers",
  "SavedWorkers",
  "Hides",
  "Blocks",
  "WorkPhotos",
  "Orders",
  "Reviews",
  "Notices",
  "Shops",
  "Reports",
  "ShopSuggestions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: [],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["Account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["Account", "OwnWorkerProfile", "Workers"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "DELETE",
          body: queryArg.accountDeletion,
        }),
        invalidatesTags: [],
      }),
      getListCounts: build.query<GetListCountsApiResponse, GetListCountsApiArg>(
        {
          query: () => ({ url: `/account/list-counts` }),
          providesTags: ["SavedWorkers", "Hides", "Blocks"],
        },
      ),
      listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
        query: () => ({ url: `/places` }),
        providesTags: [],
      }),
      listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
        query: () => ({ url: `/cities` }),
        providesTags: [],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.fileName))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: [],
      }),
      searchWorkers: build.query<SearchWorkersApiResponse, SearchWorkersApiArg>(
        {
          query: (queryArg) => ({
            url: `/workers`,
            params: {
              lat: queryArg.lat,
              lng: queryArg.lng,
              radius: queryArg.radius,
              trade: queryArg.trade,
              available_now: queryArg.availableNow,
              min_rating: queryArg.minRating,
              page: queryArg.page,
            },
          }),
          providesTags: ["Workers"],
        },
      ),
      countWorkers: build.query<CountWorkersApiResponse, CountWorkersApiArg>({
        query: (queryArg) => ({
          url: `/workers/counts`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius: queryArg.radius,
          },
        }),
        providesTags: ["Workers"],
      }),
      findWiderRadius: build.query<
        FindWiderRadiusApiResponse,
        FindWiderRadiusApiArg
      >({
        query: (queryArg) => ({
          url: `/workers/wider-radius`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius: queryArg.radius,
            trade: queryArg.trade,
            available_now: queryArg.availableNow,
            min_rating: queryArg.minRating,
          },
        }),
        providesTags: ["Workers"],
      }),
      getWorker: build.query<GetWorkerApiResponse, GetWorkerApiArg>({
        query: (queryArg) => ({
          url: `/workers/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["Workers", "SavedWorkers"],
      }),
      lookUpWorker: build.mutation<LookUpWorkerApiResponse, LookUpWorkerApiArg>(
        {
          query: (queryArg) => ({
            url: `/workers/lookup`,
            method: "POST",
            body: queryArg.workerLookup,
            params: {
              lat: queryArg.lat,
              lng: queryArg.lng,
            },
          }),
          invalidatesTags: [],
        },
      ),
      listWorkPhotos: build.query<
        ListWorkPhotosApiResponse,
        ListWorkPhotosApiArg
      >({
        query: () => ({ url: `/account/work-photos` }),
        providesTags: ["WorkPhotos"],
      }),
      addWorkPhoto: build.mutation<AddWorkPhotoApiResponse, AddWorkPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/account/work-photos`,
            method: "POST",
            body: queryArg.livePhotoUpload,
          }),
          invalidatesTags: ["WorkPhotos", "Workers", "OwnWorkerProfile"],
        },
      ),
      deleteWorkPhoto: build.mutation<
        DeleteWorkPhotoApiResponse,
        DeleteWorkPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/account/work-photos/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["WorkPhotos", "Workers", "OwnWorkerProfile"],
      }),
      getOwnWorkerProfile: build.query<
        GetOwnWorkerProfileApiResponse,
        GetOwnWorkerProfileApiArg
      >({
        query: () => ({ url: `/account/worker-profile` }),
        providesTags: ["OwnWorkerProfile"],
      }),
      saveWorkerProfile: build.mutation<
        SaveWorkerProfileApiResponse,
        SaveWorkerProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/account/worker-profile`,
          method: "PUT",
          body: queryArg.workerProfileInput,
        }),
        invalidatesTags: ["OwnWorkerProfile", "Account", "Workers"],
      }),
      updateWorkerProfile: build.mutation<
        UpdateWorkerProfileApiResponse,
        UpdateWorkerProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/account/worker-profile`,
          method: "PATCH",
          body: queryArg.workerProfileUpdate,
        }),
        invalidatesTags: ["OwnWorkerProfile", "Workers"],
      }),
      uploadProfilePhoto: build.mutation<
        UploadProfilePhotoApiResponse,
        UploadProfilePhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/account/worker-profile/photo`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.orderInput,
        }),
        invalidatesTags: ["Orders"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            page: queryArg.page,
            participant_role: queryArg.participantRole,
            state: queryArg.state,
            group: queryArg.group,
          },
        }),
        providesTags: ["Orders"],
      }),
      getOrderSummary: build.query<
        GetOrderSummaryApiResponse,
        GetOrderSummaryApiArg
      >({
        query: () => ({ url: `/orders/summary` }),
        providesTags: ["Orders"],
      }),
      markOrdersSeen: build.mutation<
        MarkOrdersSeenApiResponse,
        MarkOrdersSeenApiArg
      >({
        query: () => ({ url: `/orders/seen`, method: "POST" }),
        invalidatesTags: [],
      }),
      terminateOrder: build.mutation<
        TerminateOrderApiResponse,
        TerminateOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/terminate`,
          method: "POST",
          body: queryArg.terminationInput,
        }),
        invalidatesTags: ["Orders", "Workers"],
      }),
      requestOrderCompletion: build.mutation<
        RequestOrderCompletionApiResponse,
        RequestOrderCompletionApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/request-completion`,
          method: "POST",
        }),
        invalidatesTags: ["Orders"],
      }),
      acceptOrder: build.mutation<AcceptOrderApiResponse, AcceptOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Orders"],
      }),
      declineOrder: build.mutation<DeclineOrderApiResponse, DeclineOrderApiArg>(
        {
          query: (queryArg) => ({
            url: `/orders/${encodeURIComponent(String(queryArg.id))}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["Orders"],
        },
      ),
      completeOrder: build.mutation<
        CompleteOrderApiResponse,
        CompleteOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: "POST",
        }),
        invalidatesTags: ["Orders", "Workers"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Orders", "Reviews"],
      }),
      listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
        query: () => ({ url: `/notices` }),
        providesTags: ["Notices", "Orders"],
      }),
      markNoticesAnnounced: build.mutation<
        MarkNoticesAnnouncedApiResponse,
        MarkNoticesAnnouncedApiArg
      >({
        query: (queryArg) => ({
          url: `/notices/announced`,
          method: "POST",
          body: queryArg.noticeIds,
        }),
        invalidatesTags: [],
      }),
      markNoticesSeen: build.mutation<
        MarkNoticesSeenApiResponse,
        MarkNoticesSeenApiArg
      >({
        query: (queryArg) => ({
          url: `/notices/seen`,
          method: "POST",
          body: queryArg.noticeIds,
        }),
        invalidatesTags: ["Notices"],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: (queryArg) => ({
          url: `/contacts`,
          params: {
            worker_ids: queryArg.workerIds,
          },
        }),
        providesTags: ["Orders", "Workers"],
      }),
      listKnownWorkers: build.query<
        ListKnownWorkersApiResponse,
        ListKnownWorkersApiArg
      >({
        query: () => ({ url: `/known-workers` }),
        providesTags: ["Orders", "SavedWorkers", "Workers"],
      }),
      uploadReviewPhoto: build.mutation<
        UploadReviewPhotoApiResponse,
        UploadReviewPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/photo`,
          method: "POST",
          body: queryArg.livePhotoUpload,
        }),
        invalidatesTags: [],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/reviews`,
            method: "POST",
            body: queryArg.reviewInput,
          }),
          invalidatesTags: ["Orders", "Reviews", "Workers", "SavedWorkers"],
        },
      ),
      replyToReview: build.mutation<
        ReplyToReviewApiResponse,
        ReplyToReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/reply`,
          method: "POST",
          body: queryArg.reviewReplyInput,
        }),
        invalidatesTags: ["Reviews"],
      }),
      listWorkerReviews: build.query<
        ListWorkerReviewsApiResponse,
        ListWorkerReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/workers/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            page: queryArg.page,
            max_stars: queryArg.maxStars,
          },
        }),
        providesTags: ["Reviews"],
      }),
      getOwnRating: build.query<GetOwnRatingApiResponse, GetOwnRatingApiArg>({
        query: () => ({ url: `/account/rating` }),
        providesTags: ["Reviews"],
      }),
      listHides: build.query<ListHidesApiResponse, ListHidesApiArg>({
        query: (queryArg) => ({
          url: `/hides`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["Hides"],
      }),
      createHide: build.mutation<CreateHideApiResponse, CreateHideApiArg>({
        query: (queryArg) => ({
          url: `/hides`,
          method: "POST",
          body: queryArg.hideInput,
        }),
        invalidatesTags: [
          "Hides",
          "Workers",
          "SavedWorkers",
          "Shops",
          "Reviews",
        ],
      }),
      deleteHide: build.mutation<DeleteHideApiResponse, DeleteHideApiArg>({
        query: (queryArg) => ({
          url: `/hides/${encodeURIComponent(String(queryArg.targetType))}/${encodeURIComponent(String(queryArg.targetId))}`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "Hides",
          "Workers",
          "SavedWorkers",
          "Shops",
          "Reviews",
        ],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["Reports"],
        },
      ),
      getReportPhoto: build.query<
        GetReportPhotoApiResponse,
        GetReportPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/photos/reported/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: [],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["Blocks"],
      }),
      createBlock: build.mutation<CreateBlockApiResponse, CreateBlockApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          method: "POST",
          body: queryArg.blockInput,
        }),
        invalidatesTags: ["Blocks", "Orders", "Workers"],
      }),
      deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Blocks", "Orders", "Workers"],
      }),
      getStanding: build.query<GetStandingApiResponse, GetStandingApiArg>({
        query: () => ({ url: `/account/standing` }),
        providesTags: ["Account", "OwnWorkerProfile"],
      }),
      listModerationQueue: build.query<
        ListModerationQueueApiResponse,
        ListModerationQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/reports`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["Reports"],
      }),
      listDecisions: build.query<ListDecisionsApiResponse, ListDecisionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/decisions`,
            params: {
              page: queryArg.page,
            },
          }),
          providesTags: ["Reports"],
        },
      ),
      createDecision: build.mutation<
        CreateDecisionApiResponse,
        CreateDecisionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/decisions`,
          method: "POST",
          body: queryArg.moderationDecisionInput,
        }),
        invalidatesTags: [
          "Reports",
          "Workers",
          "SavedWorkers",
          "Shops",
          "Reviews",
        ],
      }),
      undoDecision: build.mutation<UndoDecisionApiResponse, UndoDecisionApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/decisions/${encodeURIComponent(String(queryArg.id))}/undo`,
            method: "POST",
          }),
          invalidatesTags: [
            "Reports",
            "Workers",
            "SavedWorkers",
            "Shops",
            "Reviews",
          ],
        },
      ),
      getModeratedUser: build.query<
        GetModeratedUserApiResponse,
        GetModeratedUserApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Reports"],
      }),
      lookUpUser: build.mutation<LookUpUserApiResponse, LookUpUserApiArg>({
        query: (queryArg) => ({
          url: `/moderation/user-lookups`,
          method: "POST",
          body: queryArg.userLookupInput,
        }),
        invalidatesTags: [],
      }),
      getSupport: build.query<GetSupportApiResponse, GetSupportApiArg>({
        query: () => ({ url: `/support` }),
        providesTags: [],
      }),
      listShops: build.query<ListShopsApiResponse, ListShopsApiArg>({
        query: (queryArg) => ({
          url: `/shops`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            type: queryArg["type"],
            open_now: queryArg.openNow,
            page: queryArg.page,
          },
        }),
        providesTags: ["Shops"],
      }),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: (queryArg) => ({
          url: `/shops/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["Shops"],
      }),
      createShopSuggestion: build.mutation<
        CreateShopSuggestionApiResponse,
        CreateShopSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/shop-suggestions`,
          method: "POST",
          body: queryArg.shopSuggestionInput,
        }),
        invalidatesTags: ["ShopSuggestions"],
      }),
      createShopEdit: build.mutation<
        CreateShopEditApiResponse,
        CreateShopEditApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shop-edits`,
          method: "POST",
          body: queryArg.shopSuggestionInput,
        }),
        invalidatesTags: ["ShopSuggestions", "Shops"],
      }),
      listShopSuggestions: build.query<
        ListShopSuggestionsApiResponse,
        ListShopSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shop-suggestions`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["ShopSuggestions"],
      }),
      applyShopSuggestion: build.mutation<
        ApplyShopSuggestionApiResponse,
        ApplyShopSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shop-suggestions/${encodeURIComponent(String(queryArg.id))}/apply`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["ShopSuggestions", "Shops"],
      }),
      rejectShopSuggestion: build.mutation<
        RejectShopSuggestionApiResponse,
        RejectShopSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shop-suggestions/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
        }),
        invalidatesTags: ["ShopSuggestions"],
      }),
      undoShopSuggestion: build.mutation<
        UndoShopSuggestionApiResponse,
        UndoShopSuggestionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shop-suggestions/${encodeURIComponent(String(queryArg.id))}/undo`,
          method: "POST",
        }),
        invalidatesTags: ["ShopSuggestions", "Shops"],
      }),
      geocodeAddress: build.query<
        GeocodeAddressApiResponse,
        GeocodeAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/geocode`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            query: queryArg.query,
          },
        }),
        providesTags: [],
      }),
      listSavedWorkers: build.query<
        ListSavedWorkersApiResponse,
        ListSavedWorkersApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-workers`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            page: queryArg.page,
          },
        }),
        providesTags: ["SavedWorkers", "Workers"],
      }),
      saveWorker: build.mutation<SaveWorkerApiResponse, SaveWorkerApiArg>({
        query: (queryArg) => ({
          url: `/saved-workers/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["SavedWorkers"],
      }),
      unsaveWorker: build.mutation<UnsaveWorkerApiResponse, UnsaveWorkerApiArg>(
        {
          query: (queryArg) => ({
            url: `/saved-workers/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["SavedWorkers"],
        },
      ),
      recordInteraction: build.mutation<
        RecordInteractionApiResponse,
        RecordInteractionApiArg
      >({
        query: (queryArg) => ({
          url: `/workers/${encodeURIComponent(String(queryArg.id))}/interactions`,
          method: "POST",
          body: queryArg.interactionInput,
        }),
        invalidatesTags: [],
      }),
      getWorkerStatistics: build.query<
        GetWorkerStatisticsApiResponse,
        GetWorkerStatisticsApiArg
      >({
        query: () => ({ url: `/account/worker-statistics` }),
        providesTags: ["Orders"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Success */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type GetListCountsApiResponse = /** status 200 Success */ ListCounts;
export type GetListCountsApiArg = void;
export type ListPlacesApiResponse = /** status 200 Success */ {
  items: Place[];
  next_page: number | null;
};
export type ListPlacesApiArg = void;
export type ListCitiesApiResponse = /** status 200 Success */ {
  items: City[];
  next_page: number | null;
};
export type ListCitiesApiArg = void;
export type GetPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPhotoApiArg = {
  fileName: string;
  size?: PhotoSize;
};
export type SearchWorkersApiResponse = /** status 200 Success */ {
  items: WorkerCard[];
  next_page: number | null;
};
export type SearchWorkersApiArg = {
  lat: number;
  lng: number;
  radius?: 5 | 10 | 25 | 50;
  trade: Trade;
  availableNow?: boolean;
  minRating?: number;
  page?: number;
};
export type CountWorkersApiResponse = /** status 200 Success */ {
  items: TradeCount[];
};
export type CountWorkersApiArg = {
  lat: number;
  lng: number;
  radius?: 5 | 10 | 25 | 50;
};
export type FindWiderRadiusApiResponse = /** status 200 Success */ WiderRadius;
export type FindWiderRadiusApiArg = {
  lat: number;
  lng: number;
  radius?: 5 | 10 | 25 | 50;
  trade: Trade;
  availableNow?: boolean;
  minRating?: number;
};
export type GetWorkerApiResponse = /** status 200 Success */ WorkerDetails;
export type GetWorkerApiArg = {
  id: string;
  lat?: number;
  lng?: number;
};
export type LookUpWorkerApiResponse = /** status 200 Success */ SavedWorker;
export type LookUpWorkerApiArg = {
  lat?: number;
  lng?: number;
  workerLookup: WorkerLookup;
};
export type ListWorkPhotosApiResponse = /** status 200 Success */ WorkPhotoList;
export type ListWorkPhotosApiArg = void;
export type AddWorkPhotoApiResponse = /** status 201 Success */ UploadedPhoto;
export type AddWorkPhotoApiArg = {
  livePhotoUpload: LivePhotoUpload;
};
export type DeleteWorkPhotoApiResponse = unknown;
export type DeleteWorkPhotoApiArg = {
  id: string;
};
export type GetOwnWorkerProfileApiResponse =
  /** status 200 Success */ OwnWorkerProfile;
export type GetOwnWorkerProfileApiArg = void;
export type SaveWorkerProfileApiResponse =
  /** status 200 Success */ OwnWorkerProfile;
export type SaveWorkerProfileApiArg = {
  workerProfileInput: WorkerProfileInput;
};
export type UpdateWorkerProfileApiResponse =
  /** status 200 Success */ OwnWorkerProfile;
export type UpdateWorkerProfileApiArg = {
  workerProfileUpdate: WorkerProfileUpdate;
};
export type UploadProfilePhotoApiResponse =
  /** status 201 Success */ UploadedPhoto;
export type UploadProfilePhotoApiArg = {
  body: {
    photo: Blob;
  };
};
export type CreateOrderApiResponse = /** status 201 Success */ Order;
export type CreateOrderApiArg = {
  orderInput: OrderInput;
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderPage;
export type ListOrdersApiArg = {
  page?: number;
  participantRole: ParticipantRole;
  state?: OrderState;
  group?: OrderGroup;
};
export type GetOrderSummaryApiResponse = /** status 200 Success */ OrderSummary;
export type GetOrderSummaryApiArg = void;
export type MarkOrdersSeenApiResponse = unknown;
export type MarkOrdersSeenApiArg = void;
export type TerminateOrderApiResponse = /** status 200 Success */ Order;
export type TerminateOrderApiArg = {
  id: string;
  terminationInput: TerminationInput;
};
export type RequestOrderCompletionApiResponse = /** status 200 Success */ Order;
export type RequestOrderCompletionApiArg = {
  id: string;
};
export type AcceptOrderApiResponse = /** status 200 Success */ Order;
export type AcceptOrderApiArg = {
  id: string;
};
export type DeclineOrderApiResponse = /** status 200 Success */ Order;
export type DeclineOrderApiArg = {
  id: string;
};
export type CompleteOrderApiResponse = /** status 200 Success */ Order;
export type CompleteOrderApiArg = {
  id: string;
};
export type CancelOrderApiResponse = /** status 200 Success */ Order;
export type CancelOrderApiArg = {
  id: string;
};
export type GetOrderApiResponse = /** status 200 Success */ OrderDetails;
export type GetOrderApiArg = {
  id: string;
};
export type ListNoticesApiResponse = /** status 200 Success */ NoticeList;
export type ListNoticesApiArg = void;
export type MarkNoticesAnnouncedApiResponse = unknown;
export type MarkNoticesAnnouncedApiArg = {
  noticeIds: NoticeIds;
};
export type MarkNoticesSeenApiResponse = unknown;
export type MarkNoticesSeenApiArg = {
  noticeIds: NoticeIds;
};
export type ListContactsApiResponse = /** status 200 Success */ ContactList;
export type ListContactsApiArg = {
  /** Up to 20 ids, separated by commas */
  workerIds: string;
};
export type ListKnownWorkersApiResponse = /** status 200 Success */ ContactList;
export type ListKnownWorkersApiArg = void;
export type UploadReviewPhotoApiResponse =
  /** status 201 Success */ UploadedPhoto;
export type UploadReviewPhotoApiArg = {
  livePhotoUpload: LivePhotoUpload;
};
export type CreateReviewApiResponse = /** status 201 Success */ Review;
export type CreateReviewApiArg = {
  reviewInput: ReviewInput;
};
export type ReplyToReviewApiResponse = /** status 201 Success */ Review;
export type ReplyToReviewApiArg = {
  id: string;
  reviewReplyInput: ReviewReplyInput;
};
export type ListWorkerReviewsApiResponse = /** status 200 Success */ ReviewPage;
export type ListWorkerReviewsApiArg = {
  id: string;
  page?: number;
  maxStars?: number;
};
export type GetOwnRatingApiResponse = /** status 200 Success */ Rating;
export type GetOwnRatingApiArg = void;
export type ListHidesApiResponse = /** status 200 Success */ HidePage;
export type ListHidesApiArg = {
  page?: number;
};
export type CreateHideApiResponse = /** status 201 Success */ Hide;
export type CreateHideApiArg = {
  hideInput: HideInput;
};
export type DeleteHideApiResponse = unknown;
export type DeleteHideApiArg = {
  targetType: HideTargetType;
  targetId: string;
};
export type CreateReportApiResponse = /** status 201 Success */ Report;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type GetReportPhotoApiResponse = /** status 200 Success */ Blob;
export type GetReportPhotoApiArg = {
  fileName: string;
};
export type ListBlocksApiResponse = /** status 200 Success */ BlockPage;
export type ListBlocksApiArg = {
  page?: number;
};
export type CreateBlockApiResponse = /** status 201 Success */ Block;
export type CreateBlockApiArg = {
  blockInput: BlockInput;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  userId: string;
};
export type GetStandingApiResponse = /** status 200 Success */ Standing;
export type GetStandingApiArg = void;
export type ListModerationQueueApiResponse =
  /** status 200 Success */ ModerationQueuePage;
export type ListModerationQueueApiArg = {
  page?: number;
};
export type ListDecisionsApiResponse =
  /** status 200 Success */ ModerationDecisionPage;
export type ListDecisionsApiArg = {
  page?: number;
};
export type CreateDecisionApiResponse =
  /** status 201 Success */ ModerationDecision;
export type CreateDecisionApiArg = {
  moderationDecisionInput: ModerationDecisionInput;
};
export type UndoDecisionApiResponse =
  /** status 200 Success */ ModerationDecision;
export type UndoDecisionApiArg = {
  id: string;
};
export type GetModeratedUserApiResponse =
  /** status 200 Success */ ModeratedUser;
export type GetModeratedUserApiArg = {
  id: string;
};
export type LookUpUserApiResponse = /** status 200 Success */ ModeratedUser;
export type LookUpUserApiArg = {
  userLookupInput: UserLookupInput;
};
export type GetSupportApiResponse = /** status 200 Success */ Support;
export type GetSupportApiArg = void;
export type ListShopsApiResponse = /** status 200 Success */ {
  items: Shop[];
  next_page: number | null;
};
export type ListShopsApiArg = {
  lat: number;
  lng: number;
  type?: ShopType;
  openNow?: boolean;
  page?: number;
};
export type GetShopApiResponse = /** status 200 Success */ Shop;
export type GetShopApiArg = {
  id: string;
  lat?: number;
  lng?: number;
};
export type CreateShopSuggestionApiResponse =
  /** status 201 Success */ ShopSuggestion;
export type CreateShopSuggestionApiArg = {
  shopSuggestionInput: ShopSuggestionInput;
};
export type CreateShopEditApiResponse =
  /** status 201 Success */ ShopSuggestion;
export type CreateShopEditApiArg = {
  shopSuggestionInput: ShopSuggestionInput;
};
export type ListShopSuggestionsApiResponse = /** status 200 Success */ {
  items: ShopSuggestionItem[];
  next_page: number | null;
  open_count: number;
};
export type ListShopSuggestionsApiArg = {
  page?: number;
};
export type ApplyShopSuggestionApiResponse =
  /** status 200 Success */ ShopSuggestion;
export type ApplyShopSuggestionApiArg = {
  id: string;
  body: {
    changes?: {
      name?: string;
      type?: ShopType;
      lat?: number;
      lng?: number;
      address?: string | null;
      phone?: string | null;
      hours?: WeeklyHours | null;
      is_closed?: boolean;
    };
  };
};
export type RejectShopSuggestionApiResponse =
  /** status 200 Success */ ShopSuggestion;
export type RejectShopSuggestionApiArg = {
  id: string;
};
export type UndoShopSuggestionApiResponse =
  /** status 200 Success */ ShopSuggestion;
export type UndoShopSuggestionApiArg = {
  id: string;
};
export type GeocodeAddressApiResponse = /** status 200 Success */ {
  items: GeocodeResult[];
  next_page: number | null;
};
export type GeocodeAddressApiArg = {
  lat?: number;
  lng?: number;
  query: string;
};
export type ListSavedWorkersApiResponse = /** status 200 Success */ {
  items: SavedWorker[];
  next_page: number | null;
};
export type ListSavedWorkersApiArg = {
  lat?: number;
  lng?: number;
  page?: number;
};
export type SaveWorkerApiResponse = unknown;
export type SaveWorkerApiArg = {
  id: string;
};
export type UnsaveWorkerApiResponse = unknown;
export type UnsaveWorkerApiArg = {
  id: string;
};
export type RecordInteractionApiResponse = unknown;
export type RecordInteractionApiArg = {
  id: string;
  interactionInput: InteractionInput;
};
export type GetWorkerStatisticsApiResponse =
  /** status 200 Success */ WorkerStatistics;
export type GetWorkerStatisticsApiArg = void;
export type ErrorCode =
  | "malformed_request"
  | "unauthenticated"
  | "forbidden"
  | "own_content"
  | "account_suspended"
  | "not_found"
  | "display_name_required"
  | "order_state_conflict"
  | "too_many_requests_open"
  | "worker_paused"
  | "worker_deleted"
  | "order_not_completed"
  | "order_already_reviewed"
  | "review_window_closed"
  | "reply_already_exists"
  | "decision_conflict"
  | "reports_changed"
  | "work_photo_limit_reached"
  | "user_blocked"
  | "order_unavailable"
  | "report_limit_reached"
  | "payload_too_large"
  | "photo_too_large"
  | "invalid_value"
  | "objectionable_text"
  | "name_reserved"
  | "invalid_phone"
  | "shop_unchanged"
  | "country_not_supported"
  | "wrong_code"
  | "code_expired"
  | "code_attempts_exhausted"
  | "outside_service_area"
  | "own_profile"
  | "trade_not_offered"
  | "photo_not_an_image"
  | "photo_corrupted"
  | "photo_dimensions_exceeded"
  | "photo_not_available"
  | "photo_stale"
  | "photo_from_future"
  | "update_required"
  | "rate_limited"
  | "internal_error"
  | "database_unavailable"
  | "photo_storage_unavailable"
  | "sms_unavailable";
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    /** For `objectionable_text`: the refused field */
    field?: string;
    attempts_left?: number;
    retry_after_seconds?: number;
  };
};
export type CodePurpose = "sign_in" | "account_deletion";
export type Script = "latin" | "cyrillic";
export type CodeRequest = {
  phone: string;
  purpose?: CodePurpose;
  script?: Script;
};
export type Language = "uz" | "ru" | "en";
export type Account = {
  id: string;
  phone: string;
  display_name: string | null;
  ui_lang: Language;
  ui_script: Script;
  role: "user" | "moderator";
  notifications_enabled: boolean;
  has_worker_profile: boolean;
};
export type SignInResult = {
  token: string;
  user: Account;
};
export type CodeVerification = {
  phone: string;
  code: string;
};
export type AccountUpdate = {
  display_name?: string;
  ui_lang?: Language;
  ui_script?: Script;
  notifications_enabled?: boolean;
};
export type AccountDeletion = {
  code: string;
};
export type ListCounts = {
  saved_worker_count: number;
  hide_count: number;
  block_count: number;
};
export type Place = {
  id: string;
  name_uz: string;
  name_ru: string;
  name_en: string;
  lat: number;
  lng: number;
  city_id: string;
  kind: "city" | "district" | "town";
};
export type City = {
  id: string;
  name_uz: string;
  name_ru: string;
  name_en: string;
  lat: number;
  lng: number;
  service_radius_km: number;
  time_zone: string;
};
export type PhotoSize = "avatar" | "card" | "tile" | "cover";
export type Trade =
  | "plumber"
  | "electrician"
  | "welder"
  | "air_conditioning"
  | "carpenter"
  | "painter"
  | "appliance"
  | "general_laborer"
  | "day_laborer";
export type WorkerCard = {
  id: string;
  display_name: string;
  photo_url: string | null;
  trades: Trade[];
  rating_avg: number | null;
  rating_count: number;
  /** Null when the request has no centre */
  distance_km: number | null;
  /** Null when the worker keeps it private */
  phone: string | null;
  /** Thumbnails of the latest three reviews */
  job_photo_urls: string[];
  /** The call-out price, in soʻm */
  price_from: number | null;
  /** False without working hours */
  is_available_now: boolean;
  /** Null when the worker is unavailable, or available at all hours */
  available_until: string | null;
};
export type TradeCount = {
  trade: Trade;
  /** Counting stops at 100 */
  count: number;
};
export type WiderRadius = {
  /** Null when no wider radius has workers */
  radius: (5 | 10 | 25 | 50) | null;
  /** Counting stops at 100 */
  count: number;
};
export type TimeRangeOutput = {
  opens_at: string;
  closes_at: string;
};
export type WeeklyHoursOutput = {
  monday: TimeRangeOutput[];
  tuesday: TimeRangeOutput[];
  wednesday: TimeRangeOutput[];
  thursday: TimeRangeOutput[];
  friday: TimeRangeOutput[];
  saturday: TimeRangeOutput[];
  sunday: TimeRangeOutput[];
};
export type StarCount = {
  stars: number;
  count: number;
};
export type WorkPhoto = {
  id: string;
  photo_url: string;
};
export type WorkerDetails = {
  id: string;
  display_name: string;
  photo_url: string | null;
  trades: Trade[];
  rating_avg: number | null;
  rating_count: number;
  /** Null when the request has no centre */
  distance_km: number | null;
  /** Null when the worker keeps it private */
  phone: string | null;
  /** Thumbnails of the latest three reviews */
  job_photo_urls: string[];
  /** The call-out price, in soʻm */
  price_from: number | null;
  /** False without working hours */
  is_available_now: boolean;
  /** Null when the worker is unavailable, or available at all hours */
  available_until: string | null;
  description: string;
  original_description: string;
  description_lang: Language;
  translation_unavailable: boolean;
  completed_job_count: number;
  /** Without unfinished jobs accepted in the last 7 days */
  accepted_job_count: number;
  working_hours: WeeklyHoursOutput | null;
  is_taking_orders: boolean;
  is_saved: boolean;
  /** Whether the caller has hidden this worker */
  is_hidden: boolean;
  /** The different clients behind rating_count */
  reviewer_count: number;
  /** From 5 stars down to 1 */
  rating_distribution: StarCount[];
  /** Without those of hidden authors */
  review_photo_count: number;
  /** Taken by the worker, oldest first. The first is the cover. */
  work_photos: WorkPhoto[];
  /** Relative to the API unless PUBLIC_URL is set */
  share_url: string;
  created_at: string;
};
export type SavedWorker = {
  id: string;
  display_name: string;
  photo_url: string | null;
  trades: Trade[];
  rating_avg: number | null;
  rating_count: number;
  /** Null when the request has no centre */
  distance_km: number | null;
  /** Null when the worker keeps it private */
  phone: string | null;
  /** Thumbnails of the latest three reviews */
  job_photo_urls: string[];
  /** The call-out price, in soʻm */
  price_from: number | null;
  /** False without working hours */
  is_available_now: boolean;
  /** Null when the worker is unavailable, or available at all hours */
  available_until: string | null;
  is_taking_orders: boolean;
};
export type WorkerLookup = {
  phone: string;
};
export type WorkPhotoList = {
  items: WorkPhoto[];
  max_count: number;
};
export type UploadedPhoto = {
  photo_url: string;
};
export type LivePhotoUpload = {
  photo: Blob;
  captured_at: string;
};
export type WorkerProfileStatus =
  "active" | "suspended" | "edit_required" | "pending_approval";
export type OwnWorkerProfile = {
  user_id: string;
  trades: Trade[];
  description: string;
  description_lang: Language;
  area_lat: number;
  area_lng: number;
  area_radius_km: number;
  show_phone: boolean;
  photo_url: string | null;
  working_hours: WeeklyHoursOutput | null;
  price_from: number | null;
  is_taking_orders: boolean;
  status: WorkerProfileStatus;
  /** False while the work area overlaps no city's service area */
  is_in_service_area: boolean;
  rating_avg: number | null;
  rating_count: number;
};
export type TimeRange = {
  opens_at: string;
  closes_at: string;
};
export type WeeklyHours = {
  monday: TimeRange[];
  tuesday: TimeRange[];
  wednesday: TimeRange[];
  thursday: TimeRange[];
  friday: TimeRange[];
  saturday: TimeRange[];
  sunday: TimeRange[];
};
export type WorkerProfileInput = {
  trades: Trade[];
  description: string;
  description_lang: Language;
  area_lat: number;
  area_lng: number;
  /** Omit to keep the current radius */
  area_radius_km?: number;
  /** Omit to keep the current setting */
  show_phone?: boolean;
  /** Omit to keep the current photo; null removes it */
  photo_url?: string | null;
  /** Omit to keep the current hours; null removes them */
  working_hours?: WeeklyHours | null;
  /** In soʻm. Omit to keep the current price; null removes it */
  price_from?: number | null;
};
export type WorkerProfileUpdate = {
  trades?: Trade[];
  description?: string;
  description_lang?: Language;
  area_lat?: number;
  area_lng?: number;
  /** Omit to keep the current radius */
  area_radius_km?: number;
  /** Omit to keep the current setting */
  show_phone?: boolean;
  /** Omit to keep the current photo; null removes it */
  photo_url?: string | null;
  /** An omitted day keeps its current hours; null removes all hours */
  working_hours?: {
    monday?: TimeRange[];
    tuesday?: TimeRange[];
    wednesday?: TimeRange[];
    thursday?: TimeRange[];
    friday?: TimeRange[];
    saturday?: TimeRange[];
    sunday?: TimeRange[];
  } | null;
  /** In soʻm. Omit to keep the current price; null removes it */
  price_from?: number | null;
  is_taking_orders?: boolean;
};
export type OrderState =
  | "requested"
  | "accepted"
  | "declined"
  | "completed"
  | "reviewed"
  | "cancelled";
export type District = {
  name_uz: string;
  name_ru: string;
  name_en: string;
};
export type ParticipantRole = "client" | "worker";
export type CancellationReason =
  | "not_needed"
  | "no_show"
  | "unfinished"
  | "withdrawn"
  | "client_unreachable"
  | "suspension"
  | "deletion"
  | "block";
export type OrderParticipant = {
  id: string;
  display_name: string;
  /** Null unless this order shares it now */
  phone: string | null;
  photo_url: string | null;
};
export type Order = {
  id: string;
  state: OrderState;
  trade: Trade;
  note: string;
  /** For the client while the order is open, and the worker while it is accepted */
  address: string | null;
  address_lat: number | null;
  address_lng: number | null;
  /** The nearest to the point, while open */
  district: District | null;
  client_id: string;
  worker_id: string;
  created_at: string;
  /** The last change of state */
  updated_at: string;
  accepted_at: string | null;
  completed_at: string | null;
  completion_requested_at: string | null;
  /** The party whose action, suspension or deletion cancelled the order */
  cancelled_by: ParticipantRole | null;
  /** Null for a withdrawn request. Only the blocker sees `block`. */
  cancellation_reason: CancellationReason | null;
  /** Null unless the order can be reviewed now */
  review_deadline: string | null;
  /** Accepted over 7 days ago and not completed */
  is_overdue: boolean;
  /** Whether the caller blocks the other party */
  has_blocked: boolean;
  /** Null when deleted */
  client: OrderParticipant | null;
  /** Null when deleted */
  worker: OrderParticipant | null;
};
export type OrderInput = {
  worker_id: string;
  trade: Trade;
  note?: string;
  address?: string | null;
  address_lat?: number | null;
  address_lng?: number | null;
};
export type OrderPage = {
  items: Order[];
  next_page: number | null;
};
export type OrderGroup = "active" | "history";
export type ReviewReminder = {
  order_id: string;
  worker_name: string;
  remind_at: string;
};
export type OrderSummary = {
  client_active_count: number;
  reviewable_count: number;
  worker_active_count: number;
  worker_requested_count: number;
  worker_overdue_count: number;
  /** For the app to schedule: a day after each unreviewed completion */
  review_reminders: ReviewReminder[];
};
export type TerminationReason =
  "not_needed" | "no_show" | "unfinished" | "withdrawn" | "client_unreachable";
export type TerminationInput = {
  reason: TerminationReason;
};
export type UserName = {
  id: string;
  display_name: string;
};
export type ReviewReply = {
  text: string;
  created_at: string;
};
export type Review = {
  id: string;
  worker_id: string;
  trade: Trade;
  stars: number;
  comment: string;
  /** Null when the author is deleted */
  photo_url: string | null;
  thumbnail_url: string | null;
  created_at: string;
  /** Null when deleted */
  author: UserName | null;
  /** 2 for the author's second job with this worker */
  order_number: number;
  reply: ReviewReply | null;
  /** Whether the caller can still post the one reply */
  can_reply: boolean;
};
export type ContactOrder = {
  id: string;
  state: OrderState;
  trade: Trade;
  note: string;
  created_at: string;
  /** The last change of state */
  updated_at: string;
};
export type Contact = {
  id: string;
  display_name: string;
  photo_url: string | null;
  /** Null when it is private to the viewer */
  phone: string | null;
  trades: Trade[];
  rating_avg: number | null;
  rating_count: number;
  is_taking_orders: boolean;
  /** The viewer's newest open order with them, or else the newest one */
  latest_order: ContactOrder | null;
};
export type OrderDetails = {
  id: string;
  state: OrderState;
  trade: Trade;
  note: string;
  /** For the client while the order is open, and the worker while it is accepted */
  address: string | null;
  address_lat: number | null;
  address_lng: number | null;
  /** The nearest to the point, while open */
  district: District | null;
  client_id: string;
  worker_id: string;
  created_at: string;
  /** The last change of state */
  updated_at: string;
  accepted_at: string | null;
  completed_at: string | null;
  completion_requested_at: string | null;
  /** The party whose action, suspension or deletion cancelled the order */
  cancelled_by: ParticipantRole | null;
  /** Null for a withdrawn request. Only the blocker sees `block`. */
  cancellation_reason: CancellationReason | null;
  /** Null unless the order can be reviewed now */
  review_deadline: string | null;
  /** Accepted over 7 days ago and not completed */
  is_overdue: boolean;
  /** Whether the caller blocks the other party */
  has_blocked: boolean;
  /** Null when deleted */
  client: OrderParticipant | null;
  /** Null when deleted */
  worker: OrderParticipant | null;
  /** Also null once it has been removed */
  review: Review | null;
  /** For the client, while the worker's profile is visible to them */
  worker_contact: Contact | null;
};
export type NoticeKind =
  | "order_requested"
  | "order_accepted"
  | "order_declined"
  | "order_completed"
  | "order_cancelled"
  | "order_reviewed"
  | "completion_requested"
  | "review_replied"
  | "review_removed"
  | "reply_removed"
  | "photo_removed"
  | "profile_suspended"
  | "edit_required"
  | "profile_approved"
  | "account_suspended"
  | "decision_undone";
export type Notice = {
  id: string;
  kind: NoticeKind;
  created_at: string;
  is_announced: boolean;
  /** Null for a moderation decision */
  order: {
    id: string;
    trade: Trade;
    participant_role: ParticipantRole;
    /** Null when deleted */
    other_party_name: string | null;
  } | null;
};
export type NoticeList = {
  items: Notice[];
};
export type NoticeIds = {
  notice_ids: string[];
};
export type ContactList = {
  items: Contact[];
};
export type ReviewInput = {
  order_id: string;
  stars: number;
  comment?: string;
  photo_url: string;
};
export type ReviewReplyInput = {
  text: string;
};
export type ReviewPage = {
  items: Review[];
  next_page: number | null;
};
export type Rating = {
  average: number | null;
  count: number;
  /** From 5 stars down to 1 */
  distribution: StarCount[];
};
export type HideTargetType = "worker" | "shop" | "review_author";
export type ShopType =
  | "plumbing"
  | "electrical"
  | "metal"
  | "electronics"
  | "building_materials"
  | "paint"
  | "tools";
export type Hide = {
  target_type: HideTargetType;
  target_id: string;
  display_name: string;
  photo_url: string | null;
  shop_type: ShopType | null;
  created_at: string;
};
export type HidePage = {
  items: Hide[];
  next_page: number | null;
};
export type HideInput = {
  target_type: HideTargetType;
  target_id: string;
};
export type StoredReportTargetType =
  "worker" | "shop" | "review" | "order" | "deleted_account";
export type ReportReason = "fake" | "abusive" | "wrong_info" | "spam" | "other";
export type ReportSubject = "review" | "reply" | "photo" | "client" | "worker";
export type AutomaticReportRule =
  "repeat_client" | "new_accounts" | "returning_account";
export type ReportState = "open" | "dismissed" | "actioned";
export type Report = {
  target_type: StoredReportTargetType;
  target_id: string;
  id: string;
  /** The first of `reasons` */
  reason: ReportReason;
  reasons: ReportReason[];
  /** Every text sent, joined by line breaks */
  text: string | null;
  subjects: ReportSubject[];
  /** Null for a user's report */
  automatic_rule: AutomaticReportRule | null;
  /** The reviews that `automatic_rule` found */
  review_count: number | null;
  state: ReportState;
  created_at: string;
};
export type ReportTargetType = "worker" | "shop" | "review" | "order";
export type ReportInput = {
  target_type: ReportTargetType;
  target_id: string;
  reason: ReportReason;
  text?: string | null;
  /** For a review: whether the report is about it or its reply */
  subject?: "review" | "reply";
  /** For a worker: the work photo that the report is about */
  photo_url?: string;
};
export type Block = {
  user_id: string;
  /** Null when deleted */
  display_name: string | null;
  photo_url: string | null;
  created_at: string;
};
export type BlockPage = {
  items: Block[];
  next_page: number | null;
};
export type BlockInput = {
  user_id: string;
};
export type RestrictionKind =
  "account_suspended" | "suspended" | "edit_required" | "pending_approval";
export type Restriction = {
  kind: RestrictionKind;
  reason: ReportReason;
  comment: string | null;
};
export type ModerationAction =
  | "dismiss"
  | "remove_review"
  | "remove_reviews"
  | "remove_reply"
  | "remove_photo"
  | "require_edit"
  | "approve_profile"
  | "suspend_profile"
  | "suspend_account"
  | "restore_account"
  | "suspend_phone"
  | "hide_shop";
export type OwnDecision = {
  id: string;
  action: ModerationAction;
  reason: ReportReason;
  comment: string | null;
  /** The removed review or reply */
  review_text: string | null;
  created_at: string;
};
export type Standing = {
  restrictions: Restriction[];
  /** The latest 100 that were not undone, newest first */
  decisions: OwnDecision[];
};
export type ReasonCount = {
  reason: ReportReason;
  count: number;
};
export type ReportSnapshot = {
  name: string | null;
  text: string | null;
  photo_url: string | null;
  thumbnail_url: string | null;
  /** The `photo_url` for `remove_photo`, while the profile shows it */
  work_photo_url: string | null;
  created_at: string;
};
export type WorkerPreview = {
  type: "worker";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  display_name: string;
  photo_url: string | null;
  work_photo_urls: string[];
  trades: Trade[];
  description: string;
  rating_avg: number | null;
  rating_count: number;
  profile_status: WorkerProfileStatus;
};
export type ShopPreview = {
  type: "shop";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  name: string;
  shop_type: ShopType;
  address: string | null;
  phone: string | null;
  hours: WeeklyHoursOutput | null;
};
export type ReviewPreview = {
  trade: Trade;
  stars: number;
  comment: string;
  /** Null when the author is deleted */
  photo_url: string | null;
  thumbnail_url: string | null;
  created_at: string;
  /** Null when deleted */
  author: UserName | null;
  reply: ReviewReply | null;
  type: "review";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  worker: UserName;
  is_worker_active: boolean;
  is_reply_removed: boolean;
};
export type OrderPreview = {
  trade: Trade;
  note: string;
  state: OrderState;
  created_at: string;
  /** The last change of state */
  updated_at: string;
  accepted_at: string | null;
  completed_at: string | null;
  /** The party whose action, suspension or deletion cancelled the order */
  cancelled_by: ParticipantRole | null;
  /** Null for a withdrawn request. Only the blocker sees `block`. */
  cancellation_reason: CancellationReason | null;
  type: "order";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  /** Null without a profile */
  profile_status: WorkerProfileStatus | null;
  is_account_suspended: boolean;
  client: UserName;
  worker: UserName;
};
export type UserPreview = {
  type: "user";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  /** Null without a profile */
  profile_status: WorkerProfileStatus | null;
  is_account_suspended: boolean;
  /** Null until the user enters one */
  display_name: string | null;
  photo_url: string | null;
  created_at: string;
};
export type DeletedAccountPreview = {
  type: "deleted_account";
  id: string;
  /** False while other users cannot see the target */
  is_visible: boolean;
  /** Null without a profile */
  profile_status: WorkerProfileStatus | null;
  is_account_suspended: boolean;
  deleted_at: string;
  /** The account that has the phone number now */
  successor_id: string | null;
};
export type TargetPreview =
  | WorkerPreview
  | ShopPreview
  | ReviewPreview
  | OrderPreview
  | UserPreview
  | DeletedAccountPreview;
export type ModerationQueueItem = {
  target_type: StoredReportTargetType;
  target_id: string;
  is_priority: boolean;
  report_count: number;
  last_reported_at: string;
  /** Most frequent first */
  reason_counts: ReasonCount[];
  /** The latest 20, newest first */
  reports: Report[];
  snapshots: ReportSnapshot[];
  /** Null when the target no longer exists */
  preview: TargetPreview | null;
  /** What the caller may decide; empty for their own content */
  actions: ModerationAction[];
};
export type ModerationQueuePage = {
  items: ModerationQueueItem[];
  next_page: number | null;
  /** The number of items on all pages */
  open_count: number;
};
export type DecisionTargetType =
  "worker" | "shop" | "review" | "order" | "deleted_account" | "user";
export type ModerationDecision = {
  target_type: DecisionTargetType;
  target_id: string;
  id: string;
  action: ModerationAction;
  reason: ReportReason;
  comment: string | null;
  /** The reviews that the decision concerns */
  review_count: number;
  /** Null when deleted */
  moderator: UserName | null;
  created_at: string;
  undone_at: string | null;
  can_undo: boolean;
  /** The latest 20, newest first */
  reports: Report[];
  snapshots: ReportSnapshot[];
  /** Null when the target no longer exists */
  preview: TargetPreview | null;
};
export type ModerationDecisionPage = {
  items: ModerationDecision[];
  next_page: number | null;
};
export type ModerationDecisionInput = {
  target_type: DecisionTargetType;
  target_id: string;
  action: ModerationAction;
  /** Shown to the person. Defaults to the most frequent in the resolved reports. */
  reason?: ReportReason;
  /** Shown to the person */
  comment?: string;
  /** The reports that the moderator saw. Defaults to every open one. */
  report_ids?: string[];
  /** As the moderator saw it. A report that was sent or added to later stays open. */
  last_reported_at?: string;
  /** For `remove_reviews`: reviews by or of the user */
  review_ids?: string[];
  /** For `remove_photo` */
  photo_url?: string;
};
export type ModeratedReview = {
  id: string;
  /** Null when deleted */
  other_party: UserName | null;
  stars: number;
  comment: string;
  photo_url: string | null;
  thumbnail_url: string | null;
  is_removed: boolean;
  ordered_at: string;
  created_at: string;
};
export type ModeratedUser = {
  id: string;
  /** Null without a profile */
  profile_status: WorkerProfileStatus | null;
  is_account_suspended: boolean;
  /** Null until the user enters one */
  display_name: string | null;
  photo_url: string | null;
  created_at: string;
  received_review_count: number;
  reviewer_count: number;
  given_review_count: number;
  reviewed_worker_count: number;
  /** Set when a suspended account with this phone number was deleted */
  earlier_suspension_reason: ReportReason | null;
  /** At most 50: visible ones first, then newest first */
  received_reviews: ModeratedReview[];
  /** At most 50: visible ones first, then newest first */
  given_reviews: ModeratedReview[];
  open_report_count: number;
  last_reported_at: string | null;
  /** At most 20: open ones first */
  reports: Report[];
  /** The latest 20, newest first */
  decisions: ModerationDecision[];
  /** For the target type `worker` */
  profile_actions: ModerationAction[];
  /** For the target type `user` */
  account_actions: ModerationAction[];
};
export type UserLookupInput = {
  phone: string;
};
export type Support = {
  /** A phone number, email address or link */
  contact: string;
  /** For the privacy text */
  operator_name: string | null;
  play_store_url: string | null;
  app_store_url: string | null;
};
export type OpenStatus = {
  state: "open" | "closes_soon" | "closed";
  valid_until: string | null;
};
export type Weekday =
  | "monday"
  | "tuesday"
  | "wednesday"
  | "thursday"
  | "friday"
  | "saturday"
  | "sunday";
export type Shop = {
  id: string;
  name: string;
  type: ShopType;
  address: string | null;
  district: string | null;
  district_id: string | null;
  near_street: string | null;
  phone: string | null;
  lat: number;
  lng: number;
  hours: WeeklyHoursOutput | null;
  open_status: OpenStatus | null;
  today: Weekday;
  today_holiday_hours: TimeRangeOutput[] | null;
  overnight_closes_at: string | null;
  distance_km: number | null;
};
export type ShopSuggestionState = "open" | "applied" | "rejected" | "undone";
export type ShopChanges = {
  name?: string;
  type?: ShopType;
  lat?: number;
  lng?: number;
  address?: string | null;
  phone?: string | null;
  hours?: WeeklyHoursOutput | null;
  is_closed?: boolean;
};
export type ShopSuggestion = {
  id: string;
  shop_id: string | null;
  state: ShopSuggestionState;
  changes: ShopChanges;
  created_at: string;
};
export type ShopSuggestionInput = {
  name?: string;
  type?: ShopType;
  lat?: number;
  lng?: number;
  address?: string | null;
  phone?: string | null;
  hours?: WeeklyHours | null;
  is_closed?: boolean;
  shop_id?: string;
};
export type ShopFields = {
  name: string;
  type: ShopType;
  lat: number;
  lng: number;
  address: string | null;
  phone: string | null;
  hours: WeeklyHoursOutput | null;
  is_closed: boolean;
};
export type ShopSuggestionItem = {
  id: string;
  shop_id: string | null;
  state: ShopSuggestionState;
  changes: ShopChanges;
  created_at: string;
  is_direct_edit: boolean;
  decided_at: string | null;
  previous: ShopFields | null;
  duplicate: {
    id: string;
    name: string;
    distance_m: number;
  } | null;
  can_apply: boolean;
  can_undo: boolean;
};
export type LocationKind =
  | "city"
  | "district"
  | "town"
  | "street"
  | "neighborhood"
  | "metro_station"
  | "bazaar"
  | "bus_stop"
  | "railway_station"
  | "airport"
  | "school"
  | "college"
  | "university"
  | "clinic"
  | "hospital"
  | "hotel"
  | "place_of_worship"
  | "museum"
  | "theater"
  | "cinema"
  | "park"
  | "shopping_mall"
  | "landmark";
export type GeocodeResult = {
  label: string;
  name: string;
  name_uz: string;
  name_ru: string;
  name_en: string;
  district: string | null;
  kind: LocationKind;
  lat: number;
  lng: number;
};
export type InteractionKind = "view" | "call";
export type InteractionInput = {
  kind: InteractionKind;
};
export type DailyStatistics = {
  /** In the time zone of the worker's city */
  date: string;
  /** People who opened the profile */
  view_count: number;
  /** People who tapped Call */
  call_count: number;
  /** Orders recorded, whatever their state is now */
  order_count: number;
};
export type WorkerStatistics = {
  /** Seven days, ending today */
  days: DailyStatistics[];
};
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useGetListCountsQuery,
  useListPlacesQuery,
  useListCitiesQuery,
  useGetPhotoQuery,
  useSearchWorkersQuery,
  useCountWorkersQuery,
  useFindWiderRadiusQuery,
  useGetWorkerQuery,
  useLookUpWorkerMutation,
  useListWorkPhotosQuery,
  useAddWorkPhotoMutation,
  useDeleteWorkPhotoMutation,
  useGetOwnWorkerProfileQuery,
  useSaveWorkerProfileMutation,
  useUpdateWorkerProfileMutation,
  useUploadProfilePhotoMutation,
  useCreateOrderMutation,
  useListOrdersQuery,
  useGetOrderSummaryQuery,
  useMarkOrdersSeenMutation,
  useTerminateOrderMutation,
  useRequestOrderCompletionMutation,
  useAcceptOrderMutation,
  useDeclineOrderMutation,
  useCompleteOrderMutation,
  useCancelOrderMutation,
  useGetOrderQuery,
  useListNoticesQuery,
  useMarkNoticesAnnouncedMutation,
  useMarkNoticesSeenMutation,
  useListContactsQuery,
  useListKnownWorkersQuery,
  useUploadReviewPhotoMutation,
  useCreateReviewMutation,
  useReplyToReviewMutation,
  useListWorkerReviewsQuery,
  useGetOwnRatingQuery,
  useListHidesQuery,
  useCreateHideMutation,
  useDeleteHideMutation,
  useCreateReportMutation,
  useGetReportPhotoQuery,
  useListBlocksQuery,
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useGetStandingQuery,
  useListModerationQueueQuery,
  useListDecisionsQuery,
  useCreateDecisionMutation,
  useUndoDecisionMutation,
  useGetModeratedUserQuery,
  useLookUpUserMutation,
  useGetSupportQuery,
  useListShopsQuery,
  useGetShopQuery,
  useCreateShopSuggestionMutation,
  useCreateShopEditMutation,
  useListShopSuggestionsQuery,
  useApplyShopSuggestionMutation,
  useRejectShopSuggestionMutation,
  useUndoShopSuggestionMutation,
  useGeocodeAddressQuery,
  useListSavedWorkersQuery,
  useSaveWorkerMutation,
  useUnsaveWorkerMutation,
  useRecordInteractionMutation,
  useGetWorkerStatisticsQuery,
} = injectedRtkApi;
