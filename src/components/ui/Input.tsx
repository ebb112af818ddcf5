import { useContext, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONT_FAMILIES } from "@/theme/fonts";
import { ThemeNameContext, useColors } from "@/theme/useColors";

/** A text input in the theme's font and colours, without a frame. */
export function Input({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useContext(ThemeNameContext)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILIES.body,
    fontSize: 15,
    padding: 0,
  },
});
