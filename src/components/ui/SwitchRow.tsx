import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { BRAND_GRADIENT, WHITE } from "@/theme/colors";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { GradientFill } from "./GradientFill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  /** The row is on the brand gradient. */
  isOnBrand?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row toggles. */
export function SwitchRow({
  label,
  description,
  isOn,
  isOnBrand,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
    [isOn],
  );

  const textColor = isOnBrand && ({ color: "$onBrand" } as const);
  const isInverted = isOn && isOnBrand;

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <YStack flex={1} gap={2}>
        <Text variant="bodyStrong" {...textColor}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" {...textColor}>
            {description}
          </Text>
        )}
      </YStack>
      <YStack
        width={52}
        height={32}
        padding={3}
        borderRadius={16}
        overflow="hidden"
        backgroundColor={isInverted ? "$onBrand" : "$controlBorder"}
      >
        {isOn && !isOnBrand && <GradientFill />}
        <Animated.View style={[styles.thumb, isInverted && styles.invertedThumb, thumbStyle]} />
      </YStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: GAP },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: WHITE },
  invertedThumb: { backgroundColor: BRAND_GRADIENT[0] },
});
