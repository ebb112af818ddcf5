import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS, ENUMS } from "@/api/generated/constraints";
import { FormSheet } from "@/components/form/FormSheet";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { type SheetControlProps } from "@/components/ui/BottomSheet";
import type { MenuTarget } from "@/features/moderation/targets";
import { useReportForm } from "@/features/moderation/useReportForm";

export function ReportSheet({
  target,
  isOpen,
  onClose,
}: SheetControlProps & { target: MenuTarget }): ReactElement {
  const { t } = useTranslation();
  const form = useReportForm(target, onClose);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t("moderation.form.submit")}
      title={t(`moderation.form.title.${target.type}`)}
      description={t("moderation.form.description")}
    >
      <SelectField
        control={form.control}
        name="reason"
        label={t("moderation.form.reason")}
        placeholder={t("moderation.form.reasonPlaceholder")}
        options={ENUMS.ReportReason.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="text"
        label={t("moderation.form.text")}
        hint={t("common.optional")}
        characterLimit={CONSTRAINTS.ReportInput.text.maxLength}
        multiline
      />
    </FormSheet>
  );
}
