import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BLACK } from "@/theme/colors";
import { GAP, GUTTER } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useSafeBottom } from "./useBottomInset";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface ViewerPhoto {
  url: string;
  caption: string;
  note?: string;
  /** A button for the top bar, such as the menu with Report. */
  action?: ReactNode;
}

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  initialUrl: string;
  /** The number of photos, when `photos` holds only the pages that have loaded. */
  totalCount?: number;
  onEndReached?(): void;
}

/** Full-screen photos to swipe through. Only those that the user reaches are downloaded. */
export function PhotoViewer({
  photos,
  initialUrl,
  totalCount = 0,
  onEndReached,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const safeBottom = useSafeBottom();
  const pagerRef = useRef<FlatList<ViewerPhoto>>(null);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ url }) => url === initialUrl),
    ),
  );
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [visitedUrls, setVisitedUrls] = useState<string[]>([]);
  const [zoomedUrl, setZoomedUrl] = useState<string | null>(null);

  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  const isZoomed = zoomedUrl === photo?.url;
  const count = Math.max(totalCount, photos.length);
  if (photo && !visitedUrls.includes(photo.url)) setVisitedUrls([...visitedUrls, photo.url]);

  function showPhoto(nextIndex: number): void {
    setPageIndex(nextIndex);
    pagerRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <YStack flex={1} overflow="hidden" backgroundColor={BLACK}>
      <StatusBar style="light" />
      <FlatList
        ref={pagerRef}
        data={photos}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={({ url }) => url}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
        onEndReached={onEndReached}
        renderItem={({ item: { url, caption } }) => (
          <YStack width={width} height={height} overflow="hidden">
            {visitedUrls.includes(url) && (
              <ZoomablePhoto
                url={url}
                label={caption}
                isZoomed={url === zoomedUrl}
                onZoomChange={(isZoomed) => setZoomedUrl(isZoomed ? url : null)}
              />
            )}
          </YStack>
        )}
      />
      <XStack
        position="absolute"
        top={topInset + 8}
        left={GUTTER}
        right={GUTTER}
        justifyContent="space-between"
      >
        <IconButton
          icon={X}
          variant="overlay"
          label={t("common.close")}
          onPress={() => navigation.goBack()}
        />
        {photo?.action}
      </XStack>
      {photo && (
        <YStack
          position="absolute"
          bottom={0}
          left={0}
          right={0}
          gap={4}
          paddingHorizontal={GUTTER}
          paddingTop={GAP}
          paddingBottom={safeBottom}
          backgroundColor="$scrim"
        >
          <Text variant="bodyStrong" color="$onBrand" numberOfLines={2}>
            {photo.caption}
          </Text>
          {!!photo.note && (
            <Text variant="caption" color="$onBrand" numberOfLines={3}>
              {photo.note}
            </Text>
          )}
          {count > 1 && (
            <XStack alignItems="center" justifyContent="space-between">
              <IconButton
                icon={ChevronLeft}
                variant="overlay"
                label={t("profile.viewer.previous")}
                isDisabled={isZoomed || index === 0}
                onPress={() => showPhoto(index - 1)}
              />
              <Text variant="label" color="$onBrand">
                {t("profile.viewer.position", { position: index + 1, total: count })}
              </Text>
              <IconButton
                icon={ChevronRight}
                variant="overlay"
                label={t("profile.viewer.next")}
                isDisabled={isZoomed || index === photos.length - 1}
                onPress={() => showPhoto(index + 1)}
              />
            </XStack>
          )}
        </YStack>
      )}
    </YStack>
  );
}
