import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard } from "../../api/generated/endpoints";
import { useSavedWorkerPagesInfiniteQuery } from "../../api/pagedEndpoints";
import { getItemId, usePagedList } from "../../features/lists/usePagedList";
import { useSearchCentre } from "../../features/location/useSearchCentre";
import { FindWorkerButton } from "../search/FindWorkerButton";
import { EmptyState } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { WorkerListItem, WorkerListSkeleton } from "./WorkerListItem";

function renderWorker(worker: WorkerCard): ReactElement {
  return <WorkerListItem worker={worker} />;
}

export function SavedWorkersScreen(): ReactElement {
  const { t } = useTranslation();
  const centre = useSearchCentre();
  const list = usePagedList<WorkerCard>(useSavedWorkerPagesInfiniteQuery(centre ?? {}), getItemId);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t("workers.saved.title")} />}>
      <PagedList
        list={list}
        renderItem={renderWorker}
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
