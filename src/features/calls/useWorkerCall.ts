import { useCallback } from "react";
import { api } from "@/api/generated/endpoints";
import { useRecordInteraction } from "@/features/statistics/useInteractions";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import { callStarted, type WorkerContact } from "@/store/recentCallsSlice";
import { useDialer } from "./useDialer";

/** Calls a worker, keeps the call among the recent ones, and afterwards offers to record an order. */
export function useWorkerCall(): (
  worker: WorkerContact & { is_taking_orders?: boolean },
) => Promise<void> {
  const dispatch = useAppDispatch();
  const dialNumber = useDialer();
  const recordInteraction = useRecordInteraction();

  return useCallback(
    async ({ id, display_name, photo_url, phone, trades, trade, is_taking_orders = true }) => {
      if (!phone) return;
      const worker = { id, display_name, photo_url, phone, trades, trade };
      dispatch(callStarted({ ...worker, calledAt: Date.now() }));
      recordInteraction(id, "call");
      // The prompt then knows of an open order as soon as it appears.
      dispatch(api.util.prefetch("listContacts", { workerIds: id }, { force: true }));
      const hasCalled = await dialNumber(phone);
      if (hasCalled && is_taking_orders)
        dispatch(orderPromptOpened({ worker, reason: "afterCall" }));
    },
    [dialNumber, dispatch, recordInteraction],
  );
}
