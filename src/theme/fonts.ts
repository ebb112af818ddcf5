import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { InterTight_700Bold } from "@expo-google-fonts/inter-tight/700Bold";

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, InterTight_700Bold };

export const FONT_FAMILIES = {
  body: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  heading: "InterTight_700Bold",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;
