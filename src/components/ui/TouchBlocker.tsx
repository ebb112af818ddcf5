import { Portal } from "@tamagui/portal";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "./DoubleTapGuard";
import { TOAST_Z_INDEX } from "./ToastHost";

/** Takes every touch, above sheets and toasts, for the length of a double tap after it mounts. */
export function TouchBlocker(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <Portal zIndex={TOAST_Z_INDEX + 1}>
      {/* Fabric would drop a view that draws nothing. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, { pointerEvents: "auto" }]} />
    </Portal>
  );
}
