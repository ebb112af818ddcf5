import { Sheet } from "@tamagui/sheet";
import { YStack } from "@tamagui/stacks";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOpenSheets } from "@/hooks/openSheets";
import { useCurrentToast } from "@/hooks/ToastProvider";
import { GAP, GUTTER, SHEET_RADIUS } from "@/theme/metrics";
import { ErrorScrollContext, useErrorScroll } from "./errorScroll";
import { Heading, Text } from "./Text";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

const CLOSE_ANIMATION_MS = 300;
const HANDLE_AREA_HEIGHT = 24;
/** `Sheet.ScrollView` ignores `disableDrag`: once it is the responder, it drags the sheet. */
const LOCKED_SCROLL_PROPS = {
  onMoveShouldSetResponder: () => false,
  onResponderMove: () => undefined,
  bounces: false,
};

export interface SheetControlProps {
  isOpen: boolean;
  onClose(): void;
}

interface BottomSheetProps extends SheetControlProps {
  title: string;
  description?: string;
  /** Ignores drags and taps outside the sheet. Android back still calls `onClose`. */
  isDismissLocked?: boolean;
  /** Replaces `onClose` when a notification or a link is about to open another screen. */
  onInterrupt?(): void;
  /** Rendered in a portal above the navigators, so navigation hooks do not work inside. */
  children: ReactNode;
}

/** Its content is mounted only while it is on screen. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  description,
  isDismissLocked = false,
  onInterrupt = onClose,
  children,
}: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { toastHeight } = useCurrentToast();
  const topMargin = insets.top + GAP + toastHeight;
  const maxHeight = useWindowDimensions().height - topMargin - HANDLE_AREA_HEIGHT;
  const isNarrow = useIsNarrowScreen();
  const isMounted = useDelayedUnmount(isOpen);
  const { errorScroll, scrollProps } = useErrorScroll();
  useSheetRegistration(isOpen, onInterrupt);
  useAndroidBack(isOpen, onClose);

  // Tamagui's sheet moves only for a keyboard that opens after it, and would sit behind an open one.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Sheet
      modal
      open={isOpen}
      onOpenChange={(isNowOpen: boolean) => !isNowOpen && onClose()}
      snapPointsMode="fit"
      transition="slide"
      moveOnKeyboardChange
      dismissOnSnapToBottom
      dismissOnOverlayPress={!isDismissLocked}
      disableDrag={isDismissLocked}
    >
      <Sheet.Overlay
        backgroundColor="$scrim"
        transition="fade"
        enterStyle={{ opacity: 0 }}
        exitStyle={{ opacity: 0 }}
        onPress={Keyboard.dismiss}
      />
      <Sheet.Frame
        backgroundColor="$card"
        borderTopLeftRadius={SHEET_RADIUS}
        borderTopRightRadius={SHEET_RADIUS}
      >
        <YStack height={HANDLE_AREA_HEIGHT} alignItems="center" justifyContent="center">
          <YStack width={40} height={5} borderRadius={3} backgroundColor="$strongBorder" />
        </YStack>
        <Sheet.ScrollView
          {...scrollProps}
          {...(isDismissLocked && LOCKED_SCROLL_PROPS)}
          maxHeight={maxHeight}
          keyboardShouldPersistTaps="handled"
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            aria-hidden={!isOpen}
            onAccessibilityEscape={onClose}
            style={{ gap: GAP, paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GAP }}
          >
            <YStack gap={6}>
              <Heading variant={isNarrow ? "subtitle" : "title"}>{title}</Heading>
              {description && <Text color="$textSecondary">{description}</Text>}
            </YStack>
            <ErrorScrollContext value={errorScroll}>{children}</ErrorScrollContext>
          </View>
        </Sheet.ScrollView>
      </Sheet.Frame>
    </Sheet>
  );
}

function useSheetRegistration(isOpen: boolean, onInterrupt: () => void): void {
  const { registerSheet } = useOpenSheets();
  const requestClose = useEffectEvent(onInterrupt);
  useEffect(() => {
    if (isOpen) return registerSheet(() => requestClose());
  }, [isOpen, registerSheet]);
}

function useDelayedUnmount(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);
  return isMounted;
}

function useAndroidBack(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
