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
  /** Set when the data answers a similar query. The banner then shows during a slow load too. */
  copyNote?: string;
  onRetry(): void;
}

/** Says when cached data is from, while the phone is offline or after a refresh has failed. */
export function StaleDataBanner({
  error,
  updatedAt,
  offlineHint,
  copyNote,
  onRetry,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (updatedAt === undefined || (isOnline && !error && copyNote === undefined)) return null;

  const time = formatDateTime(t, updatedAt);
  const offlineDetail = [copyNote, offlineHint].filter(Boolean).join(" ");
  if (hasFailureCode(error, "update_required"))
    return (
      <Banner tone="warning" message={t("offline.update.since", { time })} detail={offlineDetail} />
    );

  const isOffline = !isOnline || hasFailureCode(error, "network");
  const onlineKey = error ? "common.refreshFailed" : "offline.stillLoading";

  return (
    <Banner
      tone="warning"
      icon={isOffline ? WifiOff : undefined}
      message={t(isOffline ? "common.offlineSince" : onlineKey, { time })}
      detail={isOffline ? offlineDetail : copyNote}
      action={isOnline && error ? { label: t("common.retry"), onPress: onRetry } : undefined}
    />
  );
}
