import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasFailureCode } from "@/api/failures";
import { useIsOnline } from "@/hooks/deviceStatus";
import { formatDateTime } from "@/i18n/formatters";
import { Banner } from "./Banner";

interface StaleDataBannerProps {
  /** The failure of the latest refresh. */
  error: unknown;
  updatedAt: number | undefined;
  /** Follows the offline message, to say what still works. */
  offlineHint?: string;
  onRetry(): void;
}

/** Says when cached data is from, while the phone is offline or after a refresh has failed. */
export function StaleDataBanner({
  error,
  updatedAt,
  offlineHint = "",
  onRetry,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (updatedAt === undefined || (isOnline && !error)) return null;

  const time = formatDateTime(t, updatedAt);
  const retryAction = isOnline ? { label: t("common.retry"), onPress: onRetry } : undefined;
  if (!isOnline || hasFailureCode(error, "network")) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        message={`${t("common.offlineSince", { time })} ${offlineHint}`.trim()}
        action={retryAction}
      />
    );
  }
  return (
    <Banner tone="warning" message={t("common.refreshFailed", { time })} action={retryAction} />
  );
}
