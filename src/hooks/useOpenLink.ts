import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import { useShowToast } from "./ToastProvider";
import { useCopyText } from "./useCopyText";

/** Opens `url` in another app. If none can open it, offers `fallbackText` to copy. */
export function useOpenLink(): (url: string, fallbackText?: string) => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();
  const copyText = useCopyText();

  return async (url, fallbackText = url) => {
    try {
      await device.openUrl(url);
    } catch {
      showToast({
        message: t("settings.linkFailed", { address: fallbackText }),
        action: { label: t("common.copy"), onPress: () => copyText(fallbackText) },
      });
    }
  };
}
