import { defineConfig } from "@playwright/test";
import { API_PORT, API_URL, PREVIEW_PORT } from "./e2e/support/addresses";
import { findChromium } from "./e2e/support/findChromium";

// Lets a developer keep both servers running between runs.
const reuseExistingServer = process.env.E2E_REUSE_SERVERS === "1";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Asia/Tashkent",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Chromium rasterizes off-screen tiles in a best-effort job. If that job yields just after a
      // tile that has meanwhile slid into view, the next frame never commits and the page deadlocks.
      args: ["--disable-best-effort-tasks"],
    },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/*.capture.ts" },
  ],
  webServer: [
    {
      command: "npx tsx dev/e2e.ts",
      cwd: "server",
      env: { PORT: String(API_PORT), DEV_HOST: "127.0.0.1" },
      url: `${API_URL}/health`,
      reuseExistingServer,
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
    },
    {
      // A development bundle, so that React's warnings reach the console and fail the tests.
      command: `npx expo export --dev --no-minify --platform web && npx serve dist --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        NO_UPDATE_CHECK: "1",
      },
      cwd: "dev",
      port: PREVIEW_PORT,
      reuseExistingServer,
      timeout: 600_000,
    },
  ],
});
