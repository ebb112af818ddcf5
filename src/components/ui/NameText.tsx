import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { GetProps } from "@tamagui/core";
import { MAX_FONT_SCALE, Text, TEXT_VARIANTS } from "./Text";

/** A letter's width in ems: a little above the average of the semibold fonts, in both scripts. */
const LETTER_WIDTH = 0.6;
const MIN_FONT_SIZE = 13;

interface NameTextProps extends Omit<GetProps<typeof Text>, "variant" | "children"> {
  variant?: "largeTitle" | "title" | "subtitle" | "bodyStrong";
  children: string | null;
}

/**
 * The name of a person or a shop, which never breaks inside a word. It shrinks until its longest
 * word fits, or takes one truncated line if that would be illegible. It fills a column's width.
 */
export function NameText({
  variant = "subtitle",
  children,
  ...props
}: NameTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    props.maxFontSizeMultiplier ?? MAX_FONT_SCALE,
  );
  const words = (children ?? "").split(/[\s-]/);
  const letterCount = Math.max(...words.map((word) => word.length));
  const scale = Math.min(1, width / (letterCount * LETTER_WIDTH * fontSize * fontScale));
  const fitProps =
    fontSize * fontScale * scale < MIN_FONT_SIZE && scale < 1
      ? { numberOfLines: 1 }
      : { fontSize: fontSize * scale, lineHeight: lineHeight * scale };

  // A hidden screen reports a width of 0.
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text variant={variant} {...props} {...fitProps}>
        {children}
      </Text>
    </View>
  );
}
