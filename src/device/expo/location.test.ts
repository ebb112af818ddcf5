import * as Location from "expo-location";
import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 41.3, longitude: 69.2 } })),
}));

it.each([
  [{ granted: true, canAskAgain: false }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("reads the permission %j as %s", async (response, state) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await location.getPermission()).toBe(state);
});

it("returns the answer to the permission prompt", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  expect(await location.requestPermission()).toBe("granted");
});

it("converts the current position", async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: 41.3, lng: 69.2 });
});

it("suppresses Android's location settings dialog", async () => {
  await location.getCurrentPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it("returns null without a last known position", async () => {
  expect(await location.getLastKnownPosition()).toBeNull();
});

it("accepts a last known position of at most 10 minutes", async () => {
  await location.getLastKnownPosition();
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 600_000 });
});

it("resolves when the user declines to enable location services", async () => {
  jest.mocked(Location.enableNetworkProviderAsync).mockRejectedValue(new Error("unsatisfied"));
  await expect(location.enableServices()).resolves.toBeUndefined();
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});
