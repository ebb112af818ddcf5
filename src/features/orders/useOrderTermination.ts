import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasFailureCode } from "@/api/failures";
import {
  useTerminateOrderMutation,
  type ParticipantRole,
  type TerminationReason,
} from "@/api/generated/endpoints";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useFeedback } from "@/hooks/useFeedback";

export const TERMINATION_REASONS: Record<ParticipantRole, TerminationReason[]> = {
  client: ["not_needed", "no_show", "unfinished"],
  worker: ["withdrawn", "client_unreachable"],
};

interface OrderTermination {
  reason: TerminationReason | null;
  setReason(reason: TerminationReason): void;
  terminateOrder(): Promise<void>;
  isRunning: boolean;
  error: unknown;
}

/** A failure keeps the sheet open for a retry, unless the other party changed the order first. */
export function useOrderTermination(orderId: string, onFinish: () => void): OrderTermination {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useFeedback();
  const [reason, setReason] = useState<TerminationReason | null>(null);
  const [sendTermination, { isLoading, error }] = useTerminateOrderMutation();

  const terminateOrder = useExclusiveAction(async () => {
    if (!reason) return;
    const result = await sendTermination({ id: orderId, terminationInput: { reason } });
    if (result.data) showSuccess(t("orders.termination.done"));
    else if (hasFailureCode(result.error, "order_state_conflict")) showFailure(result.error);
    else return;
    onFinish();
  });

  return { reason, setReason, terminateOrder, isRunning: isLoading, error };
}
