import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { api, type ModerationDecisionInput } from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { removeCachedItems } from "@/store/removeCachedItems";
import { isSanction, type DecisionRequest } from "./decisionRequests";

export function useUndoDecision(): (decisionId: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();

  return useCallback(
    async function undoDecision(id) {
      const { error } = await dispatch(
        api.endpoints.undoDecision.initiate({ id }, { track: false }),
      );
      if (error) showFailure(error, () => undoDecision(id));
      else showSuccess(t("moderation.console.undone"));
    },
    [dispatch, showFailure, showSuccess, t],
  );
}

/**
 * The function resolves to the request's failure, if any. A refused decision also refetches the
 * queue, so a conflict shows the target's current state.
 */
export function useSendDecision(): (input: ModerationDecisionInput) => Promise<unknown> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const undoDecision = useUndoDecision();

  return useCallback(
    async (input) => {
      const { data: decision, error } = await dispatch(
        api.endpoints.createDecision.initiate({ moderationDecisionInput: input }, { track: false }),
      );
      if (!decision) return error;

      const resolvedIds = new Set(decision.reports.map((report) => report.id));
      dispatch(
        removeCachedItems("listModerationQueuePages", (item) =>
          item.reports.every((report) => resolvedIds.has(report.id)),
        ),
      );
      const undoAction = { label: t("moderation.undo"), onPress: () => undoDecision(decision.id) };
      showSuccess(
        t(`moderation.outcomes.${input.action}`),
        decision.can_undo ? undoAction : undefined,
      );
      return undefined;
    },
    [dispatch, showSuccess, t, undoDecision],
  );
}

export type StartDecision = (request: DecisionRequest) => Promise<void>;

/** The function passes a sanction to `requestReason`, and sends any other decision at once. */
export function useStartDecision(requestReason: (request: DecisionRequest) => void): StartDecision {
  const sendDecision = useSendDecision();
  const { showFailure } = useFeedback();

  return useCallback(
    async function startDecision(request) {
      if (isSanction(request.input.action)) return requestReason(request);
      const error = await sendDecision(request.input);
      if (error) showFailure(error, () => startDecision(request));
    },
    [requestReason, sendDecision, showFailure],
  );
}
