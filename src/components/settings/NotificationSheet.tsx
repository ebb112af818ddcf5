import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import type { NotificationSetting } from "@/features/settings/useNotificationSetting";

export function NotificationSheet({
  setting,
  isOpen,
  onClose,
}: SheetControlProps & { setting: NotificationSetting }): ReactElement {
  const { t } = useTranslation();
  const accessLabel = t(
    setting.permission === "askable" ? "settings.notifications.allow" : "common.openSettings",
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("settings.notifications.title")}>
      <SwitchRow
        label={t("settings.notifications.orders")}
        description={t("settings.notifications.ordersHint")}
        isOn={setting.isEnabled}
        onChange={setting.setEnabled}
      />
      {setting.status === "notAllowed" && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t("settings.notifications.permissionMissing")}
          action={{ label: accessLabel, onPress: setting.requestAccess }}
        />
      )}
      <FailureBanner error={setting.error} />
      <Text variant="caption">{t("settings.notifications.smsNote")}</Text>
      <Button label={t("common.close")} variant="plain" size="small" onPress={onClose} />
    </BottomSheet>
  );
}
