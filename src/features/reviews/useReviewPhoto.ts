import { useCamera } from "@/features/photos/useCamera";
import { usePhotoUpload, type UploadStatus } from "@/hooks/usePhotoUpload";
import { useUploadResumption } from "@/hooks/useUploadResumption";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  reviewDraftChanged,
  reviewPhotoUploaded,
  type DraftPhoto,
} from "@/store/reviewDraftsSlice";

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
    dispatch(reviewDraftChanged({ orderId, photo: newPhoto }));
    const result = await uploadPhoto({
      path: "/reviews/photo",
      fileUri: newPhoto.fileUri,
      fields: { captured_at: newPhoto.capturedAt },
    });
    const photoUrl = result?.photoUrl;
    if (photoUrl) dispatch(reviewPhotoUploaded({ orderId, fileUri: newPhoto.fileUri, photoUrl }));
  }

  const camera = useCamera({
    subject: "job",
    route: { name: "ReviewComposer", params: { orderId } },
    wasInterrupted,
    onPhoto: (newPhoto) => void uploadDraftPhoto({ ...newPhoto, photoUrl: null }),
  });

  function retryUpload(): void {
    if (photo?.photoUrl === null) void uploadDraftPhoto(photo);
  }

  useUploadResumption(status, retryUpload);

  return {
    photo,
    uploadStatus: status,
    isCameraDenied: camera.isDenied,
    takePhoto: camera.takePhoto,
    retryUpload,
  };
}
