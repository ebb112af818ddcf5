import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { useDevice } from "@/device/DeviceContext";
import { useShowToast, type Toast } from "./ToastProvider";

interface Feedback {
  /** A toast with a haptic. */
  showSuccess(message: string, action?: Toast["action"]): void;
  /** A toast that explains the `error` of a request. */
  showFailure(error: unknown): void;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();

  return useMemo(
    () => ({
      showSuccess(message, action) {
        device.playConfirmationHaptic();
        showToast({ message, action });
      },
      showFailure: (error) => showToast({ message: describeFailure(t, error) }),
    }),
    [device, showToast, t],
  );
}
