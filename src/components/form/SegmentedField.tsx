import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { SegmentedControl, type Option } from "@/components/ui/SegmentedControl";
import { FieldFrame } from "./FieldFrame";

interface SegmentedFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
