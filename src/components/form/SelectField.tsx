import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES } from "@/theme/fonts";
import { CARD_RADIUS, FIELD_HEIGHT, FIELD_RADIUS, FLOATING_SHADOW } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { FieldFrame } from "./FieldFrame";

interface SelectOption {
  value: string;
  label: string;
  icon?: LucideIcon;
}

interface SelectFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  options: SelectOption[];
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  placeholder = "",
  options,
}: SelectFieldProps<Values, Output>): ReactElement {
  const colors = useColors();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selected = options.find((option) => option.value === value);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error?.message}>
      <Dropdown
        // A list anchored to the field would be misplaced when the keyboard moves the sheet.
        mode="modal"
        data={options}
        value={value}
        labelField="label"
        valueField="value"
        placeholder={placeholder}
        // The library's own `accessibilityLabel` makes elements that cannot be given a role.
        selectedTextProps={{
          role: "button",
          maxFontSizeMultiplier: 1.6,
          "aria-label": `${label}: ${selected?.label ?? placeholder}`,
        }}
        flatListProps={{
          role: "radiogroup",
          accessibilityLabel: label,
          ListHeaderComponent: (
            <Text variant="subtitle" padding={16}>
              {label}
            </Text>
          ),
        }}
        onChange={(option: SelectOption) => onChange(option.value)}
        onFocus={Keyboard.dismiss}
        autoScroll={false}
        fontFamily={FONT_FAMILIES.body}
        backgroundColor={colors.scrim}
        activeColor={colors.accentSoft}
        style={[
          styles.field,
          { backgroundColor: colors.input, borderColor: error ? colors.danger : colors.input },
        ]}
        containerStyle={[styles.list, { backgroundColor: colors.card, borderColor: colors.border }]}
        selectedTextStyle={[styles.text, { color: colors.textPrimary }]}
        placeholderStyle={[styles.text, { color: colors.textSecondary }]}
        renderLeftIcon={() =>
          selected?.icon ? (
            <XStack marginRight={8}>
              <Icon icon={selected.icon} size={18} color="accent" />
            </XStack>
          ) : null
        }
        renderRightIcon={() => <Icon icon={ChevronDown} size={18} />}
        renderItem={(option: SelectOption, isSelected) => (
          <XStack
            accessible
            role="radio"
            aria-checked={isSelected}
            minHeight={FIELD_HEIGHT}
            alignItems="center"
            gap={10}
            paddingHorizontal={16}
            borderTopWidth={1}
            borderColor="$border"
          >
            {option.icon && <Icon icon={option.icon} size={18} color="accent" />}
            <Text flex={1}>{option.label}</Text>
            {isSelected && <Icon icon={Check} size={18} color="accent" />}
          </XStack>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: FIELD_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1.5,
  },
  list: {
    maxHeight: "70%",
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    overflow: "hidden",
    boxShadow: FLOATING_SHADOW,
  },
  // Only the row of the text takes taps, so it fills the field's height.
  text: { fontSize: 15, lineHeight: 21, paddingVertical: 14 },
});
