import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { TONES, type Gradient, type Tone } from "@/theme/colors";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  /** A white icon on this gradient, instead of the tint of `tone`. */
  gradient?: Gradient;
  tone?: Tone;
}

export function IconTile({
  icon,
  size = 44,
  gradient,
  tone = "accent",
}: IconTileProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <YStack
      width={size}
      height={size}
      borderRadius={size * 0.3}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      backgroundColor={`$${background}`}
    >
      {gradient && <GradientFill colors={gradient} />}
      <Icon icon={icon} size={Math.round(size * 0.48)} color={gradient ? "onBrand" : foreground} />
    </YStack>
  );
}
