import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface DraftPhoto {
  fileUri: string;
  /** By the server's clock. */
  capturedAt: string;
  /** Null until the upload has succeeded. */
  photoUrl: string | null;
}

interface ReviewDraft {
  stars: number;
  comment: string;
  photo: DraftPhoto | null;
}

interface ReviewDraftsState {
  byOrderId: Record<string, ReviewDraft>;
  /** Set while the camera is open. At start-up it means that Android killed the app meanwhile. */
  capturingOrderId: string | null;
}

export const EMPTY_DRAFT: ReviewDraft = { stars: 0, comment: "", photo: null };

const initialState: ReviewDraftsState = { byOrderId: {}, capturingOrderId: null };

export const reviewDraftsSlice = createSlice({
  name: "reviewDrafts",
  initialState,
  reducers: {
    draftChanged(
      { byOrderId },
      {
        payload: { orderId, ...changes },
      }: PayloadAction<{ orderId: string } & Partial<ReviewDraft>>,
    ) {
      byOrderId[orderId] = { ...EMPTY_DRAFT, ...byOrderId[orderId], ...changes };
    },
    draftPhotoUploaded(
      { byOrderId },
      { payload }: PayloadAction<{ orderId: string; fileUri: string; photoUrl: string }>,
    ) {
      const photo = byOrderId[payload.orderId]?.photo;
      if (photo?.fileUri === payload.fileUri) photo.photoUrl = payload.photoUrl;
    },
    draftDeleted({ byOrderId }, { payload: orderId }: PayloadAction<string>) {
      delete byOrderId[orderId];
    },
    capturingOrderChanged(state, action: PayloadAction<string | null>) {
      state.capturingOrderId = action.payload;
    },
  },
});

export const { draftChanged, draftPhotoUploaded, draftDeleted, capturingOrderChanged } =
  reviewDraftsSlice.actions;
