import type { ConfigContext, ExpoConfig } from "expo/config";
import {
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";
import englishPermissionTexts from "./assets/locales/en.json";
import packageJson from "./package.json";

const BRAND_COLOR = "#08708F";
const APPLICATION_ID = "uz.yaqinusta.app";
const API_URL = process.env.API_URL;
/** The host of shared links. It is the server's PUBLIC_URL, which is usually the API's own. */
const LINK_HOST = URL.parse(process.env.PUBLIC_URL || API_URL || "")?.hostname;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
/** The stores need a higher number with each upload. Version 1.2.3 is 1002003. */
const BUILD_NUMBER = packageJson.version
  .split(".")
  .reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);

/** Added by Expo's template or by libraries, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  ...[
    "ACCESS_BACKGROUND_LOCATION",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_AUDIO",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VIDEO",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
  ].map((name) => `android.permission.${name}`),
  // Remote push, install attribution and launcher badges, from expo-notifications' dependencies.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Refuses to generate a native project that would crash on the phone. */
const withRequiredSettings: ConfigPlugin<{
  platform: "android" | "ios";
  settings: Record<string, string | undefined>;
}> = (config, { platform, settings }) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = Object.keys(settings).filter((name) => !settings[name]);
      if (missingNames.length > 0)
        throw new Error(`Set ${missingNames.join(" and ")} to build for ${platform}.`);
      return modConfig;
    },
  ]);

/** The camera needs WRITE_EXTERNAL_STORAGE up to Android 9 only. */
const withCappedStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"]?.find(({ $ }) =>
      $["android:name"].endsWith(".WRITE_EXTERNAL_STORAGE"),
    );
    if (permission)
      Object.assign(permission.$, {
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      });
    return modConfig;
  });

/** Replaces the template's debug key. Gradle reads the settings, so no file holds a password. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const statement = 'apply from: "../../scripts/releaseSigning.gradle"';
    if (!modConfig.modResults.contents.includes(statement))
      modConfig.modResults.contents += `\n${statement}\n`;
    return modConfig;
  });

/** Notifications are local, so the app needs no remote-push capability. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

const APP_CONFIG: ExpoConfig = {
  name: "Yaqin Usta",
  slug: "yaqin-usta",
  scheme: "yaqinusta",
  version: packageJson.version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    uz: "./assets/locales/uz.json",
    ru: "./assets/locales/ru.json",
    en: "./assets/locales/en.json",
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: LINK_HOST, pathPrefix: "/w/" }],
      },
    ],
  },
  plugins: [
    // iOS 27 terminates an app from Xcode 27 that has no scene lifecycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-background-task",
    [
      "expo-splash-screen",
      { image: "./assets/logo.png", imageWidth: 112, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: englishPermissionTexts.ios.NSCameraUsageDescription,
        // App Store Connect requires a purpose string for linked code, even if it never runs.
        photosPermission: englishPermissionTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPermissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: englishPermissionTexts.ios.NSMotionUsageDescription,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-localization", { supportedLocales: ["uz", "ru", "en"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: API_URL?.replace(/\/+$/, "") },
};

/** Mods run in reverse order of registration, so these run after those of `APP_CONFIG.plugins`. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins({ ...config, ...APP_CONFIG }, [
    withCappedStoragePermission,
    withReleaseSigning,
    withoutPushEntitlement,
    [withRequiredSettings, { platform: "android", settings: { API_URL, GOOGLE_MAPS_API_KEY } }],
    [withRequiredSettings, { platform: "ios", settings: { API_URL } }],
  ]);
}
