import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { PhotoTile } from "@/components/ui/PhotoTile";
import { Section } from "@/components/ui/Section";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Heading, Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { formatPhotoCaption } from "@/features/reviews/formatPhotoCaption";
import { hasPhoto, useCachedWorkerReviews } from "@/features/reviews/useWorkerReviews";
import { GAP, GUTTER } from "@/theme/metrics";

const TILE_SIDE = 104;
const TILE_GAP = 8;
const MAX_STRIP_LENGTH = 12;

interface WorkerGalleriesProps {
  worker: WorkerDetails;
  isSelf: boolean;
}

/** The clients' photos and the worker's own, each under a heading that says whose they are. */
export function WorkerGalleries({ worker, isSelf }: WorkerGalleriesProps): ReactElement {
  return (
    <>
      {worker.review_photo_count > 0 && <ReviewPhotoStrip worker={worker} />}
      {(worker.work_photos.length > 0 || isSelf) && (
        <WorkPhotoStrip worker={worker} isSelf={isSelf} />
      )}
    </>
  );
}

function ReviewPhotoStrip({ worker }: { worker: WorkerDetails }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: workerId, review_photo_count: photoCount } = worker;
  const list = useCachedWorkerReviews(workerId);
  if (list.status === "failed") return null;

  const photos = list.items.filter(hasPhoto).map(({ author, photo_url }) => ({
    url: photo_url,
    label: formatPhotoCaption(t, author),
  }));

  return (
    <GallerySection
      title={t("profile.jobPhotos.title")}
      note={t("profile.jobPhotos.note")}
      action={
        <TextLink
          label={t("profile.jobPhotos.all", { total: photoCount })}
          onPress={() => navigation.navigate("ReviewGallery", { workerId, photoCount })}
        />
      }
    >
      {list.status === "loading" ? (
        <Skeleton>
          <SkeletonBlock height={TILE_SIDE} />
        </Skeleton>
      ) : (
        <PhotoStrip
          photos={photos.slice(0, MAX_STRIP_LENGTH)}
          onPress={(photoUrl) =>
            navigation.navigate("ReviewPhotos", { workerId, photoUrl, photoCount })
          }
        />
      )}
    </GallerySection>
  );
}

function WorkPhotoStrip({ worker, isSelf }: WorkerGalleriesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = worker.work_photos.map(({ photo_url }, index) => ({
    url: photo_url,
    label: t("profile.workPhotos.photoLabel", { position: index + 1 }),
  }));

  return (
    <GallerySection
      title={t("profile.workPhotos.title")}
      note={t("profile.workPhotos.note")}
      action={
        isSelf && (
          <TextLink
            label={t(photos.length > 0 ? "profile.workPhotos.edit" : "profile.workPhotos.add")}
            onPress={() => navigation.navigate("WorkPhotos")}
          />
        )
      }
    >
      {photos.length > 0 && (
        <PhotoStrip
          photos={photos}
          onPress={(photoUrl) => navigation.navigate("WorkPhotoViewer", { worker, photoUrl })}
        />
      )}
    </GallerySection>
  );
}

interface GallerySectionProps {
  title: string;
  note: string;
  action: ReactNode;
  children: ReactNode;
}

function GallerySection({ title, note, action, children }: GallerySectionProps): ReactElement {
  return (
    <Section>
      <YStack>
        <XStack alignItems="center" gap={GAP}>
          <Heading flex={1}>{title}</Heading>
          {action}
        </XStack>
        <Text variant="caption">{note}</Text>
      </YStack>
      {children}
    </Section>
  );
}

interface PhotoStripProps {
  photos: { url: string; label: string }[];
  onPress(url: string): void;
}

/** Renders, and so downloads, only the tiles in view. */
function PhotoStrip({ photos, onPress }: PhotoStripProps): ReactElement {
  return (
    <FlatList
      data={photos}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={4}
      windowSize={1.2}
      keyExtractor={({ url }) => url}
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER - TILE_GAP }}
      renderItem={({ item: { url, label } }) => (
        <YStack paddingRight={TILE_GAP}>
          <PhotoTile url={url} label={label} side={TILE_SIDE} onPress={() => onPress(url)} />
        </YStack>
      )}
    />
  );
}
