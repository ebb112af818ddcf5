import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { BRAND_GRADIENT } from "@/theme/colors";
import { PILL_RADIUS } from "@/theme/metrics";
import { GradientFill } from "./GradientFill";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: "checkbox" | "radio";
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  icon,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ paddingVertical: 3 }}
    >
      <XStack
        minHeight={38}
        minWidth={44}
        alignItems="center"
        justifyContent="center"
        gap={6}
        paddingHorizontal={isSelected ? 15 : 14}
        borderRadius={PILL_RADIUS}
        borderWidth={isSelected ? 0 : 1}
        borderColor="$border"
        backgroundColor={isSelected ? BRAND_GRADIENT[1] : "$card"}
        overflow="hidden"
      >
        {isSelected && <GradientFill />}
        {icon && <Icon icon={icon} size={16} color={isSelected ? "onBrand" : "accent"} />}
        <Text variant="label" color={isSelected ? "$onBrand" : "$textPrimary"}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
