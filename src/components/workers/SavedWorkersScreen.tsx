import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard } from "../../api/generated/endpoints";
import { useSavedWorkerPagesInfiniteQuery } from "../../api/pagedEndpoints";
import { getItemId, usePagedList } from "../../features/lists/usePagedList";
import { useSearchCentre } from "../../features/location/useSearchCentre";
import type { RootScreenProps } from "../../routes";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { WorkerListItem, WorkerListSkeleton } from "./WorkerListItem";

function renderWorker(worker: WorkerCard): ReactElement {
  return <WorkerListItem worker={worker} />;
}

export function SavedWorkersScreen({ navigation }: RootScreenProps<"SavedWorkers">): ReactElement {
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
            <Button
              label={t("workers.find")}
              onPress={() => navigation.popTo("Tabs", { screen: "Search" })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
