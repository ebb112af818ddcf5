import type { Control, FieldValues } from "react-hook-form";

/** What a form's hook gives to its screen. */
export interface FormFlow<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** The failure of the last submission. */
  error: unknown;
}

/** What a form's hook gives to its `FormSheet`. */
export interface SheetFormFlow<Values extends FieldValues, Output = Values> extends FormFlow<
  Values,
  Output
> {
  hasUnsavedText: boolean;
}
