import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useSaveWorkerMutation,
  useUnsaveWorkerMutation,
  type WorkerDetails,
} from "@/api/generated/endpoints";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useFeedback } from "@/hooks/useFeedback";

/** Shows the user's choice optimistically, and reverts it if the request fails. */
export function useSavedWorker(worker: WorkerDetails): {
  isSaved: boolean;
  toggleSaved(): Promise<void>;
} {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useFeedback();
  const [saveWorker] = useSaveWorkerMutation();
  const [unsaveWorker] = useUnsaveWorkerMutation();
  const [choice, setChoice] = useState<boolean | null>(null);
  const isSaved = choice ?? worker.is_saved;

  const toggleSaved = useExclusiveAction(async () => {
    setChoice(!isSaved);
    const { error } = await (isSaved ? unsaveWorker : saveWorker)({ id: worker.id });
    if (error) {
      setChoice(isSaved);
      showFailure(error);
    } else {
      showSuccess(t(isSaved ? "workers.saved.removed" : "workers.saved.added"));
    }
  });

  return { isSaved, toggleSaved };
}
