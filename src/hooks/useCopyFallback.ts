import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "./ToastProvider";

/** For when another app does not open: shows `message` in a toast that offers Copy. */
export function useCopyFallback(): (message: string, onCopy: () => void) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useCallback(
    (message, onCopy) =>
      showToast({ message, action: { label: t("common.copy"), onPress: onCopy } }),
    [showToast, t],
  );
}
