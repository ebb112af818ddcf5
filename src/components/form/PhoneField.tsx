import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { formatPhoneInput } from "@/utils/phone";
import { TextField, type TextFieldProps } from "./TextField";

/** A `TextField` that groups a phone number's digits. */
export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      keyboardType="phone-pad"
      autoComplete="off"
      formatText={formatPhoneInput}
      {...props}
    />
  );
}
