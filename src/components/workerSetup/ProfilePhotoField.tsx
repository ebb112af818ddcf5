import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { CameraDeniedBanner } from "@/components/ui/CameraDeniedBanner";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { UploadFeedback } from "@/components/ui/UploadFeedback";
import { useAccount } from "@/features/account/useAccount";
import type { ProfilePhoto } from "@/features/workerSetup/useProfilePhoto";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";

export function ProfilePhotoField({
  control,
  photo,
}: {
  control: WorkerFormControl;
  photo: ProfilePhoto;
}): ReactElement {
  const { t } = useTranslation();
  const name = useAccount()?.display_name ?? null;
  const { field } = useController({ control, name: "photoUrl" });

  return (
    <Card>
      <XStack alignItems="center" gap={14}>
        <Avatar name={name} photoUrl={field.value} size={64} />
        <YStack flex={1} gap={2}>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption">{t("workerSetup.photo.hint")}</Text>
        </YStack>
      </XStack>
      <UploadFeedback
        status={photo.uploadStatus}
        onRetry={photo.retryUpload}
        onRetake={photo.takePhoto}
      />
      {photo.isCameraDenied && <CameraDeniedBanner message={t("workerSetup.photo.denied")} />}
      <ButtonRow>
        <Button
          label={t(field.value ? "photos.retake" : "photos.take")}
          icon={Camera}
          variant="soft"
          size="small"
          isFlexible
          onPress={photo.takePhoto}
        />
        {field.value && (
          <Button
            label={t("workerSetup.photo.remove")}
            variant="outline"
            size="small"
            isFlexible
            onPress={() => field.onChange(null)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
