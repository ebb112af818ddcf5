import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { hasFailureCode } from "@/api/failures";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { useCreateReviewMutation } from "@/api/generated/endpoints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { FormFlow } from "@/hooks/formFlow";
import { useCloseWhenDone } from "@/hooks/useCloseWhenDone";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { flushPersistedSlices } from "@/store/persistence";
import {
  reviewDraftChanged,
  reviewDraftDeleted,
  EMPTY_REVIEW_DRAFT,
} from "@/store/reviewDraftsSlice";

export const REVIEW_LIMITS = CONSTRAINTS.ReviewInput;

/** Every change goes into the stored draft, so leaving the screen or the app loses nothing. */
export function useReviewComposer(
  orderId: string,
): FormFlow<{ stars: number; comment: string }> & { canSubmit: boolean } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { stars, comment, photo } = useAppSelector(
    (state) => state.reviewDrafts.byOrderId[orderId] ?? EMPTY_REVIEW_DRAFT,
  );
  const [createReview, { isLoading, error }] = useCreateReviewMutation();
  const [isPublished, setIsPublished] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(
      z.object({
        stars: z.number().min(REVIEW_LIMITS.stars.minimum, t("reviews.composer.starsRequired")),
        comment: createTextSchema(t, REVIEW_LIMITS.comment),
      }),
    ),
    defaultValues: { stars, comment },
  });
  useCloseWhenDone(isPublished);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && dispatch(reviewDraftChanged({ orderId, ...values })),
      }),
    [dispatch, orderId, subscribe],
  );

  const submitForm = handleSubmit(async (values) => {
    if (!photo?.photoUrl) return;
    const result = await createReview({
      reviewInput: { order_id: orderId, photo_url: photo.photoUrl, ...values },
    });
    if (hasFailureCode(result.error, "photo_not_available"))
      dispatch(reviewDraftChanged({ orderId, photo: null }));
    if (result.error) return;
    setIsPublished(true);
    dispatch(reviewDraftDeleted(orderId));
    void dispatch(flushPersistedSlices("reviewDrafts"));
    showSuccess(t("reviews.composer.published"));
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    // That failure discards the photo, so it is not about the one that the draft holds now.
    error: photo && hasFailureCode(error, "photo_not_available") ? undefined : error,
    canSubmit: Boolean(photo?.photoUrl),
  };
}
