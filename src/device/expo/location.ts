import * as Location from "expo-location";
import type { LocationService } from "@/device/types";
import type { Coordinates } from "@/utils/geography";
import { createPermissionService } from "./permissions";

const MAX_POSITION_AGE_MS = 10 * 60_000;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  ...createPermissionService(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  // It rejects when the user declines, and the position request that follows reports that.
  enableServices: () => Location.enableNetworkProviderAsync().catch(() => undefined),
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && toCoordinates(position);
  },
  // Android's "turn on location" dialog would reappear on every return to the foreground.
  getCurrentPosition: async () =>
    toCoordinates(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }),
    ),
};
