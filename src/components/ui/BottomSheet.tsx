import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet, YStack } from "tamagui";
import { GAP, GUTTER } from "@/theme/metrics";
import { useSheetRegistration } from "./SheetBoundary";
import { Heading, Text } from "./Text";

const CLOSE_ANIMATION_MS = 300;
const HANDLE_AREA_HEIGHT = 24;

export interface SheetControlProps {
  isOpen: boolean;
  onClose(): void;
}

interface BottomSheetProps extends SheetControlProps {
  title: string;
  description?: string;
  /** Ignores drags and taps outside the sheet. Android back still calls `onClose`. */
  isDismissLocked?: boolean;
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
  children,
}: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - HANDLE_AREA_HEIGHT - GAP;
  const isMounted = useDelayedUnmount(isOpen);
  useSheetRegistration(isOpen);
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
      disableRemoveScroll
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
      <Sheet.Frame backgroundColor="$card" borderTopLeftRadius={28} borderTopRightRadius={28}>
        <YStack height={HANDLE_AREA_HEIGHT} alignItems="center" justifyContent="center">
          <YStack width={40} height={5} borderRadius={3} backgroundColor="$border" />
        </YStack>
        <Sheet.ScrollView maxHeight={maxHeight} keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            aria-hidden={!isOpen}
            onAccessibilityEscape={onClose}
            style={{ gap: GAP, paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GAP }}
          >
            <YStack gap={6}>
              <Heading variant="title">{title}</Heading>
              {description && <Text color="$textSecondary">{description}</Text>}
            </YStack>
            {children}
          </View>
        </Sheet.ScrollView>
      </Sheet.Frame>
    </Sheet>
  );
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
