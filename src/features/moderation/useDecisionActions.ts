import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  type ModerationAction,
  type ModerationDecisionInput,
  type ModerationQueueItem,
} from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { removeCachedItems } from "@/store/removeCachedItems";
import { getTargetKey } from "./targets";

interface UndoAction {
  undoDecision(decisionId: string): Promise<void>;
  pendingDecisionId: string | null;
}

export function useUndoDecision(): UndoAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const [pendingDecisionId, setPendingDecisionId] = useState<string | null>(null);

  async function undoDecision(id: string): Promise<void> {
    setPendingDecisionId(id);
    const { error } = await dispatch(api.endpoints.undoDecision.initiate({ id }, { track: false }));
    setPendingDecisionId(null);
    if (error) showFailure(error);
    else showSuccess(t("moderation.console.undone"));
  }

  return { undoDecision, pendingDecisionId };
}

interface DecisionAction {
  createDecision(action: ModerationAction): Promise<void>;
  /** The action that is being sent for this item. */
  pendingAction: ModerationAction | null;
}

/** A refused decision also refetches the queue, so a conflict shows the target's current state. */
export function useCreateDecision(item: ModerationQueueItem): DecisionAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const { undoDecision } = useUndoDecision();
  const [pendingInput, setPendingInput] = useState<ModerationDecisionInput | null>(null);
  const isSameTarget = (other: Omit<ModerationDecisionInput, "action">) =>
    getTargetKey(other) === getTargetKey(item);

  async function createDecision(action: ModerationAction): Promise<void> {
    const input = { target_type: item.target_type, target_id: item.target_id, action };
    setPendingInput(input);
    const { data: decision, error } = await dispatch(
      api.endpoints.createDecision.initiate({ moderationDecisionInput: input }, { track: false }),
    );
    setPendingInput(null);
    if (!decision) return showFailure(error);

    dispatch(removeCachedItems("listModerationQueuePages", isSameTarget));
    const undoAction = { label: t("moderation.undo"), onPress: () => undoDecision(decision.id) };
    showSuccess(t(`moderation.outcomes.${action}`), decision.can_undo ? undoAction : undefined);
  }

  // The list can recycle the row for another item while the request is pending.
  const pendingAction = pendingInput && isSameTarget(pendingInput) ? pendingInput.action : null;
  return { createDecision, pendingAction };
}
