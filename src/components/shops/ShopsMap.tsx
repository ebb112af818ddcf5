import { YStack } from "@tamagui/stacks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Shop } from "@/api/generated/endpoints";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { MapFrame } from "@/components/ui/MapFrame";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { useBottomInset } from "@/components/ui/useBottomInset";
import type { MapMarker } from "@/device/types";
import { useSearchCentreLabel } from "@/features/location/useSearchCentre";
import { computeMapRegion } from "@/features/shops/computeMapRegion";
import type { ShopSearch } from "@/features/shops/useShopSearch";
import { CARD_RADIUS, GAP, GUTTER } from "@/theme/metrics";
import { PIN_COLORS } from "@/theme/pinColors";
import type { Coordinates } from "@/utils/geography";
import { ShopListItem } from "./ShopListItem";

function toMarker({ id, name, lat, lng }: Shop, color: string): MapMarker {
  return { id, label: name, lat, lng, color };
}

interface ShopsMapProps {
  search: ShopSearch;
  centre: Coordinates;
}

export function ShopsMap({ search: { list, hasNextPage }, centre }: ShopsMapProps): ReactElement {
  const { t } = useTranslation();
  const centreLabel = useSearchCentreLabel();
  const bottomInset = useBottomInset();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const selectedShop = list.items.find((shop) => shop.id === selectedId);
  // Android remounts every marker after a changed one, so pages and the selection are appended.
  const markers = [
    { id: "centre", label: centreLabel, color: PIN_COLORS.centre, ...centre },
    ...list.items.map((shop) => toMarker(shop, PIN_COLORS[shop.type])),
    ...(selectedShop ? [toMarker({ ...selectedShop, id: "selection" }, PIN_COLORS.selected)] : []),
  ];
  const region = computeMapRegion(markers);

  return (
    <YStack flex={1}>
      <MapFrame
        {...region}
        label={t("shops.mapLabel")}
        markers={markers}
        circle={{ ...centre, radiusKm: region.spanKm / 16 }}
        bottomPadding={bottomInset + overlayHeight}
        onPress={() => setSelectedId(null)}
        onMarkerPress={setSelectedId}
      />
      <View style={[styles.overlay, { top: GAP }]}>
        {list.isStale && (
          <StaleDataBanner
            error={list.error}
            updatedAt={list.updatedAt}
            onRetry={list.reloadData}
          />
        )}
        <FailureBanner error={list.nextPageError} />
      </View>
      <View
        style={[styles.overlay, { bottom: bottomInset }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {list.status === "loading" && (
          <YStack borderRadius={CARD_RADIUS} backgroundColor="$card">
            <CardListSkeleton count={1} />
          </YStack>
        )}
        {selectedShop && <ShopListItem shop={selectedShop} />}
        {!selectedShop && hasNextPage && !list.isStale && (
          <YStack alignSelf="center">
            <Button
              label={t("shops.showMore")}
              variant="outline"
              size="small"
              isLoading={list.isLoadingNextPage}
              onPress={list.retryNextPage}
            />
          </YStack>
        )}
      </View>
    </YStack>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: GUTTER, right: GUTTER, gap: 8, pointerEvents: "box-none" },
});
