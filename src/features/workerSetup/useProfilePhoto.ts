import { useCamera } from "@/features/photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useUploadResumption } from "@/hooks/useUploadResumption";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { profilePhotoUploaded, workerDraftChanged } from "@/store/workerDraftSlice";

interface ProfilePhoto {
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): Promise<void>;
  removePhoto(): void;
}

/**
 * A taken photo stays in the draft as `photoFileUri` until it is uploaded, and the form is invalid
 * meanwhile. `wasInterrupted` means that the app was killed while the camera was open.
 */
export function useProfilePhoto(wasInterrupted: boolean): ProfilePhoto {
  const dispatch = useAppDispatch();
  const fileUri = useAppSelector((state) => state.workerDraft.values.photoFileUri);
  const { status, uploadPhoto } = usePhotoUpload();

  async function uploadFile(uri: string | null | undefined): Promise<void> {
    if (!uri) return;
    dispatch(workerDraftChanged({ photoFileUri: uri }));
    const result = await uploadPhoto({ path: "/account/worker-profile/photo", fileUri: uri });
    const photoUrl = result?.photoUrl;
    if (photoUrl) dispatch(profilePhotoUploaded({ fileUri: uri, photoUrl }));
  }

  useUploadResumption(status, () => uploadFile(fileUri));

  const camera = useCamera({
    subject: "portrait",
    route: { name: "WorkerSetup" },
    wasInterrupted,
    onPhoto: (photo) => void uploadFile(photo.fileUri),
  });

  return {
    uploadStatus: fileUri ? status : {},
    isCameraDenied: camera.isDenied,
    takePhoto: camera.takePhoto,
    retryUpload: () => uploadFile(fileUri),
    removePhoto: () => dispatch(workerDraftChanged({ photoUrl: null, photoFileUri: null })),
  };
}
