import { spawn } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import concurrently, { type CloseEvent } from "concurrently";

const host = process.env.DEV_HOST || "127.0.0.1";
const apiPort = process.env.PORT || "4000";
const previewPort = process.env.PREVIEW_PORT || "8082";
const bundlerPort = process.env.BUNDLER_PORT || "8081";
const isLoopback = host === "127.0.0.1";
const expoEnvironment = { EXPO_NO_TELEMETRY: "1", BROWSER: "none" };
const offlineEnvironment = { ...expoEnvironment, EXPO_OFFLINE: "1" };

if (!fs.existsSync("server/node_modules")) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const background = concurrently(
  [
    { name: "server", command: "npm run --silent dev --prefix server", env: { PORT: apiPort } },
    {
      name: "preview",
      command: `expo start dev --web --localhost --port ${previewPort}`,
      env: { ...offlineEnvironment, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

// The phone's bundler gets the terminal itself, because it prints its QR code only to one.
const bundler = spawn(
  process.execPath,
  [
    createRequire(import.meta.url).resolve("expo/bin/cli"),
    "start",
    "--port",
    bundlerPort,
    isLoopback ? "--localhost" : "--lan",
  ],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      // Expo Go on an iPhone opens a project only if the CLI is signed in to the same account.
      ...(isLoopback ? offlineEnvironment : expoEnvironment),
      API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
);
bundler.on("exit", () => background.commands.forEach((command) => command.kill()));

console.log(`Browser preview: http://localhost:${previewPort}`);
try {
  await background.result;
} catch (closeEvents) {
  // A command that was stopped has the signal's name as its exit code.
  process.exitCode = (closeEvents as CloseEvent[]).some(({ exitCode }) => exitCode === 1) ? 1 : 0;
} finally {
  bundler.kill();
}
