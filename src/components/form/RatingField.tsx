import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StarRating from "react-native-star-rating-widget";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useColors } from "@/theme/useColors";

const STAR_VALUES = [1, 2, 3, 4, 5] as const;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface RatingFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  label: string;
}

export function RatingField<Values extends FieldValues>({
  control,
  name,
  label,
}: RatingFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const stars = STAR_VALUES.find((candidate) => candidate === value);
  const caption = stars ? t(`reviews.stars.${stars}`) : label;
  useAnnouncement(error?.message);

  // A swipe past either end reports a value outside the scale.
  const setStars = (newValue: number): void =>
    onChange(Math.min(STAR_VALUES.length, Math.max(1, newValue)));

  return (
    <YStack alignItems="center" gap={4}>
      {/* The widget's own screen-reader control is in English and needs a second action to commit. */}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={STAR_VALUES.length}
        aria-valuenow={value}
        aria-valuetext={caption}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setStars(value + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
      >
        <View aria-hidden>
          <StarRating
            rating={value}
            onChange={setStars}
            step="full"
            starSize={44}
            starStyle={{ marginHorizontal: 2 }}
            color={colors.star}
            emptyColor={colors.controlBorder}
          />
        </View>
      </View>
      <Text
        variant="subtitle"
        textAlign="center"
        role={error ? "alert" : undefined}
        color={error ? "$danger" : "$textPrimary"}
      >
        {error?.message ?? caption}
      </Text>
    </YStack>
  );
}
