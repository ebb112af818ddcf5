import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * The values of the worker's form, set while the camera is open. At start-up they mean that Android
 * killed the app meanwhile.
 */
export const workerDraftSlice = createSlice({
  name: "workerDraft",
  initialState: { values: null as object | null },
  reducers: {
    workerDraftChanged(state, action: PayloadAction<object | null>) {
      state.values = action.payload;
    },
  },
});

export const { workerDraftChanged } = workerDraftSlice.actions;
