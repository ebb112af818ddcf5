import { defineConfig } from "vitest/config";

/** These tests start nginx, Kannel and MySQL from Debian's paths, and install packages from npm. */
export default defineConfig({
  test: {
    include: ["test/deployment/**/*.test.ts"],
    testTimeout: 300_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
