import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BRAND_OVERLAY, type ColorName } from "@/theme/colors";
import { TOUCH_TARGET } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  outline: "textPrimary",
  soft: "accent",
  plain: "textPrimary",
  onBrand: "onBrand",
  overlay: "onBrand",
} as const;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outline",
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === "outline" && {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderWidth: 1,
        },
        variant === "soft" && { backgroundColor: colors.accentSoft },
        variant === "onBrand" && { backgroundColor: BRAND_OVERLAY },
        variant === "overlay" && { backgroundColor: colors.scrim },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color ?? ICON_COLORS[variant]} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
