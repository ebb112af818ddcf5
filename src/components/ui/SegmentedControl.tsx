import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PILL_RADIUS, RAISED_SHADOW, TOUCH_TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      borderRadius={PILL_RADIUS}
      backgroundColor="$input"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <YStack
              flexGrow={1}
              alignItems="center"
              justifyContent="center"
              paddingHorizontal={4}
              borderRadius={PILL_RADIUS}
              backgroundColor={isSelected ? "$raised" : "transparent"}
              style={isSelected && styles.selected}
            >
              <Text
                variant={isNarrow ? "captionStrong" : "label"}
                textAlign="center"
                color={isSelected ? "$accent" : "$textSecondary"}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  // A long label takes the room that a short one leaves.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 3,
  },
  selected: { boxShadow: RAISED_SHADOW },
});
