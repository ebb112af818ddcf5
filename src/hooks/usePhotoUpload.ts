import { useRef, useState } from "react";
import type { ApiFailure } from "@/api/failures";
import { sendPhoto, type PhotoUpload } from "@/api/photoUpload";
import { useAppDispatch } from "@/store/hooks";

export interface UploadStatus {
  /** From 0 to 1 while an upload runs. */
  progress?: number;
  failure?: ApiFailure;
}

interface PhotoUploader {
  status: UploadStatus;
  /** Resolves to the photo's URL, or to null after a failure or when a newer upload has started. */
  uploadPhoto(upload: Omit<PhotoUpload, "onProgress">): Promise<string | null>;
}

export function usePhotoUpload(): PhotoUploader {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<UploadStatus>({});
  const latestUploadRef = useRef<object>(null);

  async function uploadPhoto(upload: Omit<PhotoUpload, "onProgress">): Promise<string | null> {
    latestUploadRef.current = upload;
    const isLatest = (): boolean => latestUploadRef.current === upload;
    setStatus({ progress: 0 });

    const { photoUrl, failure } = await dispatch((_dispatch, _getState, context) =>
      sendPhoto(context, {
        ...upload,
        onProgress: (progress) => isLatest() && setStatus({ progress }),
      }),
    );
    if (!isLatest()) return null;
    latestUploadRef.current = null;
    setStatus({ failure });
    return photoUrl ?? null;
  }

  return { status, uploadPhoto };
}
