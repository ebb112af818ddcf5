const fs = require("node:fs");
const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Each layer may import only from the layers after it.
const LAYERS = ["navigation", "components", "features", "hooks", "store", "api", "device"];
const LEAVES = ["theme", "i18n", "utils"];

// A feature may import only the features before it.
const FEATURE_ORDER = [
  "trades",
  "hours",
  "session",
  "account",
  "auth",
  "photos",
  "location",
  "sharing",
  "statistics",
  "calls",
  "notifications",
  "orders",
  "reviews",
  "moderation",
  "search",
  "shops",
  "workers",
  "work",
  "workerSetup",
  "settings",
  "startup",
];

const featureZones = fs.readdirSync("src/features").map((name) => ({
  target: `./src/features/${name}`,
  from: "./src/features",
  except: [name, ...FEATURE_ORDER.slice(0, Math.max(0, FEATURE_ORDER.indexOf(name)))],
  message: "A feature may import only those before it in FEATURE_ORDER.",
}));

const toPath = (directory) => `./src/${directory}`;

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "src/api/generated", "test-results"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: ["**/*.test.*", "src/test-utils/**", "e2e/**"],
    plugins: {
      "@typescript-eslint": expoConfig.find((config) => config.plugins?.["@typescript-eslint"])
        .plugins["@typescript-eslint"],
    },
    languageOptions: { parser: require("@typescript-eslint/parser") },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "src/test-utils/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...featureZones,
            { target: ["./src", "./index.ts"], from: ["./dev", "./src/test-utils"] },
            {
              target: ["./src", "./index.ts"],
              from: "./server",
              except: ["./src/legal", "./src/shared"],
            },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: toPath(layer),
              from: LAYERS.slice(0, index + 1).map(toPath),
            })),
            {
              target: LEAVES.map(toPath),
              from: LAYERS.slice(0, LAYERS.indexOf("api")).map(toPath),
            },
            {
              target: ["./src/components/ui", "./src/components/form"],
              from: "./src/components",
              except: ["./ui", "./form"],
            },
            { target: ["./src/components/ui", "./src/components/form"], from: "./src/features" },
          ],
        },
      ],
      // These barrels would add megabytes to the bundle.
      "no-restricted-imports": [
        "error",
        {
          paths: ["lucide-react-native", "date-fns", "date-fns/locale"].map((name) => ({
            name,
            allowTypeImports: true,
          })),
          patterns: [
            {
              regex: "^\\.\\./(?!.*server/src/(legal|shared)/)",
              message: "Import from another directory through @/.",
            },
          ],
        },
      ],
    },
  },
]);
