import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const capturedPhotoSchema = z.object({
  fileUri: z.string(),
  /** By the server's clock. The server recognizes a repeated upload by it. */
  capturedAt: z.string(),
});

export type CapturedPhoto = z.infer<typeof capturedPhotoSchema>;

const captureRouteSchema = z.discriminatedUnion("name", [
  z.object({ name: z.literal("ReviewComposer"), params: z.object({ orderId: z.string() }) }),
  z.object({ name: z.literal("WorkPhotos") }),
  z.object({ name: z.literal("WorkerSetup") }),
]);
export type CaptureRoute = z.infer<typeof captureRouteSchema>;

export const captureSchema = z.object({ route: captureRouteSchema.nullable() });

/** The screen whose camera is open. At start-up it means that Android killed the app meanwhile. */
export const captureSlice = createSlice({
  name: "capture",
  initialState: { route: null as CaptureRoute | null },
  reducers: {
    captureRouteChanged(state, action: PayloadAction<CaptureRoute | null>) {
      state.route = action.payload;
    },
  },
});

export const { captureRouteChanged } = captureSlice.actions;
