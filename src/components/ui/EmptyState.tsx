import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BRAND_GRADIENT, type Gradient } from "@/theme/colors";
import { IconTile } from "./IconTile";
import { Heading, Text } from "./Text";
import { useHasTabBar } from "./useBottomInset";
import { useIsNarrowScreen } from "./useIsNarrowScreen";
import { useIsShortScreen } from "./useIsShortScreen";

/** On a shorter screen the rings would push the action under the tab bar. */
const MIN_HEIGHT_FOR_RINGS = 620;
const MAX_MESSAGE_WIDTH = 320;

interface EmptyStateProps {
  icon: LucideIcon;
  gradient?: Gradient;
  title: string;
  message: string;
  /** For a section of a screen rather than all of it. */
  isCompact?: boolean;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  gradient = BRAND_GRADIENT,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const isSmall = useIsShortScreen() || isNarrow || isCompact;
  const hasWholeScreen = !useHasTabBar() && !isCompact;
  const hasRings = hasWholeScreen || height >= MIN_HEIGHT_FOR_RINGS;
  const smallPadding = hasWholeScreen ? 28 : 8;
  const tile = <IconTile icon={icon} gradient={gradient} size={isSmall ? 46 : 76} />;

  return (
    <YStack alignItems="center" gap={8} paddingTop={isSmall ? smallPadding : 48} paddingBottom={12}>
      {hasRings ? <Rings size={isSmall ? 112 : 208}>{tile}</Rings> : tile}
      <Heading variant={isSmall ? "subtitle" : "title"} textAlign="center">
        {title}
      </Heading>
      <Text color="$textSecondary" textAlign="center" maxWidth={MAX_MESSAGE_WIDTH}>
        {message}
      </Text>
      {children && (
        <YStack minWidth={228} maxWidth="100%" gap={6} marginTop={10}>
          {children}
        </YStack>
      )}
    </YStack>
  );
}

function Rings({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <YStack
      width={size}
      height={size}
      marginBottom={size / 16}
      alignItems="center"
      justifyContent="center"
      borderRadius={size / 2}
      borderWidth={1}
      borderStyle="dashed"
      borderColor="$accent"
    >
      <YStack
        width={size * 0.7}
        height={size * 0.7}
        alignItems="center"
        justifyContent="center"
        borderRadius={size}
        backgroundColor="$accentSoft"
      >
        {children}
      </YStack>
    </YStack>
  );
}
