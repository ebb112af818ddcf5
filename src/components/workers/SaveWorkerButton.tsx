import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { IconButton } from "@/components/ui/IconButton";
import { useSavedWorker } from "@/features/workers/useSavedWorker";

export function SaveWorkerButton({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSavedWorker(worker);
  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? "workers.saved.remove" : "workers.saved.add")}
      variant="overlay"
      isFilled={isSaved}
      onPress={toggleSaved}
    />
  );
}
