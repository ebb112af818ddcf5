import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "../../device/DeviceContext";
import { useAppDispatch } from "../../store/hooks";
import { flushPersistedSlice } from "../../store/persistence";
import type { AppThunk } from "../../store/rootReducer";
import { workerDraftChanged } from "../../store/workerDraftSlice";
import { useExclusiveAction } from "../forms/useExclusiveAction";
import { useCamera } from "../photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "../photos/usePhotoUpload";

export interface ProfilePhoto {
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): Promise<void>;
}

interface ProfilePhotoOptions {
  /** The app was killed while the camera was open. */
  wasInterrupted: boolean;
  getFormValues(): object;
  onUploaded(photoUrl: string): void;
}

function storeDraft(values: object | null): AppThunk {
  return (dispatch) => {
    dispatch(workerDraftChanged(values));
    return dispatch(flushPersistedSlice("workerDraft"));
  };
}

export function useProfilePhoto({
  wasInterrupted,
  getFormValues,
  onUploaded,
}: ProfilePhotoOptions): ProfilePhoto {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const camera = useCamera("portrait");
  const { status, uploadPhoto } = usePhotoUpload();
  const [lastFileUri, setLastFileUri] = useState<string | null>(null);

  async function uploadFile(fileUri: string | null): Promise<void> {
    if (!fileUri) return;
    setLastFileUri(fileUri);
    const photoUrl = await uploadPhoto({ path: "/account/worker-profile/photo", fileUri });
    if (photoUrl) onUploaded(photoUrl);
  }

  const takePhoto = useExclusiveAction(async () => {
    await dispatch(storeDraft(getFormValues()));
    const fileUri = await camera.takePhoto();
    await dispatch(storeDraft(null));
    // Not awaited, so that a slow upload does not block a retake.
    void uploadFile(fileUri);
  });

  const uploadRecoveredFile = useEffectEvent(uploadFile);
  useEffect(() => {
    if (!wasInterrupted) return;
    device.camera.recoverPhoto().then(
      (photo) => uploadRecoveredFile(photo?.uri ?? null),
      () => undefined,
    );
  }, [device, wasInterrupted]);

  return {
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto,
    retryUpload: () => uploadFile(lastFileUri),
  };
}
