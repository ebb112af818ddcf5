import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { ModerationDecision } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { SnapshotPanel } from "./SnapshotPanel";
import { TargetLinks } from "./TargetLinks";
import { TargetPreviewPanel } from "./TargetPreviewPanel";

interface TargetCardProps {
  target: Pick<ModerationDecision, "target_type" | "preview" | "snapshots">;
  /** Precedes the pill of the target's type. */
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
      <XStack alignItems="flex-start" gap={8}>
        <XStack flex={1} gap={6} flexWrap="wrap">
          {statusPill}
          <Pill label={type} />
        </XStack>
        <Text variant="caption" maxWidth="35%" marginTop={3} textAlign="right">
          {relativeTime}
        </Text>
      </XStack>
      {snapshots.map((snapshot, index) => (
        <SnapshotPanel key={index} snapshot={snapshot} onRemovePhoto={onRemovePhoto} />
      ))}
      <TargetPreviewPanel
        preview={preview}
        title={snapshots.length > 0 ? t("moderation.preview.current") : undefined}
      />
      {preview && <TargetLinks preview={preview} />}
      {children}
    </Card>
  );
}
