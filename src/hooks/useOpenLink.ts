import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import { useCopyFallback } from "./useCopyFallback";
import { useCopyText } from "./useCopyText";

/** Opens `url` in another app. If none can open it, offers `fallbackText` to copy. */
export function useOpenLink(): (url: string, fallbackText?: string) => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const offerCopy = useCopyFallback();
  const copyText = useCopyText();

  return async (url, fallbackText = url) => {
    try {
      await device.openUrl(url);
    } catch {
      offerCopy(t("settings.linkFailed", { address: fallbackText }), () => copyText(fallbackText));
    }
  };
}
