import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { SwitchRow, type SwitchRowProps } from "@/components/ui/SwitchRow";

interface SwitchFieldProps<Values extends FieldValues, Output> extends Pick<
  SwitchRowProps,
  "label" | "description"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: SwitchFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow {...row} isOn={value} onChange={onChange} />;
}
