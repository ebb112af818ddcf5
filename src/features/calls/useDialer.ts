import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import { useCopyFallback } from "@/hooks/useCopyFallback";
import { useCopyText } from "@/hooks/useCopyText";
import { formatInlinePhone } from "@/utils/phone";

/** Opens the dialer, and resolves to true once the user is back. If it does not open, offers the number to copy. */
export function useDialer(): (phone: string) => Promise<boolean> {
  const { t } = useTranslation();
  const device = useDevice();
  const offerCopy = useCopyFallback();
  const copyText = useCopyText();

  return useCallback(
    async (phone) => {
      try {
        await device.openDialer(phone);
        return true;
      } catch {
        offerCopy(t("workers.dialerFailed", { phone: formatInlinePhone(phone) }), () =>
          copyText(phone),
        );
        return false;
      }
    },
    [copyText, device, offerCopy, t],
  );
}
