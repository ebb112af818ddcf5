import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import importPlugin from "eslint-plugin-import";
import typescript from "typescript-eslint";

export default defineConfig(
  { ignores: ["dist", "storage"] },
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
  { files: ["**/*.test.ts"], rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
);
