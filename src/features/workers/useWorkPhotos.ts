import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  useDeleteWorkPhotoMutation,
  useListWorkPhotosQuery,
  type WorkPhoto,
} from "@/api/generated/endpoints";
import { useCamera, type CapturedPhoto } from "@/features/photos/useCamera";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useFeedback } from "@/hooks/useFeedback";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useAppDispatch } from "@/store/hooks";

interface WorkPhotos {
  photos: WorkPhoto[] | undefined;
  maxCount: number | undefined;
  loadState: LoadState;
  /** The local file of a photo that the server does not have yet. */
  pendingUri: string | undefined;
  uploadStatus: UploadStatus;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): void;
  deletePhoto(id: string): Promise<void>;
}

export function useWorkPhotos(wasInterrupted: boolean): WorkPhotos {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const query = useListWorkPhotosQuery();
  const [deleteWorkPhoto] = useDeleteWorkPhotoMutation();
  const { status, uploadPhoto } = usePhotoUpload();
  const [pendingPhoto, setPendingPhoto] = useState<CapturedPhoto | null>(null);

  async function addPhoto(photo: CapturedPhoto): Promise<void> {
    setPendingPhoto(photo);
    const photoUrl = await uploadPhoto({
      path: "/account/work-photos",
      fileUri: photo.fileUri,
      fields: { captured_at: photo.capturedAt },
    });
    if (!photoUrl) return;
    // Uploads bypass RTK Query, so the route's tags are invalidated here.
    dispatch(api.util.invalidateTags(["WorkPhotos", "Workers", "OwnWorkerProfile"]));
    await dispatch(api.util.getRunningQueryThunk("listWorkPhotos", undefined));
    setPendingPhoto(null);
    showSuccess(t("profile.workPhotos.added"));
  }

  async function deletePhoto(id: string): Promise<void> {
    const { error } = await deleteWorkPhoto({ id });
    if (error) showFailure(error);
    else showSuccess(t("profile.workPhotos.deleted"));
  }

  const camera = useCamera({
    subject: "job",
    route: { name: "WorkPhotos" },
    wasInterrupted,
    onPhoto: (photo) => void addPhoto(photo),
  });

  return {
    photos: query.data?.items,
    maxCount: query.data?.max_count,
    loadState: getLoadState(query),
    pendingUri: pendingPhoto?.fileUri,
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto: camera.takePhoto,
    retryUpload: () => pendingPhoto && void addPhoto(pendingPhoto),
    deletePhoto,
  };
}
