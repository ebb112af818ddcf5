import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { YStack } from "@tamagui/stacks";
import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { BRAND_GRADIENT } from "@/theme/colors";
import { FLOATING_SHADOW, GUTTER, PILL_RADIUS, TAB_BAR_HEIGHT } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { GradientFill } from "./GradientFill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useSafeBottom } from "./useBottomInset";

const BAR_PADDING = 4;
const SPRING = { damping: 26, stiffness: 300, mass: 0.8 };
/** The bar's margins shrink until each tab has this width, which the longest label needs. */
const MIN_TAB_WIDTH = 72;
const MIN_MARGIN = 4;
const NARROW_TAB_WIDTH = 72;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const safeBottom = useSafeBottom();
  const [barWidth, setBarWidth] = useState(0);
  const spareWidth = useWindowDimensions().width - state.routes.length * MIN_TAB_WIDTH;
  const margin = Math.min(GUTTER, Math.max(MIN_MARGIN, spareWidth / 2));
  const tabWidth = barWidth / state.routes.length;
  const isNarrow = tabWidth < NARROW_TAB_WIDTH;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(indicatorOffset, SPRING) }] }),
    [indicatorOffset],
  );

  return (
    <View style={[styles.container, { paddingHorizontal: margin, paddingBottom: safeBottom }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View
        style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.strongBorder }]}
      >
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View
            style={[
              styles.indicator,
              { width: tabWidth },
              isNarrow && styles.narrowIndicator,
              indicatorStyle,
            ]}
          >
            <GradientFill />
          </Animated.View>
          {state.routes.map((route, index) => {
            const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
            const isFocused = index === state.index;
            const color = isFocused ? colors.onBrand : colors.textSecondary;

            function handlePress(): void {
              const event = navigation.emit({
                type: "tabPress",
                target: route.key,
                canPreventDefault: true,
              });
              if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
            }

            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isFocused}
                aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
                onPress={handlePress}
                style={styles.tab}
              >
                <View>
                  {tabBarIcon?.({ focused: isFocused, color, size: 20 })}
                  {tabBarBadge !== undefined && <TabBadge value={tabBarBadge} />}
                </View>

                <Text
                  variant="micro"
                  fontSize={isNarrow ? 10 : 11}
                  letterSpacing={isNarrow ? -0.45 : -0.2}
                  color={isFocused ? "$onBrand" : "$textSecondary"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

function TabBadge({ value }: { value: string | number }): ReactElement {
  return (
    <YStack
      position="absolute"
      top={-7}
      left={12}
      minWidth={19}
      height={19}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal={3}
      borderRadius={PILL_RADIUS}
      borderWidth={1.5}
      borderColor="$card"
      backgroundColor="$danger"
    >
      <Text variant="micro" color="$card" numberOfLines={1} maxFontSizeMultiplier={1}>
        {value}
      </Text>
    </YStack>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: "box-none",
  },
  fade: { position: "absolute", top: -20, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
  bar: {
    height: TAB_BAR_HEIGHT,
    padding: BAR_PADDING,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  tabs: { flex: 1, flexDirection: "row" },
  indicator: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: PILL_RADIUS,
    overflow: "hidden",
    backgroundColor: BRAND_GRADIENT[1],
  },
  // A full pill would cut across the ends of a long label.
  narrowIndicator: { borderRadius: 20 },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
});
