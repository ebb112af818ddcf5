import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/**
 * Closes the calling screen once `isDone`. The effect runs after the screen's `usePreventRemove`
 * has been lifted, and waits while a notification or a link has opened another screen above it.
 */
export function useCloseWhenDone(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDone && isFocused) navigation.goBack();
  }, [isDone, isFocused, navigation]);
}
