import Building2 from "lucide-react-native/icons/building-2";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocationPicker } from "../../features/location/useLocationPicker";
import { useLocationRequest } from "../../features/location/useLocationRequest";
import { useLanguage } from "../../i18n/languages";
import { EmptyState, ErrorState } from "../ui/EmptyState";
import { ListGroup, ListRow } from "../ui/ListGroup";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { CardListSkeleton } from "../ui/Skeleton";
import { Heading } from "../ui/Text";

export function LocationPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { query, setQuery, centre, groups, error, reload, selectPlace, selectDeviceLocation } =
    useLocationPicker();
  const { isLocating, explanation } = useLocationRequest();
  const selectedPlaceId = centre?.mode === "place" ? centre.placeId : null;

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
            onPress={selectDeviceLocation}
          />
        </ListGroup>
      )}
      {!groups &&
        (error ? <ErrorState error={error} onRetry={reload} isCompact /> : <CardListSkeleton />)}
      {groups?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t("location.noMatch.title")}
          message={t("location.noMatch.message")}
          isCompact
        />
      )}
      {groups?.map(({ cityId, cityName, kind, places }) => (
        <Fragment key={`${cityId}:${kind}`}>
          <Heading marginTop={6}>{t(`location.groups.${kind}`, { city: cityName })}</Heading>
          <ListGroup>
            {places.map((place) => (
              <ListRow
                key={place.id}
                icon={place.kind === "district" ? MapPin : Building2}
                label={place[`name_${language}`]}
                trailingIcon={place.id === selectedPlaceId ? Check : null}
                onPress={() => selectPlace(place)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
