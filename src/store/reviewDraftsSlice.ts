import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { capturedPhotoSchema } from "./captureSlice";

const draftPhotoSchema = capturedPhotoSchema.extend({
  /** Null until the upload has succeeded. */
  photoUrl: z.string().nullable(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

const reviewDraftSchema = z.object({
  stars: z.number(),
  comment: z.string(),
  photo: draftPhotoSchema.nullable(),
});
type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export const reviewDraftsSchema = z.object({ byOrderId: z.record(z.string(), reviewDraftSchema) });

export const EMPTY_REVIEW_DRAFT: ReviewDraft = { stars: 0, comment: "", photo: null };

const initialState: z.infer<typeof reviewDraftsSchema> = { byOrderId: {} };

export const reviewDraftsSlice = createSlice({
  name: "reviewDrafts",
  initialState,
  reducers: {
    reviewDraftChanged(
      { byOrderId },
      {
        payload: { orderId, ...changes },
      }: PayloadAction<{ orderId: string } & Partial<ReviewDraft>>,
    ) {
      byOrderId[orderId] = { ...EMPTY_REVIEW_DRAFT, ...byOrderId[orderId], ...changes };
    },
    reviewPhotoUploaded(
      { byOrderId },
      { payload }: PayloadAction<{ orderId: string; fileUri: string; photoUrl: string }>,
    ) {
      const photo = byOrderId[payload.orderId]?.photo;
      if (photo?.fileUri === payload.fileUri) photo.photoUrl = payload.photoUrl;
    },
    reviewDraftDeleted({ byOrderId }, { payload: orderId }: PayloadAction<string>) {
      delete byOrderId[orderId];
    },
  },
});

export const { reviewDraftChanged, reviewPhotoUploaded, reviewDraftDeleted } =
  reviewDraftsSlice.actions;
