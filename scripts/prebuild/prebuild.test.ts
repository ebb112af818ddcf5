import fs from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { createProjectCopy, listLinkedPackages, readFiles, runExpo } from "./nativeProject";

/** App Store Connect refuses a binary that references one of these without the key (ITMS-90683). */
const PRIVACY_APIS = {
  NSBluetoothAlwaysUsageDescription: /\bCB(Central|Peripheral)Manager\b/,
  NSCalendarsUsageDescription: /\bEKEventStore\b/,
  NSCameraUsageDescription: /\bAVCaptureDevice\b/,
  NSContactsUsageDescription: /\bCNContactStore\b/,
  NSHealthShareUsageDescription: /\bHKHealthStore\b/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /\brequestAlwaysAuthorization\b/,
  NSLocationWhenInUseUsageDescription: /\bCLLocationManager\b/,
  NSMicrophoneUsageDescription: /\b(requestRecordPermission|AVAudioRecorder)\b/,
  NSMotionUsageDescription: /\bCM(MotionActivityManager|Pedometer|Altimeter)\b/,
  NSPhotoLibraryUsageDescription: /\bPHPhotoLibrary\b/,
  NSSpeechRecognitionUsageDescription: /\bSFSpeechRecognizer\b/,
  NSUserTrackingUsageDescription: /\bATTrackingManager\b/,
};

let directory: string;
const readText = (file: string) => fs.readFileSync(path.join(directory, file), "utf8");

beforeAll(() => {
  directory = createProjectCopy();
  const { status, stderr } = runExpo(directory, ["prebuild", "--no-install"]);
  if (status !== 0) throw new Error(`expo prebuild failed: ${stderr}`);
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe("the Android project", () => {
  let manifest;

  beforeAll(async () => {
    const file = path.join(directory, "android/app/src/main/AndroidManifest.xml");
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
  });

  const listPermissions = () => manifest["uses-permission"].map((element) => element.$);

  it("requests only the permissions that the app uses", () => {
    const names = new Set([
      ...listLinkedPackages("android")
        .flatMap((root) => readFiles(root, /^android\/src\/main\/AndroidManifest\.xml$/))
        .flatMap((text) => [...text.matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
        .map(([, name]) => name),
      ...listPermissions().map((permission) => permission["android:name"]),
    ]);
    for (const permission of listPermissions()) {
      if (permission["tools:node"] === "remove") names.delete(permission["android:name"]);
    }

    expect([...names].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("caps WRITE_EXTERNAL_STORAGE at Android 9", () => {
    expect(listPermissions()).toContainEqual({
      "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
      "android:maxSdkVersion": "28",
      "tools:replace": "android:maxSdkVersion",
    });
  });

  it("has the maps key", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
    });
  });

  it("opens the links of workers", () => {
    const filters = manifest.application[0].activity[0]["intent-filter"];
    expect(filters.find((filter) => filter.$?.["android:autoVerify"] === "true").data).toEqual([
      {
        $: { "android:scheme": "https", "android:host": "links.test", "android:pathPrefix": "/w/" },
      },
    ]);
  });

  it("derives versionCode from the version", () => {
    expect(readText("android/app/build.gradle")).toMatch(/versionCode 1002003\n/);
  });

  it("applies the release signing script after the template's debug key", () => {
    const [, script] = readText("android/app/build.gradle").match(/apply from: "(.+)"\s*$/);
    expect(readText(path.join("android/app", script))).toContain("signingConfigs.release");
  });
});

describe("the iOS project", () => {
  const readPlist = (name: string) => plist.parse(readText(`ios/YaqinUsta/${name}`));
  const listPurposeKeys = () =>
    Object.keys(readPlist("Info.plist"))
      .filter((key) => key.endsWith("UsageDescription"))
      .sort();

  it("adopts the scene lifecycle", () => {
    const { UISceneConfigurations } = readPlist("Info.plist").UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    expect(readText("ios/YaqinUsta/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  });

  it("has a purpose string for each privacy API that a linked package references, and no other", () => {
    const sources = listLinkedPackages("ios").flatMap((root) => readFiles(root, /\.(swift|mm?)$/));
    const referencedKeys = Object.entries(PRIVACY_APIS)
      .filter(([, pattern]) => sources.some((source) => pattern.test(source)))
      .map(([key]) => key);
    expect(listPurposeKeys()).toEqual(referencedKeys);
  });

  it("translates each purpose string into three languages", () => {
    for (const key of listPurposeKeys()) {
      const lines = ["uz", "ru", "en"].map((language) =>
        readText(`ios/YaqinUsta/Supporting/${language}.lproj/InfoPlist.strings`)
          .split("\n")
          .find((line) => line.includes(key)),
      );
      expect(new Set(lines.filter(Boolean)).size).toBe(3);
    }
  });

  it("permits the background task", () => {
    expect(readPlist("Info.plist")).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(["processing"]),
      BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
    });
  });

  it("is entitled to the links of workers, and not to remote push", () => {
    expect({ ...readPlist("YaqinUsta.entitlements") }).toEqual({
      "com.apple.developer.associated-domains": ["applinks:links.test"],
    });
  });

  it("derives the build number from the version", () => {
    expect(readPlist("Info.plist").CFBundleVersion).toBe("1002003");
  });
});

it("gives the app API_URL without its trailing slash", () => {
  const config = JSON.parse(runExpo(directory, ["config", "--json"]).stdout);
  expect(config.extra.apiUrl).toBe("https://api.test");
});

describe("a missing setting", () => {
  it.each([
    ["android", "API_URL"],
    ["android", "GOOGLE_MAPS_API_KEY"],
    ["ios", "API_URL"],
  ])("stops the prebuild for %s when it is %s", (platform, variable) => {
    const emptyDirectory = createProjectCopy();
    const args = ["prebuild", "--no-install", "--platform", platform];
    const { status, stderr } = runExpo(emptyDirectory, args, { [variable]: "" });
    fs.rmSync(emptyDirectory, { recursive: true });

    expect(stderr).toContain(`Set ${variable} to build for ${platform}.`);
    expect(status).toBe(1);
  });
});
