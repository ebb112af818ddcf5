import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import type { CameraSubject } from "@/device/types";
import { useShowToast } from "@/hooks/ToastProvider";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { usePermission } from "@/hooks/usePermission";
import { useServerClock } from "@/hooks/useServerClock";
import { captureRouteChanged, type CapturedPhoto, type CaptureRoute } from "@/store/captureSlice";
import { useAppDispatch } from "@/store/hooks";
import { flushPersistedSlices } from "@/store/persistence";

interface CameraOptions {
  subject: CameraSubject;
  /** The screen to reopen if Android kills the app behind the camera. */
  route: CaptureRoute;
  /** The screen was reopened that way, so the camera may hold a photo. */
  wasInterrupted: boolean;
  onPhoto(photo: CapturedPhoto): void;
}

interface Camera {
  /** The user has refused the permission, now or permanently. */
  isDenied: boolean;
  /** Stores the drafts, then opens the camera. Resolves when the camera has closed. */
  takePhoto(): Promise<void>;
}

export function useCamera({ subject, route, wasInterrupted, onPhoto }: CameraOptions): Camera {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { camera } = useDevice();
  const showToast = useShowToast();
  const serverClock = useServerClock();
  const permission = usePermission(camera);
  const [hasAsked, setHasAsked] = useState(false);

  function storeCaptureRoute(captureRoute: CaptureRoute | null): Promise<void> {
    dispatch(captureRouteChanged(captureRoute));
    return dispatch(flushPersistedSlices("capture", "reviewDrafts", "workerDraft", "workPhoto"));
  }

  async function capturePhoto(): Promise<string | null> {
    try {
      const state = await permission.requestPermission();
      setHasAsked(true);
      return state === "granted" ? await camera.takePhoto(subject) : null;
    } catch {
      showToast({ message: t("photos.cameraFailed") });
      return null;
    }
  }

  function emitPhoto(fileUri: string, ageMs: number): void {
    onPhoto({ fileUri, capturedAt: new Date(serverClock.now().getTime() - ageMs).toISOString() });
  }

  const takePhoto = useExclusiveAction(async () => {
    await storeCaptureRoute(route);
    const uri = await capturePhoto();
    if (uri) emitPhoto(uri, 0);
    await storeCaptureRoute(null);
  });

  const recoverPhoto = useEffectEvent(async () => {
    const photo = await camera.recoverPhoto().catch(() => null);
    if (photo) emitPhoto(photo.uri, photo.ageMs);
  });
  useEffect(() => {
    if (wasInterrupted) void recoverPhoto();
  }, [wasInterrupted]);

  return {
    isDenied: permission.state === "blocked" || (hasAsked && permission.state !== "granted"),
    takePhoto,
  };
}
