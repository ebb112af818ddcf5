import { XStack } from "@tamagui/stacks";
import ImageOff from "lucide-react-native/icons/image-off";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { PhotoTile } from "@/components/ui/PhotoTile";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { formatPhotoCaption } from "@/features/reviews/formatPhotoCaption";
import {
  hasPhoto,
  useCachedWorkerReviews,
  type ReviewWithPhoto,
} from "@/features/reviews/useWorkerReviews";
import type { RootScreenProps } from "@/routes";
import { GAP, GUTTER } from "@/theme/metrics";

const COLUMN_COUNT = 3;
const SKELETON_ROW_COUNT = 4;

function splitIntoRows(reviews: ReviewWithPhoto[]): ReviewWithPhoto[][] {
  return Array.from({ length: Math.ceil(reviews.length / COLUMN_COUNT) }, (_, index) =>
    reviews.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
}

function getRowKey(row: ReviewWithPhoto[]): string {
  return row[0]?.id ?? "";
}

/** Every photo of a worker's reviews, in a grid. */
export function ReviewGalleryScreen({
  navigation,
  route,
}: RootScreenProps<"ReviewGallery">): ReactElement {
  const { t } = useTranslation();
  const { workerId, photoCount } = route.params;
  const list = useCachedWorkerReviews(workerId);
  const { width } = useWindowDimensions();
  const side = Math.floor((width - 2 * GUTTER - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);

  const renderRow = useCallback(
    (row: ReviewWithPhoto[]) => (
      <XStack gap={GAP}>
        {row.map(({ author, photo_url: photoUrl }, columnIndex) => (
          <PhotoTile
            key={columnIndex}
            url={photoUrl}
            label={formatPhotoCaption(t, author)}
            side={side}
            onPress={() => navigation.navigate("ReviewPhotos", { workerId, photoUrl, photoCount })}
          />
        ))}
      </XStack>
    ),
    [navigation, photoCount, side, t, workerId],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t("profile.jobPhotos.title")} subtitle={t("profile.jobPhotos.note")} />
      }
    >
      <PagedList
        list={{ ...list, items: splitIntoRows(list.items.filter(hasPhoto)), getKey: getRowKey }}
        renderItem={renderRow}
        skeleton={
          <Skeleton>
            <XStack gap={GAP} flexWrap="wrap">
              {Array.from({ length: COLUMN_COUNT * SKELETON_ROW_COUNT }, (_, index) => (
                <SkeletonBlock key={index} width={side} height={side} />
              ))}
            </XStack>
          </Skeleton>
        }
        emptyState={
          <EmptyState
            icon={ImageOff}
            title={t("profile.jobPhotos.empty")}
            message={t("reviews.empty.message")}
          />
        }
      />
    </Screen>
  );
}
