import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { WorkPhoto } from "@/api/generated/endpoints";
import { IconButton } from "@/components/ui/IconButton";
import { Photo } from "@/components/ui/Photo";
import { PhotoTile } from "@/components/ui/PhotoTile";
import { Pill } from "@/components/ui/Pill";
import { FIELD_RADIUS, GAP, GUTTER } from "@/theme/metrics";

interface WorkPhotoGridProps {
  photos: WorkPhoto[];
  pendingUri: string | undefined;
  onDelete(photoId: string): void;
}

export function WorkPhotoGrid({ photos, pendingUri, onDelete }: WorkPhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const side = Math.floor((useWindowDimensions().width - 2 * GUTTER - GAP) / 2);

  return (
    <XStack gap={GAP} flexWrap="wrap">
      {photos.map(({ id, photo_url: photoUrl }, index) => {
        const caption = t("profile.workPhotos.photoLabel", { position: index + 1 });
        return (
          <YStack key={id} position="relative">
            <PhotoTile
              url={photoUrl}
              label={caption}
              side={side}
              onPress={() => navigation.navigate("PhotoViewer", { photoUrl, caption })}
            />
            <YStack position="absolute" top={6} right={6}>
              <IconButton
                icon={Trash2}
                variant="overlay"
                label={t("profile.workPhotos.deleteLabel", { position: index + 1 })}
                onPress={() => onDelete(id)}
              />
            </YStack>
            {index === 0 && (
              <YStack position="absolute" bottom={8} left={8}>
                <Pill label={t("profile.workPhotos.cover")} />
              </YStack>
            )}
          </YStack>
        );
      })}
      {pendingUri && (
        <Photo
          url={pendingUri}
          style={{ width: side, height: side, borderRadius: FIELD_RADIUS, opacity: 0.5 }}
        />
      )}
    </XStack>
  );
}
