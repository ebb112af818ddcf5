import { defineConfig } from "vitest/config";
import defaultConfig from "./vitest.config.ts";

/** These tests start redis-server, weed (SeaweedFS) and mysqld, which must be on PATH. */
export default defineConfig({
  test: {
    ...defaultConfig.test,
    include: ["test/cluster/**/*.test.ts"],
    exclude: [],
    testTimeout: 180_000,
  },
});
