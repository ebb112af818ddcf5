import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import { useFeedback } from "./useFeedback";

/** Copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const { showSuccess } = useFeedback();

  return useCallback(
    async (text, confirmation = t("common.copied")) => {
      await device.copyText(text);
      showSuccess(confirmation);
    },
    [device, showSuccess, t],
  );
}
