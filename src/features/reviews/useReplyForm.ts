import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { useReplyToReviewMutation } from "@/api/generated/endpoints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";

export const REPLY_LIMITS = CONSTRAINTS.ReviewReplyInput.text;

export function useReplyForm(
  reviewId: string,
  onPublished: () => void,
): SheetFormFlow<{ text: string }> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [replyToReview, { isLoading, error }] = useReplyToReviewMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: createTextSchema(t, REPLY_LIMITS) })),
    defaultValues: { text: "" },
  });

  const submitForm = handleSubmit(async (reviewReplyInput) => {
    const result = await replyToReview({ id: reviewId, reviewReplyInput });
    if (result.error) return;
    onPublished();
    showSuccess(t("reviews.reply.published"));
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    hasUnsavedText: formState.isDirty,
  };
}
