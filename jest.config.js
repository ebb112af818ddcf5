const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = [
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@tamagui",
  "immer",
  "lucide-react-native",
  "react-error-boundary",
  "react-redux",
  "tamagui",
];
const [untransformedPackages, ...untransformedFiles] = expoPreset.transformIgnorePatterns;

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/src/test-utils/setUp.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      untransformedPackages.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
      ...untransformedFiles,
    ],
    // Animations schedule timers for ever, so with real ones Jest never exits.
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
    clearMocks: true,
  };
}

module.exports = { projects: ["ios", "android"].map(defineProject), testTimeout: 120_000 };
