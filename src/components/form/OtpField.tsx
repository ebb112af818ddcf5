import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import OtpTextInput from "react-native-otp-textinput";
import { CONSTRAINTS } from "../../api/generated/constraints";
import { FONT_FAMILIES } from "../../theme/fonts";
import { FIELD_RADIUS } from "../../theme/metrics";
import { useColors } from "../../theme/useColors";

const CODE_LENGTH = CONSTRAINTS.CodeVerification.code.maxLength;

interface OtpFieldProps {
  value: string;
  onChange(code: string): void;
  onComplete(code: string): void;
}

/**
 * The library draws the cells, but loses all digits of a paste or an SMS autofill but the first.
 * So this component handles the input itself, as one string that grows and shrinks at its end.
 */
export function OtpField({ value, onChange, onComplete }: OtpFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cellsRef = useRef<OtpTextInput>(null);

  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  const focusActiveCell = useCallback(
    () => cellsRef.current?.inputs[activeIndex]?.focus(),
    [activeIndex],
  );

  useEffect(
    () => cellsRef.current?.setState({ otpText: value.split("") }, focusActiveCell),
    [value, focusActiveCell],
  );

  function handleText(text: string): void {
    const digits = text.replace(/\D/g, "");
    if (digits === "") return;
    const code =
      digits.length >= CODE_LENGTH
        ? digits.slice(-CODE_LENGTH)
        : (value + digits).slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <OtpTextInput
      ref={cellsRef}
      inputCount={CODE_LENGTH}
      autoFocus
      aria-label={t("common.codeDigit")}
      keyboardType="number-pad"
      autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
      maxLength={undefined}
      maxFontSizeMultiplier={1.3}
      onFocus={focusActiveCell}
      onChangeText={handleText}
      onKeyPress={({ nativeEvent }) =>
        nativeEvent.key === "Backspace" && onChange(value.slice(0, -1))
      }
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
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.heading,
    fontWeight: "normal",
    fontSize: 24,
  },
});
