import { hasFailureCode } from "../../api/failures";
import {
  useGetWorkerQuery,
  type WorkerCard,
  type WorkerDetails,
} from "../../api/generated/endpoints";
import { useSearchCentre } from "../location/useSearchCentre";

interface WorkerProfile {
  /** The details once they have loaded, and until then the card that the profile was opened from. */
  worker: WorkerCard | undefined;
  details: WorkerDetails | undefined;
  /** The worker was suspended or deleted. */
  isGone: boolean;
  error: unknown;
  reload(): void;
}

export function useWorkerProfile(workerId: string, card: WorkerCard | undefined): WorkerProfile {
  const centre = useSearchCentre();
  const {
    data: details,
    error,
    isFetching,
    refetch,
  } = useGetWorkerQuery({ id: workerId, ...centre });

  return {
    worker: details ?? card,
    details,
    isGone: hasFailureCode(error, "not_found"),
    error: isFetching ? undefined : error,
    reload: () => void refetch(),
  };
}
