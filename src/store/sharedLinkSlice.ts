import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const sharedLinkSchema = z.object({ workerId: z.string().nullable() });

/** The worker whose link opened the app. It waits here through sign-in, and through a restart. */
export const sharedLinkSlice = createSlice({
  name: "sharedLink",
  initialState: { workerId: null as string | null },
  reducers: {
    linkedWorkerChanged(state, action: PayloadAction<string | null>) {
      state.workerId = action.payload;
    },
  },
});

export const { linkedWorkerChanged } = sharedLinkSlice.actions;
