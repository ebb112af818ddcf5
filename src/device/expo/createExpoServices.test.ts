import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import {
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
} from "expo-notifications";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppState } from "react-native";
import { setBackgroundCheckEnabled } from "./backgroundCheck";
import { deleteCapturedPhotos } from "./camera";
import { createExpoServices } from "./createExpoServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("./backgroundCheck", () => ({ setBackgroundCheckEnabled: jest.fn() }));
jest.mock("./camera", () => ({ deleteCapturedPhotos: jest.fn() }));
jest.mock("./NativeMapView", () => ({}));

beforeEach(() => {
  Constants.expoConfig = { version: "1.2.3", extra: { apiUrl: "https://api.test" } };
});

it("takes the API address and the version from the app config", () => {
  expect(createExpoServices()).toMatchObject({ apiUrl: "https://api.test", appVersion: "1.2.3" });
});

it("refuses to start without an API address", () => {
  Constants.expoConfig = { extra: {} };
  expect(createExpoServices).toThrow("Set API_URL");
});

it("holds the splash screen", () => {
  createExpoServices();
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it("turns off NetInfo's requests to a third party", () => {
  createExpoServices();
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", (isConnected, isOnline) => {
  const listener = jest.fn();
  createExpoServices().onConnectivityChange(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(isOnline);
});

it.each([
  ["active", true],
  ["background", false],
])("reports the app state %s as isForeground %s", (state, isForeground) => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  createExpoServices().onForegroundChange(listener);
  addListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(isForeground);
});

it("dismisses notifications even when the photos cannot be deleted", async () => {
  jest.mocked(deleteCapturedPhotos).mockRejectedValueOnce(new Error("Read-only"));
  await expect(createExpoServices().clearUserFiles()).rejects.toThrow("Read-only");
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});

it("ends reminders and the background check with the user's files", async () => {
  await createExpoServices().clearUserFiles();
  expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(setBackgroundCheckEnabled).toHaveBeenCalledWith(false);
});
