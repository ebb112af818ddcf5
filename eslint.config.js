const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

// Each layer may import only from the layers after it.
const LAYERS = ["navigation", "components", "features", "store", "api", "device"];
const LEAVES = ["theme", "i18n", "utils"];

const toPath = (directory) => `./src/${directory}`;

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "src/api/generated", "test-results"] },
  expoConfig,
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
            { target: ["./src", "./index.ts"], from: ["./dev", "./server", "./src/test-utils"] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: toPath(layer),
              from: LAYERS.slice(0, index + 1).map(toPath),
            })),
            { target: LEAVES.map(toPath), from: LAYERS.slice(0, 4).map(toPath) },
            {
              target: ["./src/components/ui", "./src/components/form"],
              from: "./src/components",
              except: ["./ui", "./form"],
            },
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
        },
      ],
    },
  },
]);
