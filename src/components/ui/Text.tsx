import { styled, Text as TamaguiText, type GetProps } from "@tamagui/core";
import type { ReactElement, ReactNode } from "react";

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: { fontFamily: "$heading", fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  largeTitle: { fontFamily: "$heading", fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: "$heading", fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subtitle: { fontFamily: "$heading", fontSize: 17, lineHeight: 22 },
  button: { fontFamily: "$strong", fontSize: 17, lineHeight: 22 },
  body: { fontFamily: "$body", fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: "$strong", fontSize: 15, lineHeight: 21 },
  label: { fontFamily: "$strong", fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: "$body", fontSize: 13, lineHeight: 18, color: "$textSecondary" },
  captionStrong: { fontFamily: "$strong", fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: "$strong", fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: "$strong", fontSize: 11, lineHeight: 14, maxFontSizeMultiplier: 1.15 },
} as const;

export const Text = styled(TamaguiText, {
  position: "relative",
  textAlign: "left",
  color: "$textPrimary",
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  variants: { variant: TEXT_VARIANTS },
  defaultVariants: { variant: "body" },
});

type HeadingProps = GetProps<typeof Text> & { level?: 1 | 2; children: ReactNode };

export function Heading({ level = 2, ...props }: HeadingProps): ReactElement {
  return <Text variant="subtitle" role="heading" aria-level={level} {...props} />;
}
