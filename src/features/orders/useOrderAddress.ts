import { useTranslation } from "react-i18next";
import type { Order } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { useCopyFallback } from "@/hooks/useCopyFallback";
import { useCopyText } from "@/hooks/useCopyText";
import { useLanguage, useScriptConverter } from "@/i18n/languages";

interface OrderAddress {
  /** The address, or else its district. Null when the order shows neither. */
  label: string | null;
  /** False when the viewer may see only the district. */
  isExact: boolean;
  copyAddress(): Promise<void>;
  openInMaps(): Promise<void>;
}

export function useOrderAddress(order: Order): OrderAddress {
  const { t } = useTranslation();
  const device = useDevice();
  const offerCopy = useCopyFallback();
  const copyText = useCopyText();
  const language = useLanguage();
  const convertScript = useScriptConverter();
  const { address, address_lat: lat, address_lng: lng, district } = order;
  const point = lat !== null && lng !== null ? { lat, lng } : null;
  const districtLabel =
    district && t("orders.address.near", { district: convertScript(district[`name_${language}`]) });
  const label = address ?? districtLabel ?? (point && t("orders.address.picked"));

  const copyAddress = () => copyText(address ?? `${lat}, ${lng}`, t("orders.address.copied"));

  async function openInMaps(): Promise<void> {
    try {
      await device.openMaps(point, label ?? "");
    } catch {
      offerCopy(t("orders.address.mapsFailed"), copyAddress);
    }
  }

  return { label, isExact: address !== null || point !== null, copyAddress, openInMaps };
}
