import { YStack } from "@tamagui/stacks";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { WHITE } from "@/theme/colors";
import { GAP, GUTTER } from "@/theme/metrics";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Photo } from "./Photo";
import { Text } from "./Text";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  /** Dragging moves a zoomed photo. Otherwise it is left to the pager around it. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** The full photo, with its loading and failed states. It is drawn on black. */
export function ZoomablePhoto({
  url,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(value: number, size: number): number {
    "worklet";
    const limit = (size * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
      .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1)),
    Gesture.Pan()
      .enabled(isZoomed)
      .onChange(({ changeX, changeY }) =>
        offset.set({
          x: limitOffset(offset.get().x + changeX, width),
          y: limitOffset(offset.get().y + changeY, height),
        }),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
        scheduleOnRN(onZoomChange, !isZoomed);
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  if (status === "failed") {
    return (
      <YStack flex={1} alignItems="center" justifyContent="center" gap={GAP} padding={GUTTER * 3}>
        <Icon icon={ImageOff} size={40} color="onBrand" />
        <Text role="alert" color="$onBrand" textAlign="center">
          {t("profile.viewer.failed")}
        </Text>
        <Button
          label={t("common.retry")}
          variant="outline"
          size="small"
          onPress={() => setStatus("loading")}
        />
      </YStack>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>
        {status === "loading" && (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={WHITE}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Photo
          url={url}
          label={label}
          fit="contain"
          style={{ flex: 1 }}
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
        />
      </Animated.View>
    </GestureDetector>
  );
}
