import { execFileSync, spawnSync, type SpawnSyncReturns } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "../..");
const EXPO_BIN_DIRECTORY = path.join(PROJECT_ROOT, "node_modules/expo/bin");
const SOURCE_NAMES = ["app.config.ts", "package.json", "assets", "scripts/releaseSigning.gradle"];
const ENVIRONMENT = {
  ...process.env,
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  API_URL: "https://api.test/",
  PUBLIC_URL: "https://links.test",
  GOOGLE_MAPS_API_KEY: "maps-key",
};

/** Copies what `expo prebuild` reads into a temporary directory, with the version 1.2.3. */
export function createProjectCopy(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "yaqin-usta-prebuild-"));
  for (const name of SOURCE_NAMES)
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  fs.symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );

  const packageFile = path.join(directory, "package.json");
  const packageJson = JSON.parse(fs.readFileSync(packageFile, "utf8"));
  fs.writeFileSync(packageFile, JSON.stringify({ ...packageJson, version: "1.2.3" }));
  return directory;
}

export function runExpo(
  directory: string,
  args: string[],
  environment: object = {},
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [path.join(EXPO_BIN_DIRECTORY, "cli"), ...args], {
    cwd: directory,
    env: { ...ENVIRONMENT, ...environment },
    encoding: "utf8",
  });
}

/** The root directory of each package with native code that autolinking adds for `platform`. */
export function listLinkedPackages(platform: "android" | "ios"): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [path.join(EXPO_BIN_DIRECTORY, "autolinking"), command, "--platform", platform, "--json"],
        { cwd: PROJECT_ROOT, encoding: "utf8" },
      ),
    );
  const expoModules = Object.values<{ path: string }>(runAutolinking("search"));
  const otherModules = Object.values<{ root: string }>(
    runAutolinking("react-native-config").dependencies,
  );
  return [
    ...expoModules.map((module) => module.path),
    ...otherModules.map((module) => module.root),
  ];
}

/** The contents of the files under `directory` whose relative paths match `pattern`. */
export function readFiles(directory: string, pattern: RegExp): string[] {
  return (fs.readdirSync(directory, { recursive: true }) as string[])
    .filter((file) => pattern.test(file))
    .map((file) => fs.readFileSync(path.join(directory, file), "utf8"));
}
