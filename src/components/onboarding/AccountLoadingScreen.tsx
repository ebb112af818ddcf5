import type { ReactElement } from "react";
import { useGetAccountQuery } from "../../api/generated/endpoints";
import { ErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { CardListSkeleton } from "../ui/Skeleton";

/** Shown when there is a session but no cached account. */
export function AccountLoadingScreen(): ReactElement {
  const { error, isFetching, refetch } = useGetAccountQuery();
  return (
    <Screen>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}
