import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ENUMS } from "@/api/generated/constraints";
import { SelectField } from "@/components/form/SelectField";

interface ReasonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A reporter and a sanctioned user read the same reasons in different words. */
  labelPrefix: "moderation.reasons" | "standing.reasons";
}

export function ReasonField<Values extends FieldValues, Output>({
  labelPrefix,
  ...field
}: ReasonFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      {...field}
      label={t("moderation.form.reason")}
      placeholder={t("moderation.form.reasonPlaceholder")}
      options={ENUMS.ReportReason.map((value) => ({ value, label: t(`${labelPrefix}.${value}`) }))}
    />
  );
}
