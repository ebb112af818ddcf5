import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportSnapshot } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { formatDateTime } from "@/i18n/formatters";
import { FIELD_RADIUS, GAP } from "@/theme/metrics";
import { PreviewPhoto } from "./PreviewPhoto";

interface SnapshotPanelProps {
  snapshot: ReportSnapshot;
  onRemovePhoto?(photoUrl: string): void;
}

/** What a reporter saw, where it differs from the current version. */
export function SnapshotPanel({ snapshot, onRemovePhoto }: SnapshotPanelProps): ReactElement {
  const { t } = useTranslation();
  const { name, text, photo_url: photoUrl, work_photo_url: workPhotoUrl } = snapshot;
  const title = t("moderation.preview.asReported", {
    time: formatDateTime(t, snapshot.created_at),
  });

  return (
    <YStack gap={6} padding={10} borderRadius={FIELD_RADIUS} backgroundColor="$warningSoft">
      <Text variant="captionStrong" color="$warning">
        {title}
      </Text>
      <XStack gap={GAP}>
        {photoUrl && <PreviewPhoto photoUrl={photoUrl} caption={title} />}
        <YStack flex={1} gap={2} alignItems="flex-start" justifyContent="center">
          {name && <Text variant="bodyStrong">{name}</Text>}
          {text && (
            <Text variant="caption" color="$textPrimary" maxWidth="100%">
              {text}
            </Text>
          )}
          {workPhotoUrl && onRemovePhoto && (
            <Button
              label={t("moderation.actions.remove_photo")}
              variant="outline"
              size="small"
              onPress={() => onRemovePhoto(workPhotoUrl)}
            />
          )}
        </YStack>
      </XStack>
    </YStack>
  );
}
