import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS, ENUMS } from "@/api/generated/constraints";
import {
  useCreateReportMutation,
  type ReportInput,
  type ReportReason,
} from "@/api/generated/endpoints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";
import type { MenuTarget } from "./targets";

export const REVIEW_SUBJECTS = ["review", "reply"] as const;
type ReviewSubject = (typeof REVIEW_SUBJECTS)[number];

type ReportForm = SheetFormFlow<
  { reason: string; text: string; subject: ReviewSubject },
  { reason: ReportReason; text: string; subject: ReviewSubject }
>;

function getReportedPart(target: MenuTarget, subject: ReviewSubject): Partial<ReportInput> {
  if (target.type === "review") return { subject };
  return target.type === "worker" ? { photo_url: target.photoUrl } : {};
}

export function useReportForm(target: MenuTarget, onSent: () => void): ReportForm {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        reason: z.string().pipe(z.enum(ENUMS.ReportReason, t("moderation.form.reasonRequired"))),
        text: createTextSchema(t, CONSTRAINTS.ReportInput.text),
        subject: z.enum(REVIEW_SUBJECTS),
      }),
    ),
    defaultValues: { reason: "", text: "", subject: "review" as const },
  });

  const submitForm = handleSubmit(async ({ subject, ...values }) => {
    const result = await createReport({
      reportInput: {
        target_type: target.type,
        target_id: target.id,
        ...getReportedPart(target, subject),
        ...values,
      },
    });
    if (result.error) return;
    showSuccess(t("moderation.form.sent"));
    onSent();
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    hasUnsavedText: formState.dirtyFields.text ?? false,
  };
}
