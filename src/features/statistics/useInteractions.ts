import { useCallback, useEffect } from "react";
import { api, type InteractionKind } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";

/**
 * Counts a view or a call in a worker's statistics. Nothing waits for the request, and its failure
 * is ignored. The server counts each person once a day, and never the profile's owner.
 */
export function useRecordInteraction(): (workerId: string, kind: InteractionKind) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (workerId, kind) =>
      void dispatch(
        api.endpoints.recordInteraction.initiate(
          { id: workerId, interactionInput: { kind } },
          { track: false },
        ),
      ),
    [dispatch],
  );
}

/** Counts a view when the calling screen opens. Fetching a profile counts nothing. */
export function useRecordProfileView(workerId: string): void {
  const recordInteraction = useRecordInteraction();

  useEffect(() => {
    recordInteraction(workerId, "view");
  }, [recordInteraction, workerId]);
}
