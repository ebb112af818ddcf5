import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../device/DeviceContext";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { flushPersistedSlice } from "../../store/persistence";
import {
  capturingOrderChanged,
  draftChanged,
  draftPhotoUploaded,
  type DraftPhoto,
} from "../../store/reviewDraftsSlice";
import { useExclusiveAction } from "../forms/useExclusiveAction";
import { useCamera } from "../photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "../photos/usePhotoUpload";
import { useServerClock } from "../session/useServerClock";

export interface ReviewPhoto {
  photo: DraftPhoto | null;
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): void;
}

/** Takes the review's photo and uploads it at once, while the comment is being typed. */
export function useReviewPhoto(orderId: string, wasInterrupted: boolean): ReviewPhoto {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const serverClock = useServerClock();
  const camera = useCamera("job");
  const { status, uploadPhoto } = usePhotoUpload();
  const photo = useAppSelector((state) => state.reviewDrafts.byOrderId[orderId]?.photo ?? null);

  function stampPhoto(fileUri: string, ageMs = 0): DraftPhoto {
    const capturedAt = new Date(serverClock.now().getTime() - ageMs).toISOString();
    return { fileUri, capturedAt, photoUrl: null };
  }

  async function uploadDraftPhoto(newPhoto: DraftPhoto): Promise<void> {
    dispatch(draftChanged({ orderId, photo: newPhoto }));
    const photoUrl = await uploadPhoto({
      path: "/reviews/photo",
      fileUri: newPhoto.fileUri,
      fields: { captured_at: newPhoto.capturedAt },
    });
    if (photoUrl) dispatch(draftPhotoUploaded({ orderId, fileUri: newPhoto.fileUri, photoUrl }));
  }

  const takePhoto = useExclusiveAction(async () => {
    dispatch(capturingOrderChanged(orderId));
    await dispatch(flushPersistedSlice("reviewDrafts"));
    const fileUri = await camera.takePhoto();
    dispatch(capturingOrderChanged(null));
    void dispatch(flushPersistedSlice("reviewDrafts"));
    // Not awaited, so that a slow upload does not block a retake.
    if (fileUri) void uploadDraftPhoto(stampPhoto(fileUri));
  });

  const resumeUpload = useEffectEvent(async () => {
    const recovered = wasInterrupted ? await device.camera.recoverPhoto().catch(() => null) : null;
    const pendingPhoto = recovered ? stampPhoto(recovered.uri, recovered.ageMs) : photo;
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
