import fs from "node:fs";
import { URL } from "node:url";
import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import importPlugin from "eslint-plugin-import";
import typescript from "typescript-eslint";

// A feature may import only the features before it.
const FEATURE_ORDER = [
  "health",
  "support",
  "hours",
  "sms",
  "places",
  "geocoding",
  "account",
  "suspensions",
  "auth",
  "photos",
  "notices",
  "reports",
  "blocks",
  "hides",
  "workers",
  "translations",
  "shops",
  "reminders",
  "orders",
  "reviews",
  "savedWorkers",
  "accountSettings",
  "contacts",
  "orderDetails",
  "search",
  "statistics",
  "profiles",
  "shopSuggestions",
  "moderation",
  "imports",
  "deletion",
  "pages",
];

const featureZones = fs
  .readdirSync(new URL("src/features", import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `./src/features/${name}`,
    from: "./src/features",
    except: [name, ...FEATURE_ORDER.slice(0, Math.max(0, FEATURE_ORDER.indexOf(name)))],
    message: "A feature may import only those before it in FEATURE_ORDER.",
  }));

export default defineConfig(
  { ignores: ["**/dist", "storage"] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ["{src,dev,scripts,benchmarks}/**/*.ts"],
    ignores: ["**/*.test.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["src/**/*.ts"],
    ignores: ["**/*.test.ts"],
    plugins: { import: importPlugin },
    settings: { "import/parsers": { "@typescript-eslint/parser": [".ts"] } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...featureZones,
            { target: "./src/shared", from: "./src", except: ["./shared"] },
            { target: "./src", from: ["./dev", "./test", "./benchmarks"] },
            {
              target: ["./src/database", "./src/domain", "./src/adapters"],
              from: ["./src/features", "./src/http"],
            },
            { target: "./src/features/*/*[sS]ervice.ts", from: "./src/features/*/routes.ts" },
            {
              target: "./src/features/*/*[rR]epository.ts",
              from: ["./src/features/*/routes.ts", "./src/features/*/*[sS]ervice.ts"],
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/features/**/*.ts"],
    ignores: ["**/*.test.ts", "**/*[rR]epository.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression:matches([callee.name=/^(executeStatement|select(Optional)?Rows?|upsertRows)$/], [callee.property.name='query'])",
          message: "SQL runs only in repositories.",
        },
      ],
    },
  },
  { files: ["**/*.test.ts"], rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
);
