import { useEffect, useEffectEvent } from "react";
import { isPhotoRefused } from "@/api/photoUpload";
import { useIsOnline } from "./deviceStatus";
import type { UploadStatus } from "./usePhotoUpload";

/**
 * Calls `uploadPendingPhoto` when the screen opens, and when the network returns after a failure.
 * The server accepts a job's photo for only 10 minutes, so the upload does not wait for a tap.
 */
export function useUploadResumption(
  { progress, failure }: UploadStatus,
  uploadPendingPhoto: () => unknown,
): void {
  const isOnline = useIsOnline();

  const resumeUpload = useEffectEvent(() => {
    const canResume = failure ? isOnline && !isPhotoRefused(failure) : progress === undefined;
    if (canResume) uploadPendingPhoto();
  });

  useEffect(() => resumeUpload(), [isOnline]);
}
