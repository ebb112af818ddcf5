import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { capturedPhotoSchema, type CapturedPhoto } from "./captureSlice";

export const workPhotoSchema = z.object({ pendingPhoto: capturedPhotoSchema.nullable() });

/** The work photo that is taken and that the server has neither stored nor refused. */
export const workPhotoSlice = createSlice({
  name: "workPhoto",
  initialState: { pendingPhoto: null as CapturedPhoto | null },
  reducers: {
    workPhotoTaken(state, action: PayloadAction<CapturedPhoto>) {
      state.pendingPhoto = action.payload;
    },
    workPhotoCleared(state, { payload: photo }: PayloadAction<CapturedPhoto>) {
      if (state.pendingPhoto?.capturedAt === photo.capturedAt) state.pendingPhoto = null;
    },
  },
});

export const { workPhotoTaken, workPhotoCleared } = workPhotoSlice.actions;
