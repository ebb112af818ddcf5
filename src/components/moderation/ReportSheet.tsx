import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS, ENUMS } from "../../api/generated/constraints";
import type { MenuTarget } from "../../features/moderation/targets";
import { useReportForm } from "../../features/moderation/useReportForm";
import { FormSheet } from "../form/FormSheet";
import { SelectField } from "../form/SelectField";
import { TextField } from "../form/TextField";
import { type SheetControlProps } from "../ui/BottomSheet";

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
