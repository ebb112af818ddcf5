import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import SearchX from "lucide-react-native/icons/search-x";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { Heading } from "@/components/ui/Text";
import { LOCATION_ICONS } from "@/features/location/locationIcons";
import { useLocationPicker } from "@/features/location/useLocationPicker";
import { useLocationRequest } from "@/features/location/useLocationRequest";
import { useLanguage } from "@/i18n/languages";
import { AddressResults } from "./AddressResults";

export function LocationPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const picker = useLocationPicker();
  const { query, setQuery, centre, groups, addressSearch, hasAddressesFirst } = picker;
  const { isLocating, explanation } = useLocationRequest();
  const selectedPlaceId = centre?.mode === "place" ? centre.placeId : null;
  const hasNoMatch =
    groups?.length === 0 &&
    addressSearch.status !== "loading" &&
    addressSearch.addresses.length === 0;
  const addressResults = <AddressResults search={addressSearch} onSelect={picker.selectAddress} />;

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t("location.choose")} />
          <SearchField
            label={t("location.searchLabel")}
            placeholder={t("location.searchLabel")}
            value={query}
            onChange={setQuery}
          />
        </>
      }
    >
      {query === "" && (
        <ListGroup>
          <ListRow
            icon={LocateFixed}
            label={t("location.mine")}
            description={isLocating ? t("location.locating") : explanation}
            trailingIcon={centre?.mode === "gps" ? Check : null}
            onPress={picker.selectDeviceLocation}
          />
        </ListGroup>
      )}
      {hasAddressesFirst && addressResults}
      {!groups && (
        <LoadPlaceholder state={picker.loadState} isCompact>
          <CardListSkeleton />
        </LoadPlaceholder>
      )}
      {groups?.map(({ cityId, cityName, kind, places }) => (
        <Fragment key={`${cityId}:${kind}`}>
          <Heading marginTop={6}>{t(`location.groups.${kind}`, { city: cityName })}</Heading>
          <ListGroup>
            {places.map((place) => (
              <ListRow
                key={place.id}
                icon={LOCATION_ICONS[place.kind]}
                label={place[`name_${language}`]}
                trailingIcon={place.id === selectedPlaceId ? Check : null}
                onPress={() => picker.selectPlace(place)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {!hasAddressesFirst && addressResults}
      {hasNoMatch && (
        <EmptyState
          icon={SearchX}
          title={t("location.noMatch.title")}
          message={t("location.noMatch.message")}
          isCompact
        >
          <Button
            label={t("location.showAllPlaces")}
            variant="soft"
            size="small"
            onPress={() => setQuery("")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
