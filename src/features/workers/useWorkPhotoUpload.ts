import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "@/api/generated/endpoints";
import { isPhotoRefused } from "@/api/photoUpload";
import { useCamera } from "@/features/photos/useCamera";
import { useOpenSheets } from "@/hooks/openSheets";
import { useShowToast } from "@/hooks/ToastProvider";
import { useFeedback } from "@/hooks/useFeedback";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useUploadResumption } from "@/hooks/useUploadResumption";
import type { CapturedPhoto } from "@/store/captureSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { flushPersistedSlices } from "@/store/persistence";
import { workPhotoCleared, workPhotoTaken } from "@/store/workPhotoSlice";

interface WorkPhotoUpload {
  /** The local file of a photo that the server does not have yet. */
  pendingUri: string | undefined;
  status: UploadStatus;
  /** The upload of `pendingUri` has failed, and another attempt can succeed. */
  canRetry: boolean;
  isCameraDenied: boolean;
  takePhoto(): Promise<void>;
  retryUpload(): void;
  discardPhoto(): void;
}

/**
 * A photo is stored until the server accepts or refuses it. Only the server judges its age, because
 * it may already have a photo whose response was lost.
 */
export function useWorkPhotoUpload(wasInterrupted: boolean): WorkPhotoUpload {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { showSuccess } = useFeedback();
  const { runAfterSheetsClose } = useOpenSheets();
  const { status, uploadPhoto } = usePhotoUpload();
  const pendingPhoto = useAppSelector((state) => state.workPhoto.pendingPhoto);

  function clearPhoto(photo: CapturedPhoto): void {
    dispatch(workPhotoCleared(photo));
    void dispatch(flushPersistedSlices("workPhoto"));
  }

  function showFailureToast(): void {
    const openEditor = () => runAfterSheetsClose(() => navigation.navigate("WorkPhotos"));
    showToast({
      message: t("profile.workPhotos.notUploaded"),
      action: { label: t("orders.view"), onPress: openEditor },
    });
  }

  async function addPhoto(photo: CapturedPhoto): Promise<void> {
    dispatch(workPhotoTaken(photo));
    const result = await uploadPhoto({
      path: "/account/work-photos",
      fileUri: photo.fileUri,
      fields: { captured_at: photo.capturedAt },
    });
    if (!result) return;
    if (result.failure) {
      const isSuspended = result.failure.code === "forbidden";
      if (isSuspended || isPhotoRefused(result.failure)) clearPhoto(photo);
      if (!navigation.isFocused()) showFailureToast();
      return;
    }

    // Uploads bypass RTK Query, so the route's tags are invalidated here.
    dispatch(api.util.invalidateTags(["WorkPhotos", "Workers", "OwnWorkerProfile"]));
    await dispatch(api.util.getRunningQueryThunk("listWorkPhotos", undefined));
    clearPhoto(photo);
    showSuccess(t("profile.workPhotos.added"));
  }

  function retryUpload(): void {
    if (pendingPhoto) void addPhoto(pendingPhoto);
  }

  useUploadResumption(status, retryUpload);

  const camera = useCamera({
    subject: "job",
    route: { name: "WorkPhotos" },
    wasInterrupted,
    onPhoto: (photo) => void addPhoto(photo),
  });

  return {
    pendingUri: pendingPhoto?.fileUri,
    status,
    canRetry: pendingPhoto !== null && status.failure !== undefined,
    isCameraDenied: camera.isDenied,
    takePhoto: camera.takePhoto,
    retryUpload,
    discardPhoto: () => pendingPhoto && clearPhoto(pendingPhoto),
  };
}

/** Opens the editor at launch if a photo is pending. The editor resumes its upload. */
export function usePendingWorkPhoto(): void {
  const navigation = useNavigation();
  const [wasPending] = useState(useAppSelector((state) => state.workPhoto.pendingPhoto !== null));

  useEffect(() => {
    if (wasPending) navigation.navigate("WorkPhotos");
  }, [navigation, wasPending]);
}
