import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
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
import { useLanguage, useScriptConverter } from "@/i18n/languages";
import { AddressResults } from "./AddressResults";
import { NoAddressState } from "./NoAddressState";

export function LocationPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const language = useLanguage();
  const picker = useLocationPicker();
  const { query, setQuery, centre, groups, addressSearch, hasAddressesFirst, hasNoMatch } = picker;
  const { isLocating, explanation } = useLocationRequest();
  const selectedPlaceId = centre?.mode === "place" ? centre.placeId : null;
  const addressResults = <AddressResults search={addressSearch} onSelect={picker.selectAddress} />;
  const mapRow = (
    <ListRow
      icon={MapIcon}
      label={t("location.map.choose")}
      description={t("location.map.chooseHint")}
      trailingIcon={centre?.mode === "point" ? Check : undefined}
      onPress={picker.selectOnMap}
    />
  );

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
          {mapRow}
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
          <Heading marginTop={6}>
            {t(`location.groups.${kind}`, { city: convertScript(cityName) })}
          </Heading>
          <ListGroup>
            {places.map((place) => (
              <ListRow
                key={place.id}
                icon={LOCATION_ICONS[place.kind]}
                label={convertScript(place[`name_${language}`])}
                trailingIcon={place.id === selectedPlaceId ? Check : null}
                onPress={() => picker.selectPlace(place)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {!hasAddressesFirst && addressResults}
      {hasNoMatch && (
        <NoAddressState onChooseOnMap={picker.selectOnMap}>
          <Button
            label={t("location.showAllPlaces")}
            variant="plain"
            size="small"
            onPress={() => setQuery("")}
          />
        </NoAddressState>
      )}
      {query !== "" && !hasNoMatch && <ListGroup>{mapRow}</ListGroup>}
    </Screen>
  );
}
