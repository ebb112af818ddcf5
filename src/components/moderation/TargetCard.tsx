import { XStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ModerationDecision } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { SnapshotPanel } from "./SnapshotPanel";
import { TargetPreviewPanel } from "./TargetPreviewPanel";

interface TargetCardProps {
  target: Pick<ModerationDecision, "target_type" | "preview" | "snapshots">;
  statusPill: ReactNode;
  time: string;
  onRemovePhoto?(photoUrl: string): void;
  children: ReactNode;
}

/** The frame that the cards of both console lists share. */
export function TargetCard({
  target: { target_type, preview, snapshots },
  statusPill,
  time,
  onRemovePhoto,
  children,
}: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(time);
  const type = t(`moderation.targetTypes.${target_type}`);

  return (
    <Card role="group" aria-label={type}>
      <XStack alignItems="center" justifyContent="space-between" gap={6} flexWrap="wrap">
        <XStack alignItems="baseline" columnGap={8} flexShrink={1} flexWrap="wrap">
          <Text variant="subtitle">{type}</Text>
          <Text variant="caption">{relativeTime}</Text>
        </XStack>
        {statusPill}
      </XStack>
      {snapshots.map((snapshot, index) => (
        <SnapshotPanel key={index} snapshot={snapshot} onRemovePhoto={onRemovePhoto} />
      ))}
      <TargetPreviewPanel
        preview={preview}
        title={snapshots.length > 0 ? t("moderation.preview.current") : undefined}
      />
      {children}
    </Card>
  );
}
