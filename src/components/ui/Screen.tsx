import { YStack } from "@tamagui/stacks";
import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER } from "@/theme/metrics";
import { ErrorScrollContext, useErrorScroll } from "./errorScroll";
import { PressListenerContext } from "./Touchable";
import { useBottomInset, useSafeBottom } from "./useBottomInset";

/** Room under the focused field for its error and counter. */
export const FIELD_CLEARANCE = 44;

interface ScreenProps {
  /** Stays at the top, under the status bar. */
  header?: ReactNode;
  /** The main action. It stays at the bottom and rises with the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a list or a map does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { errorScroll, scrollProps } = useErrorScroll();

  return (
    <YStack flex={1} paddingTop={topInset} backgroundColor="$background">
      <YStack gap={GAP} paddingHorizontal={GUTTER} paddingTop={8} paddingBottom={GAP}>
        {header}
      </YStack>
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: GAP,
            paddingHorizontal: GUTTER,
            paddingBottom: footer ? GUTTER : bottomInset,
          }}
        >
          <ErrorScrollContext value={errorScroll}>{children}</ErrorScrollContext>
        </KeyboardAwareScrollView>
      ) : (
        <YStack flex={1}>{children}</YStack>
      )}
      {footer && (
        <ScreenFooter onHeightChange={setFooterHeight} onButtonPress={errorScroll.revealErrors}>
          {footer}
        </ScreenFooter>
      )}
    </YStack>
  );
}

interface ScreenFooterProps {
  onHeightChange?(height: number): void;
  onButtonPress?(): void;
  children: ReactNode;
}

export function ScreenFooter({
  onHeightChange,
  onButtonPress,
  children,
}: ScreenFooterProps): ReactElement {
  const safeBottom = useSafeBottom();
  return (
    <KeyboardStickyView
      offset={{ opened: safeBottom - GAP }}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      <YStack
        gap={8}
        paddingHorizontal={GUTTER}
        paddingTop={GAP}
        paddingBottom={safeBottom}
        borderTopWidth={1}
        borderColor="$border"
        backgroundColor="$card"
      >
        <PressListenerContext value={onButtonPress ?? null}>{children}</PressListenerContext>
      </YStack>
    </KeyboardStickyView>
  );
}
