import { combineSlices, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { api } from "../api/generated/endpoints";
import type { RequestContext } from "../api/requestContext";
import { locationSlice } from "./locationSlice";
import { orderPromptSlice } from "./orderPromptSlice";
import { preferencesSlice } from "./preferencesSlice";
import { recentCallsSlice } from "./recentCallsSlice";
import { reviewDraftsSlice } from "./reviewDraftsSlice";
import { searchSlice } from "./searchSlice";
import { serverClockSlice } from "./serverClockSlice";
import { sessionEnded, sessionSlice } from "./sessionSlice";

const combinedReducer = combineSlices(
  api,
  sessionSlice,
  preferencesSlice,
  searchSlice,
  locationSlice,
  recentCallsSlice,
  orderPromptSlice,
  reviewDraftsSlice,
  serverClockSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  RequestContext,
  UnknownAction
>;

/** The end of a session resets every slice but the preferences. `endSession` resets the API cache. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const isReset = state !== undefined && sessionEnded.match(action);
  return combinedReducer(
    isReset ? { api: state.api, preferences: state.preferences } : state,
    action,
  );
}
