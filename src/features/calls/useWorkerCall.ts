import { useCallback } from "react";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import { callStarted, type WorkerContact } from "@/store/recentCallsSlice";
import { useDialer } from "./useDialer";

/** Calls a worker, keeps the call among the recent ones, and afterwards offers to record an order. */
export function useWorkerCall(): (worker: WorkerContact) => Promise<void> {
  const dispatch = useAppDispatch();
  const dialNumber = useDialer();

  return useCallback(
    async ({ id, display_name, photo_url, phone, trades, trade }) => {
      if (!phone) return;
      const worker = { id, display_name, photo_url, phone, trades, trade };
      dispatch(callStarted({ ...worker, calledAt: Date.now() }));
      if (await dialNumber(phone)) dispatch(orderPromptOpened({ worker, reason: "afterCall" }));
    },
    [dialNumber, dispatch],
  );
}
