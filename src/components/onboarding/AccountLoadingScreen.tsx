import type { ReactElement } from "react";
import { useGetAccountQuery } from "../../api/generated/endpoints";
import { getLoadState } from "../../features/queries/getLoadState";
import { LoadPlaceholder } from "../ui/LoadPlaceholder";
import { Screen } from "../ui/Screen";
import { CardListSkeleton } from "../ui/Skeleton";

/** Shown when there is a session but no cached account. */
export function AccountLoadingScreen(): ReactElement {
  const query = useGetAccountQuery();
  return (
    <Screen>
      <LoadPlaceholder state={getLoadState(query)}>
        <CardListSkeleton />
      </LoadPlaceholder>
    </Screen>
  );
}
