import { YStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { CameraDeniedBanner } from "@/components/ui/CameraDeniedBanner";
import { Text } from "@/components/ui/Text";
import { UploadFeedback } from "@/components/ui/UploadFeedback";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { useAccount } from "@/features/account/useAccount";
import { useProfilePhoto } from "@/features/workerSetup/useProfilePhoto";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";

interface ProfilePhotoFieldProps {
  control: WorkerFormControl;
  wasInterrupted: boolean;
}

export function ProfilePhotoField({
  control,
  wasInterrupted,
}: ProfilePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = useAccount()?.display_name ?? null;
  const photo = useProfilePhoto(wasInterrupted);
  const uploadedUrl = useWatch({ control, name: "photoUrl" });
  const { field, fieldState } = useController({ control, name: "photoFileUri" });
  const photoUrl = field.value ?? uploadedUrl;
  const avatarSize = useIsShortScreen() ? 104 : 144;

  return (
    <FieldFrame label={t("workerSetup.photo.label")} error={fieldState.error?.message}>
      <YStack gap={14} paddingTop={4}>
        <YStack alignItems="center" gap={10}>
          <Avatar name={name} photoUrl={photoUrl} size={avatarSize} />
          <Text variant="caption" textAlign="center">
            {t("workerSetup.photo.hint")}
          </Text>
        </YStack>
        <UploadFeedback
          status={photo.uploadStatus}
          onRetry={photo.retryUpload}
          onRetake={photo.takePhoto}
        />
        {photo.isCameraDenied && <CameraDeniedBanner message={t("workerSetup.photo.denied")} />}
        <ButtonRow>
          <Button
            label={t(photoUrl ? "photos.retake" : "photos.take")}
            icon={Camera}
            variant="soft"
            size="small"
            isFlexible
            onPress={photo.takePhoto}
          />
          {photoUrl && (
            <Button
              label={t("workerSetup.photo.remove")}
              variant="outline"
              size="small"
              isFlexible
              onPress={photo.removePhoto}
            />
          )}
        </ButtonRow>
      </YStack>
    </FieldFrame>
  );
}
