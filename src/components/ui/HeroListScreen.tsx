import { useIsFocused } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import { createContext, useRef, useState, type ReactElement, type ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER, HERO_RADIUS } from "@/theme/metrics";
import { BrandSurface } from "./BrandSurface";

const CARD_OVERLAP = 34;

interface ListHero extends Pick<ScrollViewProps, "onScroll"> {
  hero: ReactNode;
  /** The last scroll offset. A list that replaces another one starts there. */
  getOffset?(): number;
  /** Reloads what the hero shows, when the list is pulled. */
  onRefresh?(): void;
}

/** What a `PagedList` renders before its own header. */
export const ListHeroContext = createContext<ListHero | null>(null);

interface HeroListScreenProps {
  hero: ReactNode;
  /** Overlaps the hero's lower edge. */
  card?: ReactNode;
  onRefresh(): void;
  /** Renders a `PagedList`. */
  children: ReactNode;
}

/** `HeroScreen` for a list: the brand header scrolls with the rows. */
export function HeroListScreen({
  hero,
  card,
  onRefresh,
  children,
}: HeroListScreenProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);

  const offsetRef = useRef(0);
  const overlap = card ? CARD_OVERLAP : 0;

  const listHero: ListHero = {
    hero: (
      <YStack>
        <BrandSurface
          gap={GAP}
          marginHorizontal={-GUTTER}
          marginBottom={-overlap}
          paddingHorizontal={GUTTER}
          paddingTop={topInset + 8}
          paddingBottom={card ? overlap + GAP : GUTTER}
          borderBottomLeftRadius={HERO_RADIUS}
          borderBottomRightRadius={HERO_RADIUS}
        >
          {hero}
        </BrandSurface>
        <YStack position="relative">{card}</YStack>
      </YStack>
    ),
    onRefresh,
    getOffset: () => offsetRef.current,
    onScroll({ nativeEvent: { contentOffset } }) {
      offsetRef.current = contentOffset.y;
      setIsScrolled(contentOffset.y > 0);
    },
  };

  return (
    <YStack flex={1} backgroundColor="$background">
      {isFocused && <StatusBar style="light" />}
      <ListHeroContext value={listHero}>{children}</ListHeroContext>
      {isScrolled && (
        <BrandSurface position="absolute" top={0} left={0} right={0} height={topInset} />
      )}
    </YStack>
  );
}
