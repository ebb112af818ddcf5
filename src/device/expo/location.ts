import * as Location from "expo-location";
import type { LocationService } from "@/device/types";
import type { Coordinates } from "@/utils/geography";
import { createPermissionService } from "./permissions";

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  ...createPermissionService(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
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
