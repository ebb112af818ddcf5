import { skipToken } from "@reduxjs/toolkit/query";
import { hasFailureCode } from "@/api/failures";
import { useGetWorkerQuery, type WorkerDetails } from "@/api/generated/endpoints";
import { useAccount } from "@/features/account/useAccount";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";

interface OwnCard {
  worker: WorkerDetails | undefined;
  /** Clients cannot open the profile, so there is no card to share. */
  isUnlisted: boolean;
  loadState: LoadState;
}

/** The user's worker profile, as clients see it. */
export function useOwnCard(): OwnCard {
  const account = useAccount();
  const query = useGetWorkerQuery(account ? { id: account.id } : skipToken);
  const isUnlisted = hasFailureCode(query.error, "not_found");
  return {
    worker: isUnlisted ? undefined : query.data,
    isUnlisted,
    loadState: getLoadState(query),
  };
}
