import { useState } from "react";
import { useExclusiveAction } from "../forms/useExclusiveAction";
import { useCamera } from "../photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "../photos/usePhotoUpload";

export interface ProfilePhoto {
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): Promise<void>;
}

export function useProfilePhoto(onUploaded: (photoUrl: string) => void): ProfilePhoto {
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
    // Not awaited, so that a slow upload does not block a retake.
    void uploadFile(await camera.takePhoto());
  });

  return {
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto,
    retryUpload: () => uploadFile(lastFileUri),
  };
}
