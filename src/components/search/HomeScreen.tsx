import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import type { Trade } from "@/api/generated/endpoints";
import { LocationBanner } from "@/components/location/LocationBanner";
import { UpdateNotice } from "@/components/onboarding/UpdateNotice";
import { KnownWorkers } from "@/components/orders/KnownWorkers";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { useTradeCounts } from "@/features/search/useTradeCounts";
import type { SearchStackParams } from "@/routes";
import { NoWorkersNotice } from "./NoWorkersNotice";
import { ProblemSearchLayout } from "./ProblemSearchLayout";
import { RadiusSelector } from "./RadiusSelector";
import { TradeGrid } from "./TradeGrid";

export function HomeScreen({
  navigation,
}: NativeStackScreenProps<SearchStackParams, "Home">): ReactElement {
  const { getCount, hasNoWorkers, isOutsideServiceArea } = useTradeCounts();
  const hasCentre = useSearchCentre() !== null;

  function openResults(trade: Trade): void {
    Keyboard.dismiss();
    navigation.navigate("Results", { trade });
  }

  return (
    <ProblemSearchLayout getCount={getCount} onSelect={openResults}>
      <UpdateNotice />
      <LocationBanner isOutsideServiceArea={isOutsideServiceArea} />
      <RadiusSelector />
      {hasNoWorkers && <NoWorkersNotice />}
      <TradeGrid
        hasCounts={hasCentre && !isOutsideServiceArea}
        getCount={getCount}
        onSelect={openResults}
      />
      <KnownWorkers />
    </ProblemSearchLayout>
  );
}
