import { combineSlices, isAnyOf, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { api } from "@/api/generated/endpoints";
import type { RequestContext } from "@/api/requestContext";
import { captureSlice } from "./captureSlice";
import { lastAddressSlice } from "./lastAddressSlice";
import { locationSlice } from "./locationSlice";
import { orderPromptOpened, orderPromptSlice } from "./orderPromptSlice";
import { preferencesSlice } from "./preferencesSlice";
import { recentCallsSlice } from "./recentCallsSlice";
import { reviewDraftChanged, reviewDraftsSlice } from "./reviewDraftsSlice";
import { searchSlice } from "./searchSlice";
import { serverClockSlice } from "./serverClockSlice";
import { sessionEnded, sessionSlice } from "./sessionSlice";
import { sharedLinkSlice } from "./sharedLinkSlice";
import { verificationSlice } from "./verificationSlice";
import { workerDraftChanged, workerDraftSlice } from "./workerDraftSlice";
import { workPhotoSlice, workPhotoTaken } from "./workPhotoSlice";

const combinedReducer = combineSlices(
  api,
  sessionSlice,
  verificationSlice,
  preferencesSlice,
  searchSlice,
  locationSlice,
  recentCallsSlice,
  orderPromptSlice,
  lastAddressSlice,
  reviewDraftsSlice,
  workerDraftSlice,
  workPhotoSlice,
  captureSlice,
  sharedLinkSlice,
  serverClockSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  RequestContext,
  UnknownAction
>;

const isUserContentAction = isAnyOf(
  orderPromptOpened,
  reviewDraftChanged,
  workerDraftChanged,
  workPhotoTaken,
);

/** The end of a session resets every slice but the preferences. `endSession` resets the API cache. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && sessionEnded.match(action)) {
    // A launch without a token ends no session, and keeps the code and the link that were pending.
    const { verification, sharedLink } = state;
    const pendingState = state.session.isRestored ? {} : { verification, sharedLink };
    return combinedReducer(
      { api: state.api, preferences: state.preferences, ...pendingState },
      action,
    );
  }

  // The dialer or the camera can return after the session has ended.
  if (isUserContentAction(action) && state?.session.token === null) return state;
  return combinedReducer(state, action);
}
