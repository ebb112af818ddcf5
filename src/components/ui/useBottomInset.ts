import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, TAB_BAR_HEIGHT } from "@/theme/metrics";

/** The space to leave under a control at the bottom of the screen. */
export function useSafeBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, GAP);
}

export function useHasTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useBottomInset(): number {
  const hasTabBar = useHasTabBar();
  return useSafeBottom() + (hasTabBar ? TAB_BAR_HEIGHT : 0) + GAP;
}
