import type { GetProps } from "@tamagui/core";
import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE, Text, TEXT_VARIANTS } from "./Text";

/** Letter widths in ems, rounded up from those of the bold fonts. */
const LETTER_WIDTH = 0.6;
const WIDE_LETTER_WIDTH = 0.9;
const WIDE_LETTER = /[A-ZА-ЯЎҚҒҲmwжмфшщыю]/;
const MIN_FONT_SIZE = 13;
/** Keeps a heading larger than the text under it. */
const MIN_SHRINK_RATIO = 0.7;

interface NameTextProps extends Omit<GetProps<typeof Text>, "variant" | "children"> {
  variant?: "largeTitle" | "title" | "subtitle" | "bodyStrong";
  children: string | null;
}

/** In ems. React Native cannot measure a text without rendering it. */
function estimateWidth(word: string): number {
  return [...word].reduce(
    (sum, letter) => sum + (WIDE_LETTER.test(letter) ? WIDE_LETTER_WIDTH : LETTER_WIDTH),
    0,
  );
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
  const wordWidth = Math.max(...words.map(estimateWidth)) * fontScale;
  const fittedSize = Math.min(fontSize, Math.floor(width / wordWidth));
  const minSize = Math.max(MIN_FONT_SIZE, fontSize * MIN_SHRINK_RATIO) / fontScale;
  const isLegible = fittedSize === fontSize || fittedSize >= minSize;
  const fitProps = isLegible
    ? { fontSize: fittedSize, lineHeight: (lineHeight * fittedSize) / fontSize }
    : { numberOfLines: 1 };

  // A hidden screen reports a width of 0.
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text variant={variant} {...props} {...fitProps}>
        {children}
      </Text>
    </View>
  );
}
