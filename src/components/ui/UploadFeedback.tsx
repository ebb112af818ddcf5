import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { isPhotoRefused } from "@/api/photoUpload";
import type { UploadStatus } from "@/hooks/usePhotoUpload";
import { Banner } from "./Banner";
import { Text } from "./Text";

interface UploadFeedbackProps {
  status: UploadStatus;
  onRetry(): void;
  onRetake(): void;
}

/** An upload's progress, or its failure with the action that can fix it. */
export function UploadFeedback({
  status: { progress, failure },
  onRetry,
  onRetake,
}: UploadFeedbackProps): ReactElement | null {
  const { t } = useTranslation();

  if (failure) {
    const action = isPhotoRefused(failure)
      ? { label: t("photos.takeNew"), onPress: onRetake }
      : { label: t("photos.retryUpload"), onPress: onRetry };
    return <Banner message={describeFailure(t, failure)} action={action} />;
  }
  if (progress === undefined) return null;

  const percent = Math.round(progress * 100);
  const label = t("photos.uploading", { percent });
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      gap={6}
    >
      <YStack height={6} borderRadius={3} overflow="hidden" backgroundColor="$border">
        <YStack width={`${percent}%`} height={6} backgroundColor="$accent" />
      </YStack>
      <Text variant="caption">{label}</Text>
    </YStack>
  );
}
