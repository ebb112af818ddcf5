import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "..");
const EXPO_CLI = path.join(PROJECT_ROOT, "node_modules/expo/bin/cli");
const ENVIRONMENT = {
  ...process.env,
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  API_URL: "https://api.test/",
  GOOGLE_MAPS_API_KEY: "maps-key",
};

const readJson = (file: string) =>
  JSON.parse(fs.readFileSync(path.join(PROJECT_ROOT, file), "utf8"));

/** The permissions that Gradle merges in from the manifests of the app's direct dependencies. */
function listLibraryPermissions() {
  return Object.keys(readJson("package.json").dependencies)
    .map((name) =>
      path.join(PROJECT_ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs.readFileSync(file, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

describe("the resolved config", () => {
  let config, manifest, ios;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [EXPO_CLI, "config", "--type", "introspect", "--json"],
      { cwd: PROJECT_ROOT, env: ENVIRONMENT },
    );
    config = JSON.parse(String(output));
    ({ manifest } = config._internal.modResults.android.manifest);
    ({ ios } = config._internal.modResults);
  });

  const listPermissions = () => manifest["uses-permission"].map((element) => element.$);
  const listUsageKeys = () =>
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort();

  it("requests only the Android permissions that the app uses", () => {
    const names = new Set([
      ...listLibraryPermissions(),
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

  it("requests only the camera and the foreground location on iOS", () => {
    expect(listUsageKeys()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
  });

  it("explains each iOS permission in three languages", () => {
    for (const key of listUsageKeys()) {
      const texts = ["uz", "ru", "en"].map(
        (language) => readJson(config.locales[language]).ios[key],
      );
      expect(new Set(texts.filter(Boolean)).size).toBe(3);
    }
  });

  it("has no iOS entitlement, remote push included", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("gives Android the maps key", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
    });
  });

  it("gives the app API_URL without its trailing slash", () => {
    expect(config.extra.apiUrl).toBe("https://api.test");
  });
});

describe("native generation", () => {
  let projectCopy;

  beforeEach(() => {
    projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), "yaqin-usta-prebuild-"));
    for (const name of ["app.config.ts", "package.json", "assets"]) {
      fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
    }
    fs.symlinkSync(
      path.join(PROJECT_ROOT, "node_modules"),
      path.join(projectCopy, "node_modules"),
      "junction",
    );
  });

  afterEach(() => fs.rmSync(projectCopy, { recursive: true }));

  it.each([
    ["android", "API_URL"],
    ["android", "GOOGLE_MAPS_API_KEY"],
    ["ios", "API_URL"],
  ])("refuses %s without %s", (platform, variable) => {
    const { status, stderr } = spawnSync(
      process.execPath,
      [EXPO_CLI, "prebuild", "--no-install", "--platform", platform],
      {
        cwd: projectCopy,
        env: { ...ENVIRONMENT, [variable]: "" },
        encoding: "utf8",
      },
    );

    expect(stderr).toContain(`Set ${variable} to build for ${platform}.`);
    expect(status).toBe(1);
  });
});
