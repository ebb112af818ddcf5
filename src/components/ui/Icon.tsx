import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/useColors";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  icon: IconComponent,
  size = 20,
  color = "textPrimary",
  isFilled,
}: IconProps): ReactElement {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <IconComponent size={size} color={value} fill={isFilled ? value : "none"} />
    </View>
  );
}
