import { XStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { TOUCH_TARGET } from "@/theme/metrics";

/** The first row of a sign-in screen's hero: the logo, the name and an optional action. */
export function BrandBar({ children }: { children?: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const logoSize = isNarrow ? 32 : 40;

  return (
    <XStack minHeight={TOUCH_TARGET} alignItems="center" gap={8}>
      <Logo size={logoSize} />
      <Text variant="subtitle" color="$onBrand" flex={1} maxFontSizeMultiplier={1}>
        Yaqin Usta
      </Text>
      {children}
    </XStack>
  );
}
