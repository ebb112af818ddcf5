import { Image } from "expo-image";
import type { ReactElement } from "react";

/** Decorative: the app's name stands beside it. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require("../../../assets/logo.png")}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
