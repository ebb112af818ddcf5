import { styled } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { Card } from "./Card";

export const SkeletonBlock = styled(YStack, {
  height: 12,
  borderRadius: 12,
  backgroundColor: "$border",
});

/** Pulses its children, which have the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[{ gap: GAP }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface CardListSkeletonProps {
  count?: number;
  leadingShape?: "circle" | "tile";
  /** What each card has under its title lines. */
  children?: ReactNode;
}

export function CardListSkeleton({
  count = 4,
  leadingShape = "tile",
  children,
}: CardListSkeletonProps): ReactElement {
  const size = leadingShape === "circle" ? 56 : 44;
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <XStack gap={GAP}>
            <SkeletonBlock
              width={size}
              height={size}
              borderRadius={leadingShape === "circle" ? size / 2 : 13}
            />
            <YStack flex={1} gap={8}>
              <SkeletonBlock width="60%" height={16} />
              <SkeletonBlock width="40%" />
              <SkeletonBlock width="50%" />
            </YStack>
          </XStack>
          {children}
        </Card>
      ))}
    </Skeleton>
  );
}

/** For a list whose cards end with a row of buttons. */
export function ActionCardListSkeleton(): ReactElement {
  return (
    <CardListSkeleton count={3}>
      <SkeletonBlock height={TOUCH_TARGET} borderRadius={TOUCH_TARGET / 2} />
    </CardListSkeleton>
  );
}

/** For rows of a picture and two lines that have no cards of their own. */
export function RowListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 5 }, (_, index) => (
        <XStack
          key={index}
          alignItems="center"
          gap={GAP}
          paddingTop={GAP}
          borderTopWidth={1}
          borderColor="$border"
        >
          <SkeletonBlock width={44} height={44} borderRadius={22} />
          <YStack flex={1} gap={8}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="30%" />
          </YStack>
        </XStack>
      ))}
    </Skeleton>
  );
}
