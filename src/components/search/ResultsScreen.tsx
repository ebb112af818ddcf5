import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { XStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import Star from "lucide-react-native/icons/star";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard } from "@/api/generated/endpoints";
import { LocationButton } from "@/components/location/LocationButton";
import { LocationGate } from "@/components/location/LocationGate";
import { Chip } from "@/components/ui/Chip";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { WorkerListItem, WorkerListSkeleton } from "@/components/workers/WorkerListItem";
import { useSearchCentre, useSearchCentreLabel } from "@/features/location/useSearchCentre";
import { useWorkerSearch } from "@/features/search/useWorkerSearch";
import type { SearchStackParams } from "@/routes";
import { NoWorkersState } from "./NoWorkersState";
import { RadiusSelector } from "./RadiusSelector";

export function ResultsScreen({
  route,
}: NativeStackScreenProps<SearchStackParams, "Results">): ReactElement {
  const { t } = useTranslation();
  const centre = useSearchCentre();
  const centreLabel = useSearchCentreLabel();
  const isNarrow = useIsNarrowScreen();
  const subtitle = isNarrow ? centreLabel : `${t("search.nearestFirst")} · ${centreLabel}`;
  const { trade } = route.params;
  const search = useWorkerSearch(trade, route.params.isAvailableOnly);
  const { list, searchKey, isAvailableOnly, isTopRatedOnly } = search;
  const isEmpty = list.status === "loaded" && list.items.length === 0;
  const hasFilterChips = !isEmpty || isAvailableOnly || isTopRatedOnly;
  const renderWorker = useCallback(
    (worker: WorkerCard) => <WorkerListItem worker={worker} trade={trade} />,
    [trade],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader
            title={t(`trades.plural.${trade}`)}
            subtitle={centre ? subtitle : undefined}
            actions={<LocationButton />}
          />
          <RadiusSelector />
        </>
      }
    >
      <LocationGate error={list.error}>
        <PagedList
          // A different search starts at its top.
          key={searchKey}
          list={list}
          renderItem={renderWorker}
          hasPhotos
          header={
            hasFilterChips && (
              <XStack marginVertical={-3} columnGap={8} flexWrap="wrap">
                <Chip
                  label={t("workers.availableNow")}
                  icon={isNarrow ? undefined : Clock}
                  isSelected={isAvailableOnly}
                  onPress={() => search.setIsAvailableOnly(!isAvailableOnly)}
                />
                <Chip
                  label={t("profile.topRated.filter")}
                  icon={isNarrow ? undefined : Star}
                  isSelected={isTopRatedOnly}
                  onPress={() => search.setIsTopRatedOnly(!isTopRatedOnly)}
                />
              </XStack>
            )
          }
          skeleton={<WorkerListSkeleton />}
          emptyState={<NoWorkersState trade={trade} search={search} />}
          offlineHint={t("search.offlineHint")}
        />
      </LocationGate>
    </Screen>
  );
}
