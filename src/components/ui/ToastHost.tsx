import { Portal } from "@tamagui/portal";
import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentToast } from "@/hooks/ToastProvider";
import { FLOATING_SHADOW, GAP, GUTTER, TAB_BAR_HEIGHT, TOUCH_TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useSafeBottom } from "./useBottomInset";

/** Tamagui stacks sheets from 100,000 upwards. */
export const TOAST_Z_INDEX = 500_000;

interface ToastHostProps {
  /** Keeps the toast clear of an open sheet's buttons. A tall sheet shrinks to stay under it. */
  isAtTop: boolean;
}

/** Shows the current toast above the tab bar, a screen's footer or the keyboard. */
export function ToastHost({ isAtTop }: ToastHostProps): ReactElement | null {
  const { toast, setToastHeight, dismissToast } = useCurrentToast();
  const top = useSafeAreaInsets().top + GAP;
  const bottom = useSafeBottom() + TAB_BAR_HEIGHT + GAP;
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <Portal zIndex={TOAST_Z_INDEX}>
      <KeyboardStickyView
        enabled={!isAtTop}
        style={[styles.container, isAtTop ? { top } : { bottom }]}
        offset={{ opened: bottom - GAP }}
      >
        <Animated.View
          key={message}
          entering={FadeInDown.duration(180)}
          role="status"
          onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
        >
          <XStack
            minHeight={52}
            alignItems="center"
            gap={GAP}
            paddingHorizontal={16}
            borderRadius={18}
            backgroundColor="$textPrimary"
            style={styles.shadow}
          >
            <Text flex={1} paddingVertical={GAP} color="$background">
              {message}
            </Text>
            {action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  dismissToast();
                  action.onPress();
                }}
              >
                <Text variant="bodyStrong" color="$accentSoft" textDecorationLine="underline">
                  {action.label}
                </Text>
              </Touchable>
            )}
          </XStack>
        </Animated.View>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: GUTTER, right: GUTTER, pointerEvents: "auto" },
  shadow: { boxShadow: FLOATING_SHADOW },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
});
