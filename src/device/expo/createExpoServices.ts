import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as Clipboard from "expo-clipboard";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { Image } from "expo-image";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import { dismissAllNotificationsAsync } from "expo-notifications";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";
import type { DeviceServices } from "@/device/types";
import { camera, deleteCapturedPhotos } from "./camera";
import { onLinkOpen, openDialer, openMaps, openUrl, shareText } from "./links";
import { location } from "./location";
import { NativeMapView } from "./NativeMapView";
import { createNotificationService } from "./notifications";
import { signedOutTokenStorage, tokenStorage } from "./tokenStorage";
import { uploadPhoto } from "./uploadPhoto";

export function createExpoServices(): DeviceServices {
  const config = Constants.expoConfig;
  const apiUrl: unknown = config?.extra?.apiUrl;
  if (typeof apiUrl !== "string") throw new Error("Set API_URL when building or starting the app");

  void SplashScreen.preventAutoHideAsync();
  // By default NetInfo polls a Google server on iOS, for a field that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const notifications = createNotificationService();

  return {
    apiUrl,
    appVersion: config?.version ?? "",
    languages: getLocales().map((locale) => locale.languageCode ?? ""),
    storage: AsyncStorage,
    tokenStorage,
    signedOutTokenStorage,
    location,
    camera,
    notifications,
    MapView: NativeMapView,
    uploadPhoto,
    openDialer,
    openMaps,
    openUrl,
    shareText,
    onLinkOpen,
    openSystemSettings: Linking.openSettings,
    copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    playConfirmationHaptic: () =>
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    hideSplashScreen: SplashScreen.hide,
    async clearUserFiles() {
      await Promise.all([
        deleteCapturedPhotos(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
        dismissAllNotificationsAsync(),
        notifications.replaceScheduledNotifications([]),
        notifications.setBackgroundCheckEnabled(false),
      ]);
    },
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      );
      return () => subscription.remove();
    },
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
