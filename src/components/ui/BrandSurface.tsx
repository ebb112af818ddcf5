import { YStack, type YStackProps } from "@tamagui/stacks";
import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { BRAND_GRADIENT, WHITE } from "@/theme/colors";
import { GradientFill } from "./GradientFill";

const STAR_TILE_SIZE = 56;
const EIGHT_POINTED_STAR = "M8.2 8.2H47.8V47.8H8.2Z M28 0L56 28L28 56L0 28Z";

/** The brand gradient under a faint eight-pointed star pattern. */
export function BrandSurface({ children, ...props }: YStackProps): ReactElement {
  const patternId = `stars${useId().replace(/\W/g, "")}`;
  return (
    <YStack overflow="hidden" backgroundColor={BRAND_GRADIENT[1]} {...props}>
      <GradientFill />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={STAR_TILE_SIZE}
              height={STAR_TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path d={EIGHT_POINTED_STAR} fill="none" stroke={WHITE} strokeOpacity={0.09} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </YStack>
  );
}
