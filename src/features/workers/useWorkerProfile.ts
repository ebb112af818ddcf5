import { hasFailureCode } from "@/api/failures";
import { useGetWorkerQuery, type WorkerCard, type WorkerDetails } from "@/api/generated/endpoints";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";

interface WorkerProfile {
  /** The details once they have loaded, and until then the card that the profile was opened from. */
  worker: WorkerCard | undefined;
  details: WorkerDetails | undefined;
  /** The worker was suspended or deleted. */
  isNotFound: boolean;
  loadState: LoadState;
}

export function useWorkerProfile(workerId: string, card: WorkerCard | undefined): WorkerProfile {
  const centre = useSearchCentre();
  const query = useGetWorkerQuery({ id: workerId, ...centre });
  const { data: details, error } = query;

  return {
    worker: details ?? card,
    details,
    isNotFound: hasFailureCode(error, "not_found"),
    loadState: getLoadState(query),
  };
}
