import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { useAccount } from "../../features/account/useAccount";
import type { ProfilePhoto } from "../../features/workerSetup/useProfilePhoto";
import type { WorkerFormControl } from "../../features/workerSetup/useWorkerForm";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { CameraDeniedBanner } from "../ui/CameraDeniedBanner";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { UploadFeedback } from "../ui/UploadFeedback";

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
