import { createAnimations } from "@tamagui/animations-reanimated";
import { createFont, createTamagui } from "@tamagui/core";
import { PALETTES } from "./colors";
import { FONT_FAMILIES } from "./fonts";

const defineFont = (family: string) => createFont({ family, size: { true: 15 } });

export const tamaguiConfig = createTamagui({
  animations: createAnimations({
    fade: { type: "timing", duration: 180 },
    slide: { type: "spring", damping: 30, stiffness: 320, mass: 0.8 },
  }),
  fonts: {
    body: defineFont(FONT_FAMILIES.body),
    strong: defineFont(FONT_FAMILIES.strong),
    heading: defineFont(FONT_FAMILIES.heading),
  },
  // Components take plain numbers from metrics.ts. Tamagui requires these scales to exist.
  tokens: { size: { true: 44 }, space: { true: 12 }, radius: { true: 20 }, zIndex: { true: 0 } },
  themes: PALETTES,
  settings: {
    defaultFont: "body",
    styleCompat: "react-native",
    defaultPosition: "relative",
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
