import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { BRAND_GRADIENT, BRAND_OVERLAY, type ColorName } from "@/theme/colors";
import { PILL_RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Variant =
  "primary" | "soft" | "outline" | "danger" | "emergency" | "plain" | "link" | "onBrand";

const VARIANTS: Record<
  Variant | "disabled",
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: "onBrand" },
  soft: { foreground: "accent", background: "accentSoft" },
  outline: { foreground: "textPrimary", background: "card", border: "strongBorder" },
  danger: { foreground: "danger", background: "dangerSoft" },
  emergency: { foreground: "card", background: "danger" },
  plain: { foreground: "textPrimary" },
  link: { foreground: "accent" },
  onBrand: { foreground: "onBrand" },
  disabled: { foreground: "textSecondary", background: "input" },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: "large" | "small";
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a ButtonRow. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border } = VARIANTS[isDisabled ? "disabled" : variant];
  const hasGradient = variant === "primary" && !isDisabled;
  const isLarge = size === "large";

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === "link" && styles.link,
        variant === "onBrand" && { backgroundColor: BRAND_OVERLAY },
        isFlexible && styles.flexible,
        hasGradient && { backgroundColor: BRAND_GRADIENT[1] },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {hasGradient && <GradientFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={isLarge ? 20 : 17} color={foreground} />}
      <Text
        variant={isLarge ? "button" : "bodyStrong"}
        color={`$${foreground}`}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    overflow: "hidden",
  },
  large: { minHeight: 56, paddingHorizontal: 18 },
  link: { minWidth: TOUCH_TARGET, paddingHorizontal: 0, borderRadius: 0 },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: "40%" },
});
