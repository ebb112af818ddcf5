import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api, type ShopSuggestion } from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";

export type SuggestionAction = "apply" | "reject" | "undo";

interface SuggestionDecision {
  decideSuggestion(id: string, action: SuggestionAction): Promise<void>;
  /** Shows the outcome in a toast that offers Undo. */
  confirmDecision(suggestion: ShopSuggestion): void;
  /** It has the id because a list can recycle the row while the request is pending. */
  pendingDecision: { id: string; action: SuggestionAction } | null;
}

export function useSuggestionDecision(): SuggestionDecision {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const [pendingDecision, setPendingDecision] =
    useState<SuggestionDecision["pendingDecision"]>(null);

  function sendDecision(id: string, action: SuggestionAction) {
    const { applyShopSuggestion, rejectShopSuggestion, undoShopSuggestion } = api.endpoints;
    const options = { track: false };
    if (action === "apply")
      return dispatch(applyShopSuggestion.initiate({ id, body: {} }, options));
    if (action === "reject") return dispatch(rejectShopSuggestion.initiate({ id }, options));
    return dispatch(undoShopSuggestion.initiate({ id }, options));
  }

  function confirmDecision({ id, state }: ShopSuggestion): void {
    if (state === "open" || state === "undone")
      return showSuccess(t("shops.suggestions.toasts.undone"));
    showSuccess(t(`shops.suggestions.toasts.${state}`), {
      label: t("shops.suggestions.undo"),
      onPress: () => decideSuggestion(id, "undo"),
    });
  }

  async function decideSuggestion(id: string, action: SuggestionAction): Promise<void> {
    setPendingDecision({ id, action });
    const { data, error } = await sendDecision(id, action);
    setPendingDecision(null);
    if (data) confirmDecision(data);
    else showFailure(error, () => decideSuggestion(id, action));
  }

  return { decideSuggestion, confirmDecision, pendingDecision };
}
