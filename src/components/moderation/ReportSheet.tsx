import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS, ENUMS } from "../../api/generated/constraints";
import type { MenuTarget } from "../../features/moderation/targets";
import { useReportForm } from "../../features/moderation/useReportForm";
import { SelectField } from "../form/SelectField";
import { TextField } from "../form/TextField";
import { FailureBanner } from "../ui/Banner";
import { BottomSheet, type SheetControlProps } from "../ui/BottomSheet";
import { Button } from "../ui/Button";

/** The form outlives the sheet's content, so reopening it shows what was typed. */
export function ReportSheet({
  target,
  isOpen,
  onClose,
}: SheetControlProps & { target: MenuTarget }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error, hasText } = useReportForm(target, onClose);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissLocked={hasText}
      title={t(`moderation.form.title.${target.type}`)}
      description={t("moderation.form.description")}
    >
      <SelectField
        control={control}
        name="reason"
        label={t("moderation.form.reason")}
        placeholder={t("moderation.form.reasonPlaceholder")}
        options={ENUMS.ReportReason.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="text"
        label={t("moderation.form.text")}
        hint={t("common.optional")}
        characterLimit={CONSTRAINTS.ReportInput.text.maxLength}
        multiline
      />
      <FailureBanner error={error} />
      <Button label={t("moderation.form.submit")} isLoading={isSubmitting} onPress={submit} />
      <Button label={t("common.cancel")} variant="plain" size="small" onPress={onClose} />
    </BottomSheet>
  );
}
