import type { ReactElement } from "react";
import { useGetAccountQuery } from "@/api/generated/endpoints";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { getLoadState } from "@/hooks/getLoadState";
import { UpdateNotice } from "./UpdateNotice";

/** Shown when there is a session but no cached account. */
export function AccountLoadingScreen(): ReactElement {
  const query = useGetAccountQuery();
  return (
    <Screen>
      <UpdateNotice />
      <LoadPlaceholder state={getLoadState(query)}>
        <CardListSkeleton />
      </LoadPlaceholder>
    </Screen>
  );
}
