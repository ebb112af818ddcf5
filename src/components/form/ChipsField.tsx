import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { XStack } from "tamagui";
import { Chip } from "@/components/ui/Chip";
import { FieldFrame } from "./FieldFrame";

interface ChipsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[]>;
  label: string;
  hint?: string;
  options: { value: string; label: string; icon?: LucideIcon }[];
}

/** Any number of options, kept in the order in which they were selected. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChipsFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selected: string[] = field.value;

  function toggleValue(value: string): void {
    field.onChange(
      selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value],
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <XStack role="group" aria-label={label} flexWrap="wrap" columnGap={8} rowGap={2}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            isSelected={selected.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </XStack>
    </FieldFrame>
  );
}
