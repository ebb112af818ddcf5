import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { ModerationQueueItem } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { TargetPreviewPanel } from "./TargetPreviewPanel";

interface TargetCardProps {
  target: Pick<ModerationQueueItem, "target_type" | "preview">;
  /** Precedes the pill of the target's type. */
  statusPill: ReactNode;
  time: string;
  children: ReactNode;
}

/** The frame that the cards of both console lists share. */
export function TargetCard({ target, statusPill, time, children }: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(time);
  const type = t(`moderation.targetTypes.${target.target_type}`);

  return (
    <Card role="group" aria-label={type}>
      <XStack alignItems="center" gap={8} flexWrap="wrap">
        {statusPill}
        <Pill label={type} />
        <Text variant="caption" marginLeft="auto">
          {relativeTime}
        </Text>
      </XStack>
      <TargetPreviewPanel preview={target.preview} />
      {children}
    </Card>
  );
}
