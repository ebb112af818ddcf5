import { createSlice, isRejectedWithValue, type PayloadAction } from "@reduxjs/toolkit";
import { hasFailureCode } from "@/api/failures";
import { api } from "@/api/generated/endpoints";

export type SessionEndReason = "expired" | "deleted";

interface SessionState {
  /** False until stored state and the token have been read. */
  isRestored: boolean;
  token: string | null;
  /** The user chose "I offer services" in Profile setup. */
  isWorkerSetupPending: boolean;
  /** Why the last session ended, unless the user signed out. */
  endReason?: SessionEndReason;
  /** The server no longer serves this version of the app. */
  isUpdateRequired: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  token: null,
  isWorkerSetupPending: false,
  isUpdateRequired: false,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      isRestored: true,
      token: action.payload,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason | undefined>) => ({
      ...initialState,
      isRestored: true,
      endReason: action.payload,
    }),
    workerSetupPendingChanged(state, action: PayloadAction<boolean>) {
      state.isWorkerSetupPending = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isRejectedWithValue, (state, { payload: error }) => {
        if (hasFailureCode(error, "update_required")) state.isUpdateRequired = true;
      })
      .addMatcher(api.endpoints.getAccount.matchFulfilled, (state) => {
        state.isUpdateRequired = false;
      }),
});

export const { sessionStarted, sessionEnded, workerSetupPendingChanged } = sessionSlice.actions;
