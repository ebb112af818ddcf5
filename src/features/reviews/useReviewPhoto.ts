import { useEffect, useEffectEvent } from "react";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { flushPersistedSlice } from "../../store/persistence";
import {
  capturingOrderChanged,
  draftChanged,
  draftPhotoUploaded,
  type DraftPhoto,
} from "../../store/reviewDraftsSlice";
import type { AppThunk } from "../../store/rootReducer";
import { useCamera } from "../photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "../photos/usePhotoUpload";

export interface ReviewPhoto {
  photo: DraftPhoto | null;
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): void;
}

function stampPhoto(fileUri: string, ageMs: number): AppThunk<DraftPhoto> {
  return (_dispatch, _getState, { serverClock }) => ({
    fileUri,
    capturedAt: new Date(serverClock.now().getTime() - ageMs).toISOString(),
    photoUrl: null,
  });
}

/** The photo that the camera was taking when Android killed the app. */
function recoverPhoto(): AppThunk<Promise<DraftPhoto | null>> {
  return async (dispatch, _getState, { device }) => {
    const recovered = await device.camera.recoverPhoto().catch(() => null);
    return recovered && dispatch(stampPhoto(recovered.uri, recovered.ageMs));
  };
}

/** Takes the review's photo and uploads it at once, while the comment is being typed. */
export function useReviewPhoto(orderId: string, wasInterrupted: boolean): ReviewPhoto {
  const dispatch = useAppDispatch();
  const camera = useCamera("job");
  const { status, uploadPhoto } = usePhotoUpload();
  const photo = useAppSelector((state) => state.reviewDrafts.byOrderId[orderId]?.photo ?? null);

  async function uploadDraftPhoto(newPhoto: DraftPhoto): Promise<void> {
    dispatch(draftChanged({ orderId, photo: newPhoto }));
    const photoUrl = await uploadPhoto({
      path: "/reviews/photo",
      fileUri: newPhoto.fileUri,
      fields: { captured_at: newPhoto.capturedAt },
    });
    if (photoUrl) dispatch(draftPhotoUploaded({ orderId, fileUri: newPhoto.fileUri, photoUrl }));
  }

  async function takePhoto(): Promise<void> {
    dispatch(capturingOrderChanged(orderId));
    await dispatch(flushPersistedSlice("reviewDrafts"));
    const fileUri = await camera.takePhoto();
    dispatch(capturingOrderChanged(null));
    void dispatch(flushPersistedSlice("reviewDrafts"));
    if (fileUri) await uploadDraftPhoto(dispatch(stampPhoto(fileUri, 0)));
  }

  const resumeUpload = useEffectEvent(async () => {
    const pendingPhoto = (wasInterrupted && (await dispatch(recoverPhoto()))) || photo;
    if (pendingPhoto?.photoUrl === null) await uploadDraftPhoto(pendingPhoto);
  });
  useEffect(() => void resumeUpload(), []);

  return {
    photo,
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto,
    retryUpload: () => photo && void uploadDraftPhoto(photo),
  };
}
