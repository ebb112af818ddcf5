import { useIsFocused } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER, HERO_RADIUS } from "@/theme/metrics";
import { BrandSurface } from "./BrandSurface";
import { ErrorScrollContext, useErrorScroll } from "./errorScroll";
import { FIELD_CLEARANCE, ScreenFooter } from "./Screen";
import { useBottomInset } from "./useBottomInset";

interface HeroScreenProps {
  hero: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen that starts with a brand header behind the status bar. */
export function HeroScreen({ hero, footer, children }: HeroScreenProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const { errorScroll, scrollProps } = useErrorScroll();

  return (
    <YStack flex={1} backgroundColor="$background">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        {...scrollProps}
        bounces={false}
        bottomOffset={footer ? footerHeight + FIELD_CLEARANCE : 0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={(event) => {
          scrollProps.onScroll(event);
          setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        }}
        contentContainerStyle={{ paddingBottom: footer ? GUTTER : bottomInset }}
      >
        <BrandSurface
          gap={GAP}
          padding={GUTTER}
          paddingTop={topInset + 6}
          paddingBottom={24}
          borderBottomLeftRadius={HERO_RADIUS}
          borderBottomRightRadius={HERO_RADIUS}
        >
          {hero}
        </BrandSurface>
        <YStack gap={GAP} paddingHorizontal={GUTTER} paddingTop={14}>
          <ErrorScrollContext value={errorScroll}>{children}</ErrorScrollContext>
        </YStack>
      </KeyboardAwareScrollView>
      {isScrolled && (
        <BrandSurface position="absolute" top={0} left={0} right={0} height={topInset} />
      )}
      {footer && (
        <ScreenFooter onHeightChange={setFooterHeight} onButtonPress={errorScroll.revealErrors}>
          {footer}
        </ScreenFooter>
      )}
    </YStack>
  );
}
