import { createContext, useContext } from "react";
import { PALETTES, type Palette, type ThemeName } from "./colors";

export const ThemeNameContext = createContext<ThemeName>("light");

/** The current palette, for components that do not take Tamagui's `$name` tokens. */
export function useColors(): Palette {
  return PALETTES[useContext(ThemeNameContext)];
}
