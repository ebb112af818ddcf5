import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSearchCentreLabel } from "@/features/location/useSearchCentre";
import { BRAND_OVERLAY } from "@/theme/colors";
import { PILL_RADIUS } from "@/theme/metrics";

/** Shows the search centre and opens the location picker. */
export function LocationChip({ isOnBrand = false }: { isOnBrand?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = useSearchCentreLabel();
  const textColor = isOnBrand ? "onBrand" : "textPrimary";

  return (
    <Touchable
      aria-label={t("location.chipLabel", { location: label })}
      onPress={() => navigation.navigate("LocationPicker")}
      style={{ flexShrink: 1, paddingVertical: 3 }}
    >
      <XStack
        minHeight={38}
        alignItems="center"
        gap={6}
        paddingHorizontal={14}
        borderRadius={PILL_RADIUS}
        {...(isOnBrand
          ? { backgroundColor: BRAND_OVERLAY }
          : { backgroundColor: "$card", borderWidth: 1, borderColor: "$border" })}
      >
        <Icon icon={MapPin} size={16} color={isOnBrand ? "onBrand" : "accent"} />
        <Text variant="label" color={`$${textColor}`} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={16} color={textColor} />
      </XStack>
    </Touchable>
  );
}
