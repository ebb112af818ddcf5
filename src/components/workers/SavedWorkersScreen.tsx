import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard } from "@/api/generated/endpoints";
import { useListSavedWorkersPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useNearestCopy } from "@/features/location/useNearestCopy";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getItemId, usePagedList } from "@/hooks/usePagedList";
import { WorkerListItem, WorkerListSkeleton } from "./WorkerListItem";

function renderWorker(worker: WorkerCard): ReactElement {
  return <WorkerListItem worker={worker} />;
}

export function SavedWorkersScreen(): ReactElement {
  const { t } = useTranslation();
  const centre = useSearchCentre();
  const list = usePagedList<WorkerCard>(
    useListSavedWorkersPagesInfiniteQuery(centre ?? {}),
    getItemId,
    useNearestCopy("listSavedWorkersPages", { ...centre }),
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t("workers.saved.title")} />}>
      <PagedList
        list={list}
        renderItem={renderWorker}
        hasPhotos
        skeleton={<WorkerListSkeleton />}
        offlineHint={t("search.offlineHint")}
        emptyState={
          <EmptyState
            icon={Heart}
            title={t("workers.saved.emptyTitle")}
            message={t("workers.saved.emptyMessage")}
          >
            <FindWorkerButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
