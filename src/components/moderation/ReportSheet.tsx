import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { FormSheet } from "@/components/form/FormSheet";
import { SegmentedField } from "@/components/form/SegmentedField";
import { TextField } from "@/components/form/TextField";
import { type SheetControlProps } from "@/components/ui/BottomSheet";
import type { MenuTarget } from "@/features/moderation/targets";
import { REVIEW_SUBJECTS, useReportForm } from "@/features/moderation/useReportForm";
import { ReasonField } from "./ReasonField";

export function ReportSheet({
  target,
  isOpen,
  onClose,
}: SheetControlProps & { target: MenuTarget }): ReactElement {
  const { t } = useTranslation();
  const form = useReportForm(target, onClose);
  const isPhoto = target.type === "worker" && target.photoUrl !== undefined;

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t("moderation.form.submit")}
      title={t(`moderation.form.title.${isPhoto ? "photo" : target.type}`)}
      description={t(
        target.type === "order"
          ? "moderation.form.orderDescription"
          : "moderation.form.description",
      )}
    >
      {target.type === "review" && target.hasReply && (
        <SegmentedField
          control={form.control}
          name="subject"
          label={t("moderation.form.subject")}
          options={REVIEW_SUBJECTS.map((value) => ({
            value,
            label: t(`moderation.form.subjects.${value}`),
          }))}
        />
      )}
      <ReasonField control={form.control} name="reason" labelPrefix="moderation.reasons" />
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
