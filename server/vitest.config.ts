import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// Each worker's servers open up to 40 connections, and MySQL allows 151 by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    exclude: ["test/cluster/**", "test/deployment/**"],
    globalSetup: "test/globalSetup.ts",
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    // A worker imports the server once for all of its files, so tests must not mock modules.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
