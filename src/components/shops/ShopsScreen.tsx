import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Shop } from "@/api/generated/endpoints";
import { LocationButton } from "@/components/location/LocationButton";
import { LocationChip } from "@/components/location/LocationChip";
import { LocationGate } from "@/components/location/LocationGate";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { useShopSearch } from "@/features/shops/useShopSearch";
import type { TabParams } from "@/routes";
import { NoShopsState } from "./NoShopsState";
import { ShopListItem } from "./ShopListItem";
import { ShopsMap } from "./ShopsMap";
import { ShopTypeChips } from "./ShopTypeChips";

const VIEWS = ["list", "map"] as const;

function renderShop(shop: Shop): ReactElement {
  return <ShopListItem shop={shop} />;
}

export function ShopsScreen({ route }: BottomTabScreenProps<TabParams, "Shops">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const centre = useSearchCentre();
  const linkedType = route.params?.type;
  const search = useShopSearch(linkedType);
  const { list, isOpenOnly, setIsOpenOnly } = search;
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  // The list renders the empty and error states of both views.
  const isMapShown = view === "map" && (list.status === "loading" || list.items.length > 0);
  const addButton = (
    <IconButton
      icon={Plus}
      label={t("shops.form.addTitle")}
      onPress={() => navigation.navigate("ShopForm", {})}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader
            title={t("tabs.shops")}
            actions={
              isNarrow ? (
                <XStack gap={8}>
                  <LocationButton />
                  {addButton}
                </XStack>
              ) : (
                <LocationChip />
              )
            }
          />
          <ShopTypeChips
            value={search.type}
            isLinked={linkedType !== undefined}
            onChange={search.setType}
          />
          {centre && (
            <XStack alignItems="center" gap={8}>
              <YStack flex={1}>
                <SegmentedControl
                  label={t("shops.viewLabel")}
                  options={VIEWS.map((value) => ({ value, label: t(`shops.views.${value}`) }))}
                  value={view}
                  onChange={(value) => setView(value)}
                />
              </YStack>
              <Chip
                label={t("shops.openNow")}
                isSelected={isOpenOnly}
                onPress={() => setIsOpenOnly(!isOpenOnly)}
              />
              {!isNarrow && addButton}
            </XStack>
          )}
        </>
      }
    >
      <LocationGate error={list.error}>
        {isMapShown && centre ? (
          <ShopsMap search={search} centre={centre} />
        ) : (
          <PagedList
            // A different search starts at its top.
            key={search.searchKey}
            list={list}
            renderItem={renderShop}
            skeleton={<CardListSkeleton count={5} />}
            emptyState={<NoShopsState search={search} />}
            offlineHint={t("shops.offlineHint")}
          />
        )}
      </LocationGate>
    </Screen>
  );
}
