import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { BackButton } from "./BackButton";
import { Heading, Text } from "./Text";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a pushed screen, with its back button. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const isNarrow = useIsNarrowScreen();

  return (
    <XStack alignItems="center" gap={GAP}>
      <BackButton />
      <YStack flex={1}>
        {title && (
          <Heading level={1} variant={isNarrow ? "subtitle" : "title"} maxFontSizeMultiplier={1.2}>
            {title}
          </Heading>
        )}
        {subtitle && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </YStack>
      {actions && <XStack gap={8}>{actions}</XStack>}
    </XStack>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <XStack minHeight={TOUCH_TARGET} alignItems="center" justifyContent="space-between" gap={GAP}>
      <Heading level={1} variant="largeTitle" maxFontSizeMultiplier={1.15}>
        {title}
      </Heading>
      {actions && <XStack flexShrink={1}>{actions}</XStack>}
    </XStack>
  );
}
