import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";
import OtpTextInput from "react-native-otp-textinput";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { FONT_FAMILIES } from "@/theme/fonts";
import { FIELD_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

const CODE_LENGTH = CONSTRAINTS.CodeVerification.code.maxLength;

interface OtpFieldProps {
  value: string;
  onChange(code: string): void;
  onComplete(code: string): void;
}

/** The library ignores text with a space or a Cyrillic letter, such as "481 516" or a whole SMS. */
class PastableOtpInput extends OtpTextInput {
  override basicValidation = (text: string): RegExpMatchArray | null => text.match(/\d/);
}

function focusActiveCell(cells: OtpTextInput | null): void {
  cells?.inputs[Math.min(cells.state.otpText.join("").length, CODE_LENGTH - 1)]?.focus();
}

function showCode(cells: OtpTextInput | null, code: string): void {
  cells?.setState({ otpText: code.split("") }, () => focusActiveCell(cells));
}

/**
 * The library keeps one digit per cell, and so loses the rest of a paste or an SMS autofill. Here a
 * cell accepts any text, and `value` is then spread over the cells again.
 */
export function OtpField({ value, onChange, onComplete }: OtpFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cellsRef = useRef<OtpTextInput>(null);

  useEffect(() => showCode(cellsRef.current, value), [value]);

  function handleCellText(text: string, cellIndex: number): void {
    const digits = text.replace(/\D/g, "");
    const code =
      digits.length >= CODE_LENGTH
        ? digits.slice(-CODE_LENGTH)
        : (value.slice(0, cellIndex) + digits).slice(0, CODE_LENGTH);
    showCode(cellsRef.current, code);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  // Replaces the library's handler, which throws when the previous cell is empty.
  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent): void {
    if (nativeEvent.key === "Backspace" && value.length < CODE_LENGTH) onChange(value.slice(0, -1));
  }

  return (
    <PastableOtpInput
      ref={cellsRef}
      inputCount={CODE_LENGTH}
      autoFocus
      aria-label={t("common.codeDigit")}
      keyboardType="number-pad"
      autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
      maxLength={undefined}
      maxFontSizeMultiplier={1.3}
      onFocus={() => focusActiveCell(cellsRef.current)}
      handleCellTextChange={handleCellText}
      onKeyPress={handleKeyPress}
      tintColor={colors.accent}
      offTintColor={colors.input}
      containerStyle={styles.cells}
      textInputStyle={StyleSheet.flatten([
        styles.cell,
        { color: colors.textPrimary, backgroundColor: colors.input },
      ])}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8 },
  cell: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: FIELD_RADIUS,
    fontFamily: FONT_FAMILIES.heading,
    fontWeight: "normal",
    fontSize: 24,
  },
});
