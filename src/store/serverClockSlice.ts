import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

/** The Date header has whole seconds and arrives late, so smaller differences are noise. */
const MIN_OFFSET_CHANGE_MS = 3000;

export const serverClockSchema = z.object({ offsetMs: z.number() });

/** How far the server's clock is ahead of the phone's, which is often wrong. It is stored for offline launches. */
export const serverClockSlice = createSlice({
  name: "serverClock",
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) >= MIN_OFFSET_CHANGE_MS) state.offsetMs = offsetMs;
    },
  },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
