import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useDevice } from "@/device/DeviceContext";
import { useAccount } from "@/features/account/useAccount";
import { usePermission } from "@/hooks/usePermission";

/** Explains notifications before the system prompt, for as long as that prompt can be shown. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePermission(useDevice().notifications);
  const isEnabled = useAccount()?.notifications_enabled;
  if (!isEnabled || permission.state !== "askable") return null;

  return (
    <Banner
      tone="accent"
      icon={Bell}
      message={t("orders.notifications.message")}
      action={{ label: t("orders.notifications.allow"), onPress: permission.requestPermission }}
    />
  );
}
