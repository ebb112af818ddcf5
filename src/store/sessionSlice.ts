import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
  /** False until stored state and the token have been read. */
  isRestored: boolean;
  token: string | null;
  /** The user chose "I offer services" in Profile setup. */
  isWorkerSetupPending: boolean;
}

const initialState: SessionState = { isRestored: false, token: null, isWorkerSetupPending: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      isRestored: true,
      token: action.payload,
    }),
    sessionEnded: () => ({ ...initialState, isRestored: true }),
    workerSetupPendingChanged(state, action: PayloadAction<boolean>) {
      state.isWorkerSetupPending = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, workerSetupPendingChanged } = sessionSlice.actions;
