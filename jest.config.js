const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = [
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@tamagui",
  "immer",
  "lucide-react-native",
  "react-error-boundary",
  "react-redux",
];
const LAYOUT_TESTS = "**/*.layout.test.tsx";
const [untransformedPackages, ...untransformedFiles] = expoPreset.transformIgnorePatterns;

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.{ts,tsx}", `!${LAYOUT_TESTS}`],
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

/** Runs React Native's own ScrollView, for tests that send layout and touch events. */
function defineLayoutProject() {
  const project = defineProject("android");
  return {
    ...project,
    displayName: "layout",
    testMatch: [LAYOUT_TESTS],
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, "<rootDir>/src/test-utils/setUpLayout.ts"],
  };
}

const prebuildProject = { displayName: "prebuild", roots: ["<rootDir>/scripts"] };

module.exports = {
  projects: [
    defineProject("ios"),
    defineProject("android"),
    defineLayoutProject(),
    prebuildProject,
  ],
  testTimeout: 120_000,
};
