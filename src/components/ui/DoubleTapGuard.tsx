import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { View, type ViewStyle } from "react-native";
import { PressListenerContext } from "./Touchable";

export const DOUBLE_TAP_INTERVAL_MS = 500;

const IsLockedContext = createContext(false);

/**
 * After a press inside it, every `GuardedRow` ignores touches for the length of a double tap. An
 * action can move another row, or another button, under the finger. The list still scrolls.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isLocked, setIsLocked] = useState(false);
  const lockRows = useCallback(() => setIsLocked(true), []);

  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  return (
    <PressListenerContext value={lockRows}>
      <IsLockedContext value={isLocked}>{children}</IsLockedContext>
    </PressListenerContext>
  );
}

interface GuardedRowProps {
  style?: ViewStyle;
  children: ReactNode;
}

export function GuardedRow({ style, children }: GuardedRowProps): ReactElement {
  const isLocked = useContext(IsLockedContext);
  return (
    // Fabric would otherwise reparent the row's views on each change of pointerEvents.
    <View collapsable={false} style={[style, isLocked && { pointerEvents: "none" }]}>
      {children}
    </View>
  );
}
