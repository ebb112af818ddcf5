import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import type { GeocodeResult } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useBottomInset } from "@/components/ui/useBottomInset";
import type { AddressSearch } from "@/features/location/useAddressSearch";
import { TILE_GRADIENTS } from "@/theme/colors";
import { GAP, GUTTER } from "@/theme/metrics";
import { AddressResults } from "./AddressResults";
import { NoAddressState } from "./NoAddressState";

interface PointSearchOverlayProps {
  search: AddressSearch;
  onSelect(address: GeocodeResult): void;
  onClose(): void;
}

/** Covers the point picker's map with the addresses that match the typed text. */
export function PointSearchOverlay({
  search,
  onSelect,
  onClose,
}: PointSearchOverlayProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <YStack position="absolute" inset={0} backgroundColor="$background">
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: GAP, paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
      >
        {search.status === "unavailable" ? (
          <EmptyState
            icon={CloudOff}
            gradient={TILE_GRADIENTS.slate}
            title={t("common.errorTitle")}
            message={t("location.addressSearchUnavailable")}
            isCompact
          >
            <Button
              label={t("location.map.choose")}
              icon={MapIcon}
              size="small"
              onPress={onClose}
            />
          </EmptyState>
        ) : (
          <AddressResults search={search} onSelect={onSelect} />
        )}
        {search.status === "loaded" && search.addresses.length === 0 && (
          <NoAddressState onChooseOnMap={onClose} />
        )}
      </KeyboardAwareScrollView>
    </YStack>
  );
}
