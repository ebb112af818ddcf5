import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasFailureCode, toFailure, type ApiFailure } from "@/api/failures";
import { api, type ShopChanges } from "@/api/generated/endpoints";
import { useAccount } from "@/features/account/useAccount";
import type { FormFlow } from "@/hooks/formFlow";
import { useCloseWhenDone } from "@/hooks/useCloseWhenDone";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useFeedback } from "@/hooks/useFeedback";
import type { RootStackParams } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { createShopResolver, omitUnchanged, toFormValues, type ShopFormValues } from "./shopForm";
import { useSuggestionDecision } from "./useSuggestionDecision";

const UNCHANGED_FAILURE: ApiFailure = { code: "shop_unchanged" };

export interface ShopForm extends FormFlow<ShopFormValues, ShopChanges> {
  /** A moderator's changes take effect at once. */
  isModerator: boolean;
  hasUnsavedChanges: boolean;
}

export function useShopForm({ shop, suggestion }: RootStackParams["ShopForm"]): ShopForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { confirmDecision } = useSuggestionDecision();
  const isModerator = useAccount()?.role === "moderator";
  const [error, setError] = useState<unknown>();
  const [isSent, setIsSent] = useState(false);
  const {
    control,
    handleSubmit,
    formState,
    setError: setFieldError,
  } = useForm<ShopFormValues, unknown, ShopChanges>({
    resolver: createShopResolver(t),
    defaultValues: toFormValues({ ...shop?.fields, ...suggestion?.changes }),
  });

  useCloseWhenDone(isSent);

  function sendChanges(changes: ShopChanges) {
    const { applyShopSuggestion, createShopEdit, createShopSuggestion } = api.endpoints;
    if (suggestion)
      return dispatch(
        applyShopSuggestion.initiate({ id: suggestion.id, body: { changes } }, { track: false }),
      );
    const args = { shopSuggestionInput: { ...changes, shop_id: shop?.id } };
    return isModerator
      ? dispatch(createShopEdit.initiate(args, { track: false }))
      : dispatch(createShopSuggestion.initiate(args, { track: false }));
  }

  function showError(failure: unknown): void {
    if (!hasFailureCode(failure, "objectionable_text")) return setError(failure);
    // A moderator's edit of a suggestion is refused as "changes.address".
    const field = toFailure(failure).field?.endsWith("address") ? "address" : "name";
    setFieldError(field, { message: t("errors.objectionable_text") }, { shouldFocus: true });
  }

  const submitForm = useExclusiveAction(
    handleSubmit(async (values) => {
      if (isSent) return;
      const changes = shop ? omitUnchanged(values, shop.fields) : values;
      if (Object.keys(changes).length === 0) return setError(UNCHANGED_FAILURE);

      setError(undefined);
      const result = await sendChanges(changes);
      if (!result.data) return showError(result.error);
      if (isModerator) confirmDecision(result.data);
      else showSuccess(t("shops.form.sent"));
      setIsSent(true);
    }),
  );

  return {
    control,
    submitForm,
    isSubmitting: formState.isSubmitting,
    error,
    isModerator,
    hasUnsavedChanges: formState.isDirty && !isSent,
  };
}
