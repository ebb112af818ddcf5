import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { WorkerCard } from "../../api/generated/endpoints";
import { useSearchCentreLabel } from "../../features/location/useSearchCentre";
import { useWorkerSearch } from "../../features/search/useWorkerSearch";
import type { SearchStackParams } from "../../routes";
import { LocationGate } from "../location/LocationGate";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { WorkerListItem, WorkerListSkeleton } from "../workers/WorkerListItem";
import { NoWorkersState } from "./NoWorkersState";
import { RadiusSelector } from "./RadiusSelector";

export function ResultsScreen({
  route,
}: NativeStackScreenProps<SearchStackParams, "Results">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centreLabel = useSearchCentreLabel();
  const { trade } = route.params;
  const search = useWorkerSearch(trade);
  const { list, radius, isAvailableOnly, setIsAvailableOnly } = search;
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
            subtitle={`${t("search.nearestFirst")} · ${centreLabel}`}
            actions={
              <IconButton
                icon={MapPin}
                color="accent"
                label={t("location.chipLabel", { location: centreLabel })}
                onPress={() => navigation.navigate("LocationPicker")}
              />
            }
          />
          <RadiusSelector />
        </>
      }
    >
      <LocationGate error={list.error}>
        <PagedList
          // A different search starts at its top.
          key={`${radius}:${isAvailableOnly}`}
          list={list}
          renderItem={renderWorker}
          header={
            <XStack marginVertical={-3}>
              <Chip
                label={t("workers.availableNow")}
                icon={Clock}
                isSelected={isAvailableOnly}
                onPress={() => setIsAvailableOnly(!isAvailableOnly)}
              />
            </XStack>
          }
          skeleton={<WorkerListSkeleton />}
          emptyState={<NoWorkersState trade={trade} search={search} />}
          offlineHint={t("search.offlineHint")}
        />
      </LocationGate>
    </Screen>
  );
}
