import { act } from "@testing-library/react-native";
import { Pressable, View } from "react-native";
import type { DeviceServices, MapViewProps, PermissionState } from "@/device/types";
import { CHILONZOR } from "./factories";
import { API_URL } from "./stubApi";

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => act(async () => listeners.forEach((listener) => listener(value))),
  };
}

function createPermission() {
  return {
    getPermission: jest.fn(async (): Promise<PermissionState> => "granted"),
    requestPermission: jest.fn(async (): Promise<PermissionState> => "granted"),
  };
}

/** Fire "pressPoint" on the map's label to tap a position. */
function FakeMap({ label, markers, onPress, onMarkerPress }: MapViewProps) {
  return (
    <View aria-label={label} {...{ onPressPoint: onPress }}>
      {markers?.map(({ id, label }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={() => onMarkerPress?.(id)} />
      ))}
    </View>
  );
}

/** A phone in Chilonzor that grants every permission. Reusing it across renders simulates a restart. */
export function createFakeDevice() {
  const storedValues = new Map<string, string>();
  const foreground = createEventSource<boolean>();
  const links = createEventSource<string>();
  const connectivity = createEventSource<boolean>();
  const notificationPresses = createEventSource<string | null>();

  const createTokenStorage = (key: string) => ({
    readToken: async () => storedValues.get(key) ?? null,
    writeToken: async (token: string) => void storedValues.set(key, token),
    deleteToken: async () => void storedValues.delete(key),
  });

  const services = {
    apiUrl: API_URL,
    appVersion: "1.0.0",
    languages: ["en"],
    storage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    tokenStorage: createTokenStorage("token"),
    signedOutTokenStorage: createTokenStorage("signedOutTokens"),
    location: {
      ...createPermission(),
      enableServices: jest.fn(async () => undefined),
      getLastKnownPosition: jest.fn(async (): Promise<typeof CHILONZOR | null> => CHILONZOR),
      getCurrentPosition: jest.fn(async () => CHILONZOR),
    },
    camera: {
      ...createPermission(),
      takePhoto: jest.fn(async (): Promise<string | null> => "file:///photo.jpg"),
      recoverPhoto: jest.fn(async (): Promise<{ uri: string; ageMs: number } | null> => null),
    },
    notifications: {
      ...createPermission(),
      showNotification: jest.fn(async () => undefined),
      replaceScheduledNotifications: jest.fn(async () => undefined),
      setBackgroundCheckEnabled: jest.fn(async () => undefined),
      onNotificationPress: notificationPresses.subscribe,
    },
    MapView: FakeMap,
    uploadPhoto: jest.fn(async () => ({
      status: 201,
      body: JSON.stringify({ photo_url: "/photos/uploaded.jpg" }),
    })),
    openDialer: jest.fn(async () => undefined),
    openMaps: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    shareText: jest.fn(async (_text: string) => undefined),
    onLinkOpen: links.subscribe,
    openSystemSettings: jest.fn(async () => undefined),
    copyText: jest.fn(async () => undefined),
    playConfirmationHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    clearUserFiles: jest.fn(async () => undefined),
    onForegroundChange: foreground.subscribe,
    onConnectivityChange: connectivity.subscribe,
  } satisfies DeviceServices;

  return {
    ...services,
    storedValues,
    openLink: links.emit,
    setOnline: connectivity.emit,
    setForeground: foreground.emit,
    pressNotification: notificationPresses.emit,
    async leaveAndReturn() {
      await foreground.emit(false);
      await foreground.emit(true);
    },
  };
}
