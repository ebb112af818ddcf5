import { YStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { CameraDeniedBanner } from "@/components/ui/CameraDeniedBanner";
import { GradientFill } from "@/components/ui/GradientFill";
import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { UploadFeedback } from "@/components/ui/UploadFeedback";
import type { ReviewPhoto } from "@/features/reviews/useReviewPhoto";
import { CARD_RADIUS, GAP } from "@/theme/metrics";

export function ReviewPhotoField({
  photo,
  uploadStatus,
  isCameraDenied,
  takePhoto,
  retryUpload,
}: ReviewPhoto): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {isCameraDenied && <CameraDeniedBanner message={t("reviews.composer.cameraDenied")} />}
      <UploadFeedback status={uploadStatus} onRetry={retryUpload} onRetake={takePhoto} />
      {photo ? (
        <>
          <YStack>
            <Photo
              url={photo.fileUri}
              label={t("reviews.composer.preview")}
              style={{ aspectRatio: 3 / 2, borderRadius: CARD_RADIUS }}
            />
            <YStack position="absolute" right={GAP} bottom={GAP}>
              <Button
                label={t("photos.retake")}
                icon={Camera}
                variant="outline"
                size="small"
                onPress={takePhoto}
              />
            </YStack>
          </YStack>
          <Text variant="caption">{t("reviews.composer.publicNote")}</Text>
        </>
      ) : (
        <Touchable onPress={takePhoto}>
          <YStack
            minHeight={230}
            alignItems="center"
            justifyContent="center"
            gap={8}
            padding={24}
            borderRadius={CARD_RADIUS}
            borderWidth={2}
            borderStyle="dashed"
            borderColor="$accent"
            backgroundColor="$accentSoft"
          >
            <YStack
              width={68}
              height={68}
              alignItems="center"
              justifyContent="center"
              borderRadius={34}
              overflow="hidden"
            >
              <GradientFill />
              <Icon icon={Camera} size={30} color="onBrand" />
            </YStack>
            <Text variant="subtitle" textAlign="center">
              {t("reviews.composer.takePhoto")}
            </Text>
            <Text variant="caption" textAlign="center">
              {t("reviews.composer.liveOnly")} {t("reviews.composer.publicNote")}
            </Text>
          </YStack>
        </Touchable>
      )}
    </>
  );
}
