import { useRef, useState } from "react";
import type { ApiFailure } from "@/api/failures";
import { sendPhoto, type PhotoUpload, type PhotoUploadResult } from "@/api/photoUpload";
import { useAppDispatch } from "@/store/hooks";

export interface UploadStatus {
  /** From 0 to 1 while an upload runs. */
  progress?: number;
  failure?: ApiFailure;
}

interface PhotoUploader {
  status: UploadStatus;
  /** Resolves to null when a newer upload has started meanwhile. */
  uploadPhoto(upload: Omit<PhotoUpload, "onProgress">): Promise<PhotoUploadResult | null>;
}

export function usePhotoUpload(): PhotoUploader {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<UploadStatus>({});
  const latestUploadRef = useRef<object>(null);

  async function uploadPhoto(
    upload: Omit<PhotoUpload, "onProgress">,
  ): Promise<PhotoUploadResult | null> {
    latestUploadRef.current = upload;
    const isLatest = (): boolean => latestUploadRef.current === upload;
    setStatus({ progress: 0 });

    const result = await dispatch((_dispatch, _getState, context) =>
      sendPhoto(context, {
        ...upload,
        onProgress: (progress) => isLatest() && setStatus({ progress }),
      }),
    );
    if (!isLatest()) return null;
    latestUploadRef.current = null;
    setStatus({ failure: result.failure });
    return result;
  }

  return { status, uploadPhoto };
}
