import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Whether full-size pictures would push a screen's actions under the tab bar or the footer. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
