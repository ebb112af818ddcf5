import { useEffect, useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps } from "react-native";
import { hasFailureCode } from "@/api/failures";
import { Input } from "@/components/ui/Input";
import { FIELD_HEIGHT, FIELD_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { countCharacters } from "@/utils/text";
import { FieldFrame } from "./FieldFrame";

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  "maxLength" | "value" | "onChangeText" | "onFocus" | "onBlur"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** Shows a counter. Longer text gets an error rather than being cut off. */
  characterLimit?: number;
  /** The form's last failure, for a public text. A refusal by the text filter shows here. */
  submitError?: unknown;
  /** Returns the value to store after an edit. */
  formatText?(text: string, previousText: string): string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  hint,
  characterLimit,
  submitError,
  formatText,
  style,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.accent : colors.input;

  useEffect(() => {
    if (hasFailureCode(submitError, "objectionable_text"))
      control.setError(name, { message: t("errors.objectionable_text") }, { shouldFocus: true });
  }, [control, name, submitError, t]);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error?.message}
      counter={characterLimit ? `${countCharacters(value)} / ${characterLimit}` : undefined}
    >
      <Input
        {...input}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(formatText?.(text, value) ?? text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            backgroundColor: colors.input,
            borderColor: error ? colors.danger : restingBorderColor,
          },
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1.5,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 21,
    textAlignVertical: "top",
  },
});
