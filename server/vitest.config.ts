import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    exclude: ["test/cluster/**"],
    globalSetup: "test/checkDatabase.ts",
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
