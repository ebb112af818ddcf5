import { hasFailureCode } from "@/api/failures";
import { useGetModeratedUserQuery, type ModeratedUser } from "@/api/generated/endpoints";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useReviewSelection, type ReviewSelection } from "./useReviewSelection";

interface ModeratedUserState {
  /** Undefined until it has loaded, and once the viewer is no longer a moderator. */
  user: ModeratedUser | undefined;
  isDeleted: boolean;
  /** Null when the moderator may not remove this account's reviews. */
  selection: ReviewSelection | null;
  loadState: LoadState;
  updatedAt: number | undefined;
}

export function useModeratedUser(userId: string, isFromLookup: boolean): ModeratedUserState {
  // A lookup has just put the account in the cache.
  const query = useGetModeratedUserQuery(
    { id: userId },
    { refetchOnMountOrArgChange: !isFromLookup },
  );
  const user = hasFailureCode(query.error, "forbidden") ? undefined : query.currentData;
  const selection = useReviewSelection(
    user ? [...user.received_reviews, ...user.given_reviews] : [],
  );

  return {
    user,
    isDeleted: hasFailureCode(query.error, "not_found"),
    selection: user?.account_actions.includes("remove_reviews") ? selection : null,
    loadState: getLoadState(query),
    updatedAt: query.fulfilledTimeStamp,
  };
}
