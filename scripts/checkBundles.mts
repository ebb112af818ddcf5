import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 7_000_000;
const LISTED_PACKAGE_COUNT = 12;
const DEVELOPMENT_MODULE = /(^|\/)(dev|test-utils)\//;
/** They hold React contexts. With a second copy, sheets throw on a phone but work in a browser. */
const SINGLETON_PACKAGES = ["@tamagui/portal", "@tamagui/web"];
/** The Hermes compiler has no build for Arm Linux. */
const canCompileBytecode = !(process.platform === "linux" && process.arch.startsWith("arm"));

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [
      createRequire(import.meta.url).resolve("expo/bin/cli"),
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      OUTPUT_DIRECTORY,
      ...(canCompileBytecode ? [] : ["--no-bytecode"]),
    ],
    {
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}

function readJson<Value>(file: string): Value {
  return JSON.parse(fs.readFileSync(file, "utf8")) as Value;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** The directory of the package that contains `source`, or undefined for the app's own module. */
function getPackageDirectory(source: string): string | undefined {
  return /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0];
}

function printLargestPackages({ sources, sourcesContent }: SourceMap): void {
  const bytesByPackage = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = getPackageDirectory(source)?.replace(/^.*node_modules\//, "") ?? "(app)";
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? "");
    bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + byteCount);
  });

  const largestPackages = [...bytesByPackage]
    .sort(([, first], [, second]) => second - first)
    .slice(0, LISTED_PACKAGE_COUNT);
  for (const [name, byteCount] of largestPackages) {
    console.log(`  ${formatMegabytes(byteCount)} of source  ${name}`);
  }
}

function listModuleViolations({ sources }: SourceMap): string[] {
  const violations = sources
    .filter((source) => !getPackageDirectory(source) && DEVELOPMENT_MODULE.test(source))
    .map((source) => `contains the development module ${source}`);

  const packageDirectories = [...new Set(sources.map(getPackageDirectory))];
  for (const name of SINGLETON_PACKAGES) {
    const copies = packageDirectories.filter((directory) =>
      directory?.endsWith(`node_modules/${name}`),
    );
    if (copies.length !== 1)
      violations.push(`contains ${copies.length} copies of ${name}, expected 1`);
  }
  return violations;
}

/** Prints the sizes of the platform's bundle, and returns its violations. */
function checkBundle(platform: string): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, "metadata.json"),
  );
  const bundleFile = fileMetadata[platform]?.bundle;
  if (!bundleFile) return ["is missing from metadata.json"];

  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleFile);
  const { size } = fs.statSync(bundlePath);
  const sourceMap = readJson<SourceMap>(`${bundlePath}.map`);
  const format = canCompileBytecode ? "Hermes bytecode" : "JavaScript (size not checked)";
  console.log(
    `${platform}: ${formatMegabytes(size)} of ${format}, ${sourceMap.sources.length} modules`,
  );
  printLargestPackages(sourceMap);

  const violations = listModuleViolations(sourceMap);
  if (canCompileBytecode && size > MAX_BYTECODE_BYTES) {
    violations.push(`has ${size} bytes of bytecode, over the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}

exportBundles();
for (const platform of PLATFORMS) {
  for (const violation of checkBundle(platform)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
