import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { isOutcomeUnknown } from "@/api/failures";
import { useDevice } from "@/device/DeviceContext";
import { useShowToast, type Toast } from "./ToastProvider";

interface Feedback {
  /** A toast with a haptic. */
  showSuccess(message: string, action?: Toast["action"]): void;
  /**
   * A toast that explains the `error` of a write. If its outcome is unknown, the toast offers a retry.
   * `onRetry` must send the same request, and can run after the caller has unmounted.
   */
  showFailure(error: unknown, onRetry?: () => void): void;
}

/** Undefined when the server refused the write, because it would refuse a repeat too. */
export function buildRetryAction(
  t: TFunction,
  error: unknown,
  onRetry: () => void,
): Toast["action"] {
  return isOutcomeUnknown(error) ? { label: t("common.retry"), onPress: onRetry } : undefined;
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
      showFailure: (error, onRetry) =>
        showToast({
          message: describeFailure(t, error),
          action: onRetry && buildRetryAction(t, error, onRetry),
        }),
    }),
    [device, showToast, t],
  );
}
