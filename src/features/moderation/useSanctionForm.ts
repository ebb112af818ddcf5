import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS, ENUMS } from "@/api/generated/constraints";
import type { ModerationDecisionInput, ReportReason } from "@/api/generated/endpoints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useSendDecision } from "./useDecisionActions";

type SanctionForm = SheetFormFlow<
  { reason: string; comment: string },
  { reason: ReportReason; comment: string }
>;

export function useSanctionForm(input: ModerationDecisionInput, onSent: () => void): SanctionForm {
  const { t } = useTranslation();
  const sendDecision = useSendDecision();
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        reason: z.string().pipe(z.enum(ENUMS.ReportReason, t("moderation.form.reasonPlaceholder"))),
        comment: createTextSchema(t, CONSTRAINTS.ModerationDecisionInput.comment),
      }),
    ),
    defaultValues: { reason: input.reason ?? "", comment: "" },
  });

  const submitForm = handleSubmit(async (values) => {
    setError(undefined);
    const failure = await sendDecision({ ...input, ...values });
    if (failure) setError(failure);
    else onSent();
  });

  return {
    control,
    submitForm,
    isSubmitting: formState.isSubmitting,
    error,
    hasUnsavedText: formState.dirtyFields.comment ?? false,
  };
}
