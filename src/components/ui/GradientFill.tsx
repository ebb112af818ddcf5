import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BRAND_GRADIENT, type Gradient } from "@/theme/colors";

/** Fills its parent, which clips it with `overflow: "hidden"`. */
export function GradientFill({ colors = BRAND_GRADIENT }: { colors?: Gradient }): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
