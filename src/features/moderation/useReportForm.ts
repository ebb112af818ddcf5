import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS, ENUMS } from "@/api/generated/constraints";
import { useCreateReportMutation, type ReportReason } from "@/api/generated/endpoints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";
import type { MenuTarget } from "./targets";

type ReportForm = SheetFormFlow<
  { reason: string; text: string },
  { reason: ReportReason; text: string }
>;

export function useReportForm(target: MenuTarget, onSent: () => void): ReportForm {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [createReport, { isLoading, error, reset: clearError }] = useCreateReportMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({
        reason: z.string().pipe(z.enum(ENUMS.ReportReason, t("moderation.form.reasonRequired"))),
        text: createTextSchema(t, CONSTRAINTS.ReportInput.text),
      }),
    ),
    defaultValues: { reason: "", text: "" },
  });

  const submitForm = handleSubmit(async (values) => {
    const result = await createReport({
      reportInput: { target_type: target.type, target_id: target.id, ...values },
    });
    if (result.error) return;
    showSuccess(t("moderation.form.sent"));
    reset();
    onSent();
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    hasUnsavedText: formState.dirtyFields.text ?? false,
    resetForm() {
      reset();
      clearError();
    },
  };
}
