import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useDevice } from "@/device/DeviceContext";
import type { MapViewProps } from "@/device/types";
import { FIELD_RADIUS } from "@/theme/metrics";

/** The device's map, as a rounded picture of `height`, or filling its parent without one. */
export function MapFrame({ height, ...map }: MapViewProps & { height?: number }): ReactElement {
  const { MapView } = useDevice();
  return (
    <YStack
      overflow="hidden"
      backgroundColor="$input"
      {...(height ? { height, borderRadius: FIELD_RADIUS } : { flex: 1 })}
    >
      <MapView {...map} />
    </YStack>
  );
}
