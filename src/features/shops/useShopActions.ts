import { useTranslation } from "react-i18next";
import type { Shop } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { useCopyFallback } from "@/hooks/useCopyFallback";
import { useCopyText } from "@/hooks/useCopyText";
import { useScriptConverter } from "@/i18n/languages";
import { formatShopAddress } from "./formatShop";

interface ShopActions {
  copyAddress(): Promise<void>;
  openInMaps(): Promise<void>;
}

export function useShopActions(shop: Shop): ShopActions {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const device = useDevice();
  const offerCopy = useCopyFallback();
  const copyText = useCopyText();
  const { name, lat, lng } = shop;

  /** "Near a street" does not locate a shop, so its name and coordinates are copied too. */
  async function copyAddress(): Promise<void> {
    const description = [name, formatShopAddress(t, shop, convertScript)]
      .filter(Boolean)
      .join(", ");
    await copyText(shop.address ?? `${description} (${lat}, ${lng})`, t("shops.addressCopied"));
  }

  async function openInMaps(): Promise<void> {
    try {
      await device.openMaps({ lat, lng }, name);
    } catch {
      offerCopy(t("shops.mapsFailed"), copyAddress);
    }
  }

  return { copyAddress, openInMaps };
}
