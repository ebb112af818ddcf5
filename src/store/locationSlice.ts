import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** "unavailable": permission is granted, but no position arrived in time. */
type LocationStatus = "locating" | "located" | "unavailable" | "askable" | "blocked";

export const locationSlice = createSlice({
  name: "location",
  initialState: { status: "locating" as LocationStatus },
  reducers: {
    locationStatusChanged(state, action: PayloadAction<LocationStatus>) {
      state.status = action.payload;
    },
  },
});

export const { locationStatusChanged } = locationSlice.actions;
