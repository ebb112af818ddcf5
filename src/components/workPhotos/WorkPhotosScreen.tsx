import { XStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CameraDeniedBanner } from "@/components/ui/CameraDeniedBanner";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { UploadFeedback } from "@/components/ui/UploadFeedback";
import { useWorkPhotos } from "@/features/workers/useWorkPhotos";
import { useWorkPhotoUpload } from "@/features/workers/useWorkPhotoUpload";
import type { RootScreenProps } from "@/routes";
import { GAP } from "@/theme/metrics";
import { WorkPhotoGrid } from "./WorkPhotoGrid";

/** Where a worker adds and deletes the photos of their own work. */
export function WorkPhotosScreen({ route }: RootScreenProps<"WorkPhotos">): ReactElement {
  const { t } = useTranslation();
  const { photos, maxCount, loadState, deletePhoto } = useWorkPhotos();
  const upload = useWorkPhotoUpload(route.params?.wasInterrupted ?? false);
  const { pendingUri, status: uploadStatus, takePhoto } = upload;
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const count = photos?.length ?? 0;
  const isFull = count === maxCount;
  const failureCode = uploadStatus.failure?.code;

  async function confirmDeletion(): Promise<void> {
    if (photoIdToDelete) await deletePhoto(photoIdToDelete);
    setPhotoIdToDelete(null);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("profile.workPhotos.editorTitle")}
          subtitle={photos && t("profile.viewer.position", { position: count, total: maxCount })}
        />
      }
      footer={
        <Button
          label={t(upload.canRetry ? "photos.retake" : "photos.take")}
          icon={Camera}
          isDisabled={!photos || isFull}
          isLoading={uploadStatus.progress !== undefined}
          onPress={takePhoto}
        />
      }
    >
      {upload.isCameraDenied && (
        <CameraDeniedBanner message={t("profile.workPhotos.cameraDenied")} />
      )}
      {failureCode === "photo_stale" || failureCode === "forbidden" ? (
        <Banner message={t(`profile.workPhotos.refusals.${failureCode}`)} />
      ) : (
        <UploadFeedback status={uploadStatus} onRetry={upload.retryUpload} onRetake={takePhoto} />
      )}
      {upload.canRetry && <Text variant="caption">{t("profile.workPhotos.timeLimit")}</Text>}
      {!photos && (
        <LoadPlaceholder state={loadState}>
          <Skeleton>
            {[0, 1].map((rowIndex) => (
              <XStack key={rowIndex} gap={GAP}>
                <SkeletonBlock flex={1} height={150} />
                <SkeletonBlock flex={1} height={150} />
              </XStack>
            ))}
          </Skeleton>
        </LoadPlaceholder>
      )}
      {photos?.length === 0 && !pendingUri && (
        <EmptyState
          icon={Camera}
          title={t("profile.workPhotos.emptyTitle")}
          message={t("profile.workPhotos.hint")}
        />
      )}
      {photos && (count > 0 || pendingUri) && (
        <>
          {!upload.canRetry && (
            <Text variant="caption">
              {t(isFull ? "errors.work_photo_limit_reached" : "profile.workPhotos.hint")}
            </Text>
          )}
          <WorkPhotoGrid photos={photos} pendingUri={pendingUri} onDelete={setPhotoIdToDelete} />
        </>
      )}
      <ConfirmSheet
        isOpen={photoIdToDelete !== null}
        onClose={() => setPhotoIdToDelete(null)}
        title={t("profile.workPhotos.deleteTitle")}
        description={t("profile.workPhotos.deleteMessage")}
        confirmLabel={t("profile.workPhotos.delete")}
        onConfirm={confirmDeletion}
      />
      <UnsavedChangesGuard hasChanges={upload.canRetry} onDiscard={upload.discardPhoto} />
    </Screen>
  );
}
