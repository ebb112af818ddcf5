import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import Heart from "lucide-react-native/icons/heart";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Trade } from "@/api/generated/endpoints";
import { LocationChip } from "@/components/location/LocationChip";
import { Banner } from "@/components/ui/Banner";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { Heading } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { isPhoneQuery } from "@/features/search/usePhoneLookup";
import { useProblemSearch } from "@/features/search/useProblemSearch";
import { GAP } from "@/theme/metrics";
import { EmergencyNotice } from "./EmergencyNotice";
import { PhoneLookupResult } from "./PhoneLookupResult";
import { TradeSuggestions } from "./TradeSuggestions";

/** On a shorter screen, at normal text size, the keyboard would cover suggestions under the header. */
const MIN_HEIGHT_FOR_HEADER = 740;

interface ProblemSearchLayoutProps {
  getCount(trade: Trade): number | undefined;
  onSelect(trade: Trade): void;
  /**
   * Shown under any suggestions, which can be wrong. The parent creates these elements, so typing
   * does not render them again.
   */
  children: ReactNode;
}

/** Home's header with its search field, and what the typed text suggests. */
export function ProblemSearchLayout({
  getCount,
  onSelect,
  children,
}: ProblemSearchLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const { query, setQuery, trades, emergency, isUnmatched } = useProblemSearch();
  const isHeaderShown = query === "" || height / fontScale >= MIN_HEIGHT_FOR_HEADER;

  return (
    <HeroScreen
      hero={
        <>
          {isHeaderShown && (
            <>
              <XStack alignItems="center" justifyContent="space-between" gap={GAP}>
                <LocationChip isOnBrand />
                <IconButton
                  icon={Heart}
                  variant="plain"
                  color="onBrand"
                  label={t("workers.saved.title")}
                  onPress={() => navigation.navigate("SavedWorkers")}
                />
              </XStack>
              <Heading level={1} variant={isNarrow ? "title" : "largeTitle"} color="$onBrand">
                {t("search.homeTitle")}
              </Heading>
            </>
          )}
          <SearchField
            label={t("problems.label")}
            placeholder={t("problems.placeholder")}
            value={query}
            onChange={setQuery}
          />
        </>
      }
    >
      {emergency && <EmergencyNotice emergency={emergency} />}
      {trades.length > 0 && (
        <>
          <TradeSuggestions trades={trades} getCount={getCount} onSelect={onSelect} />
          <Heading marginTop={8}>{t("problems.allTrades")}</Heading>
        </>
      )}
      {isPhoneQuery(query) ? (
        <PhoneLookupResult query={query} />
      ) : (
        isUnmatched && <Banner tone="accent" icon={SearchX} message={t("problems.noMatch")} />
      )}
      {children}
    </HeroScreen>
  );
}
