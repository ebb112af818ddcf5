import { hasFailureCode } from "@/api/failures";
import { useGetWorkerQuery, type WorkerDetails } from "@/api/generated/endpoints";
import { useNearestCopy } from "@/features/location/useNearestCopy";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useStoredCopy } from "@/hooks/useStoredCopy";

export interface WorkerProfile {
  details: WorkerDetails | undefined;
  /** The worker was suspended or deleted. */
  isNotFound: boolean;
  loadState: LoadState;
  updatedAt: number | undefined;
  /** Set while `details` is a stored copy whose distance is from another place. */
  copyNote: string | undefined;
}

export function useWorkerProfile(workerId: string): WorkerProfile {
  const queryArguments = { id: workerId, ...useSearchCentre() };
  const query = useGetWorkerQuery(queryArguments);
  const { copy, isOverdue } = useStoredCopy(query, useNearestCopy("getWorker", queryArguments));

  return {
    details: query.currentData ?? copy?.data,
    isNotFound: hasFailureCode(query.error, "not_found"),
    loadState: getLoadState(query),
    updatedAt: copy?.updatedAt ?? query.fulfilledTimeStamp,
    copyNote: isOverdue ? copy?.note : undefined,
  };
}
