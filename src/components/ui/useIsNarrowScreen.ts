import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 355;

/** Whether text has less room than on a 360 pt phone: on a smaller one, or with larger text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
