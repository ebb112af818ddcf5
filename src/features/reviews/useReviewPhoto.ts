import { useEffect, useEffectEvent } from "react";
import { useCamera } from "@/features/photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { draftChanged, draftPhotoUploaded, type DraftPhoto } from "@/store/reviewDraftsSlice";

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

  const camera = useCamera({
    subject: "job",
    route: { name: "ReviewComposer", params: { orderId } },
    wasInterrupted,
    onPhoto: (newPhoto) => void uploadDraftPhoto({ ...newPhoto, photoUrl: null }),
  });

  const resumeUpload = useEffectEvent(() => {
    if (photo?.photoUrl === null) void uploadDraftPhoto(photo);
  });
  useEffect(() => resumeUpload(), []);

  return {
    photo,
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto: camera.takePhoto,
    retryUpload: () => photo && void uploadDraftPhoto(photo),
  };
}
