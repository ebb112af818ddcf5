import { useState } from "react";
import { useCamera } from "@/features/photos/useCamera";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useAppDispatch } from "@/store/hooks";
import { flushPersistedSlices } from "@/store/persistence";
import { workerDraftChanged, type WorkerFormValues } from "@/store/workerDraftSlice";

export interface ProfilePhoto {
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): Promise<void>;
}

interface ProfilePhotoOptions {
  /** The app was killed while the camera was open. */
  wasInterrupted: boolean;
  getFormValues(): WorkerFormValues;
  onUploaded(photoUrl: string): void;
}

export function useProfilePhoto({
  wasInterrupted,
  getFormValues,
  onUploaded,
}: ProfilePhotoOptions): ProfilePhoto {
  const dispatch = useAppDispatch();
  const { status, uploadPhoto } = usePhotoUpload();
  const [lastFileUri, setLastFileUri] = useState<string | null>(null);

  async function uploadFile(fileUri: string | null): Promise<void> {
    if (!fileUri) return;
    setLastFileUri(fileUri);
    const photoUrl = await uploadPhoto({ path: "/account/worker-profile/photo", fileUri });
    if (photoUrl) onUploaded(photoUrl);
  }

  const camera = useCamera({
    subject: "portrait",
    route: { name: "WorkerSetup" },
    wasInterrupted,
    onPhoto: ({ uri }) => void uploadFile(uri),
  });

  const takePhoto = useExclusiveAction(async () => {
    dispatch(workerDraftChanged(getFormValues()));
    await camera.takePhoto();
    dispatch(workerDraftChanged(null));
    await dispatch(flushPersistedSlices("workerDraft"));
  });

  return {
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto,
    retryUpload: () => uploadFile(lastFileUri),
  };
}
