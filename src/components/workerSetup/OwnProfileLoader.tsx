import type { ReactElement } from "react";
import { useGetOwnWorkerProfileQuery, type OwnWorkerProfile } from "@/api/generated/endpoints";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowListSkeleton } from "@/components/ui/Skeleton";
import { getLoadState } from "@/hooks/getLoadState";

interface OwnProfileLoaderProps {
  title: string;
  renderScreen(profile: OwnWorkerProfile): ReactElement;
}

/** A screen's loading and error states, until the worker's own profile is known. */
export function OwnProfileLoader({ title, renderScreen }: OwnProfileLoaderProps): ReactElement {
  const query = useGetOwnWorkerProfileQuery();
  if (query.data) return renderScreen(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <LoadPlaceholder state={getLoadState(query)}>
        <RowListSkeleton />
      </LoadPlaceholder>
    </Screen>
  );
}
