import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { hasFailureCode } from "@/api/failures";
import { TILE_GRADIENTS } from "@/theme/colors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasFailureCode(error, "network");
  const message = describeFailure(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudOff}
      gradient={TILE_GRADIENTS.slate}
      title={t(isOffline ? "common.offlineTitle" : "common.errorTitle")}
      message={message}
      isCompact={isCompact}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
