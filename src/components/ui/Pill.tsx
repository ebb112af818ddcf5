import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { TONES, type Tone } from "@/theme/colors";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({
  label,
  tone = "accent",
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <XStack
      alignItems="center"
      gap={4}
      maxWidth="100%"
      paddingHorizontal={9}
      paddingVertical={4}
      borderRadius={12}
      backgroundColor={`$${background}`}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="pill" color={`$${foreground}`} flexShrink={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </XStack>
  );
}
