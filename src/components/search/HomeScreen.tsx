import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import { useTradeCounts } from "../../features/search/useTradeCounts";
import type { SearchStackParams } from "../../routes";
import { LocationBanner } from "../location/LocationBanner";
import { LocationChip } from "../location/LocationChip";
import { HeroScreen } from "../ui/HeroScreen";
import { Heading } from "../ui/Text";
import { RadiusSelector } from "./RadiusSelector";
import { TradeGrid } from "./TradeGrid";

export function HomeScreen({
  navigation,
}: NativeStackScreenProps<SearchStackParams, "Home">): ReactElement {
  const { t } = useTranslation();
  const { getCount, isOutsideServiceArea } = useTradeCounts();

  return (
    <HeroScreen
      hero={
        <>
          <XStack>
            <LocationChip isOnBrand />
          </XStack>
          <Heading level={1} variant="largeTitle" color="$onBrand">
            {t("search.homeTitle")}
          </Heading>
        </>
      }
    >
      <LocationBanner isOutsideServiceArea={isOutsideServiceArea} />
      <RadiusSelector />
      <TradeGrid
        getCount={getCount}
        onSelect={(trade) => navigation.navigate("Results", { trade })}
      />
    </HeroScreen>
  );
}
