import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack, YStack } from "tamagui";
import type { RootScreenProps } from "@/routes";
import { GAP, GUTTER } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Photo } from "./Photo";
import { Text } from "./Text";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { photoUrl, caption } = route.params;

  return (
    <YStack flex={1} overflow="hidden" backgroundColor="black">
      <StatusBar style="light" />
      <ZoomablePhoto url={photoUrl} label={caption} />
      <XStack
        position="absolute"
        top={insets.top + 8}
        left={GUTTER}
        right={GUTTER}
        alignItems="center"
        gap={GAP}
      >
        <IconButton icon={X} label={t("common.close")} onPress={() => navigation.goBack()} />
        <Text variant="bodyStrong" flex={1} color="$onBrand" numberOfLines={2}>
          {caption}
        </Text>
      </XStack>
    </YStack>
  );
}

function ZoomablePhoto({ url, label }: { url: string; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(value: number, size: number): number {
    "worklet";
    const limit = (size * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set({
        x: limitOffset(offset.get().x + changeX, width),
        y: limitOffset(offset.get().y + changeY, height),
      }),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>
        <Photo url={url} label={label} fit="contain" style={{ flex: 1 }} />
      </Animated.View>
    </GestureDetector>
  );
}
