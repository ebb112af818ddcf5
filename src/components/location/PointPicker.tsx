import { YStack } from "@tamagui/stacks";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MapFrame } from "@/components/ui/MapFrame";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import type { MapViewProps } from "@/device/types";
import { usePointSelection, type PickedPoint } from "@/features/location/usePointSelection";
import { useScriptConverter } from "@/i18n/languages";
import { BRAND_GRADIENT } from "@/theme/colors";
import { GAP, GUTTER } from "@/theme/metrics";
import type { Coordinates } from "@/utils/geography";
import { PointSearchOverlay } from "./PointSearchOverlay";

interface PointPickerProps {
  title: string;
  /** Null opens the map at the search centre, with nothing marked. */
  initialPoint: Coordinates | null;
  /** Shown above the button, such as who will see the point. */
  note?: string;
  confirmLabel?: string;
  spanKm?: number;
  /** Draws the marked point in place of the pin. */
  getShapes?(point: Coordinates): Pick<MapViewProps, "markers" | "circle" | "area" | "lines">;
  onConfirm(picked: PickedPoint): void;
}

/** A whole screen that marks a point by a tap, an address search or the device's position. */
export function PointPicker({
  title,
  initialPoint,
  note,
  confirmLabel,
  spanKm = 1.5,
  getShapes,
  onConfirm,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();

  const selection = usePointSelection(initialPoint);
  const { picked, query, setQuery, addressSearch } = selection;
  const isSearching = addressSearch.status !== "idle";
  const pin = { id: "point", label: t("location.map.point"), color: BRAND_GRADIENT[1] };
  const shapes =
    picked && (getShapes?.(picked.point) ?? { markers: [{ ...picked.point, ...pin }] });

  function closeSearch(): void {
    setQuery("");
    Keyboard.dismiss();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={title} />
          <SearchField
            label={t("location.map.searchLabel")}
            placeholder={t("location.map.searchLabel")}
            value={query}
            onChange={setQuery}
          />
        </>
      }
      footer={
        !isSearching && (
          <>
            <Text variant="bodyStrong" numberOfLines={2} aria-live="polite">
              {picked?.address
                ? convertScript(picked.address.label)
                : t(picked ? "location.map.move" : "location.map.mark")}
            </Text>
            {note && (
              <Text variant="caption" marginBottom={4}>
                {note}
              </Text>
            )}
            <Button
              label={confirmLabel ?? t("location.map.confirm")}
              isDisabled={!picked}
              onPress={() => (picked ? onConfirm(picked) : undefined)}
            />
          </>
        )
      }
    >
      {/* The map stays mounted under the results, so that it keeps its zoom and its tiles. */}
      <View collapsable={false} aria-hidden={isSearching} style={{ flex: 1 }}>
        <MapFrame
          label={t("location.map.label")}
          centre={selection.mapCentre}
          spanKm={spanKm}
          onPress={selection.selectPoint}
          {...shapes}
        />
        <YStack position="absolute" top={GAP} right={GUTTER}>
          <IconButton
            icon={LocateFixed}
            color="accent"
            label={t("location.useMine")}
            isDisabled={selection.isLocating}
            onPress={selection.selectDevicePosition}
          />
        </YStack>
      </View>
      {isSearching && (
        <PointSearchOverlay
          search={addressSearch}
          onSelect={selection.selectAddress}
          onClose={closeSearch}
        />
      )}
    </Screen>
  );
}
