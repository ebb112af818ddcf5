import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../device/DeviceContext";
import type { CameraSubject } from "../../device/types";
import { usePermission } from "../permissions/usePermission";
import { useShowToast } from "../toast/ToastProvider";

interface Camera {
  /** The user has refused the permission, now or for good. */
  isDenied: boolean;
  /** Resolves to the photo's local URI, or to null when none was taken. */
  takePhoto(): Promise<string | null>;
}

export function useCamera(subject: CameraSubject): Camera {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const showToast = useShowToast();
  const permission = usePermission(camera);
  const [hasAsked, setHasAsked] = useState(false);

  async function takePhoto(): Promise<string | null> {
    try {
      const state = await permission.requestPermission();
      setHasAsked(true);
      return state === "granted" ? await camera.takePhoto(subject) : null;
    } catch {
      showToast({ message: t("photos.cameraFailed") });
      return null;
    }
  }

  return {
    isDenied: permission.state === "blocked" || (hasAsked && permission.state !== "granted"),
    takePhoto,
  };
}
