import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  useDeleteWorkPhotoMutation,
  useListWorkPhotosQuery,
  type WorkPhoto,
} from "@/api/generated/endpoints";
import { useCamera } from "@/features/photos/useCamera";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useFeedback } from "@/hooks/useFeedback";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useServerClock } from "@/hooks/useServerClock";
import { useAppDispatch } from "@/store/hooks";

interface PendingPhoto {
  fileUri: string;
  /** The server recognizes a retry by it. */
  capturedAt: string;
}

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
  const serverClock = useServerClock();
  const { showSuccess, showFailure } = useFeedback();
  const query = useListWorkPhotosQuery();
  const [deleteWorkPhoto] = useDeleteWorkPhotoMutation();
  const { status, uploadPhoto } = usePhotoUpload();
  const [pendingPhoto, setPendingPhoto] = useState<PendingPhoto | null>(null);

  async function addPhoto(photo: PendingPhoto): Promise<void> {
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
    onPhoto({ uri, ageMs }) {
      const capturedAt = new Date(serverClock.now().getTime() - ageMs).toISOString();
      void addPhoto({ fileUri: uri, capturedAt });
    },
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
