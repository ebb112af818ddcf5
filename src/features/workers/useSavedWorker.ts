import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  useSaveWorkerMutation,
  useUnsaveWorkerMutation,
  type WorkerDetails,
} from "@/api/generated/endpoints";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/rootReducer";

/** A profile is cached once for each search centre. */
function cacheSavedState(workerId: string, isSaved: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    for (const query of api.util.selectCachedArgsForQuery(getState(), "getWorker")) {
      if (query.id !== workerId) continue;
      dispatch(
        api.util.updateQueryData("getWorker", query, (worker) => ({
          ...worker,
          is_saved: isSaved,
        })),
      );
    }
  };
}

/** Shows the user's choice while its request is pending, and otherwise what the server has. */
export function useSavedWorker(worker: WorkerDetails): {
  isSaved: boolean;
  toggleSaved(): Promise<void>;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();
  const [saveWorker] = useSaveWorkerMutation();
  const [unsaveWorker] = useUnsaveWorkerMutation();
  const [pendingChoice, setPendingChoice] = useState<boolean | null>(null);

  async function setSaved(shouldSave: boolean): Promise<void> {
    setPendingChoice(shouldSave);
    const { error } = await (shouldSave ? saveWorker : unsaveWorker)({ id: worker.id });
    setPendingChoice(null);
    if (error) return showFailure(error, () => setSaved(shouldSave));
    dispatch(cacheSavedState(worker.id, shouldSave));
    showSuccess(t(shouldSave ? "workers.saved.added" : "workers.saved.removed"));
  }

  const toggleSaved = useExclusiveAction(() => setSaved(!worker.is_saved));

  return { isSaved: pendingChoice ?? worker.is_saved, toggleSaved };
}
