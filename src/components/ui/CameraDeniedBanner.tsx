import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/device/DeviceContext";
import { Banner } from "./Banner";

export function CameraDeniedBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={message}
      action={{ label: t("common.openSettings"), onPress: device.openSystemSettings }}
    />
  );
}
