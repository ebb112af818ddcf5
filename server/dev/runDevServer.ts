import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import cors from "cors";
import { createDiskPhotoStorage } from "../src/adapters/diskPhotoStorage.ts";
import { createServer, type Server } from "../src/createServer.ts";
import { getDatabaseName } from "../src/database/connectionOptions.ts";
import { getErrorCode } from "../src/database/errors.ts";
import { applyMigrations } from "../src/database/migrate.ts";
import { systemClock } from "../src/domain/time.ts";
import { jobs } from "../src/features/index.ts";
import { startJobs } from "../src/jobs.ts";
import { loadBundledData } from "../src/loadBundledData.ts";
import { createLogger } from "../src/logger.ts";
import type { RateLimits } from "../src/rateLimits.ts";
import { createDevRouter } from "./createDevRouter.ts";
import { createDevSettings } from "./createDevSettings.ts";
import { seedDemoData } from "./demo/seedDemoData.ts";
import { createFakeCamera } from "./fakeCamera.ts";
import { createFakeSmsGateway } from "./fakeSmsGateway.ts";
import { fakeTranslator } from "./fakeTranslator.ts";
import { forwardLoopback, LOOPBACK_HOST } from "./forwardLoopback.ts";
import { loadIllustrations, type Illustration } from "./illustrations/loadIllustrations.ts";
import { createDatabase, dropDatabase, exitOnDatabaseFailure } from "./localDatabase.ts";

export const PORT = Number(process.env.PORT || 4000);
const HOST = process.env.DEV_HOST || LOOPBACK_HOST;
const NEEDS_FORWARDER = ![LOOPBACK_HOST, "localhost", "0.0.0.0", "::"].includes(HOST);
const SHUTDOWN_TIMEOUT_MS = 1000;

interface DevServerOptions {
  databaseUrl: string;
  /** Deletes the database and its photos before the start and after the shutdown. */
  isTemporary: boolean;
  /** False leaves only the bundled city, addresses and shops, as on launch day. */
  hasDemoData?: boolean;
  rateLimits?: Partial<RateLimits>;
  /** Replaces the bundled drawings in the demo data and the camera. */
  illustrations?: Illustration[];
}

/** Creates, migrates and seeds the database, then serves the API until SIGINT or SIGTERM. */
export async function runDevServer(options: DevServerOptions): Promise<void> {
  const { databaseUrl, isTemporary, hasDemoData = true } = options;
  // The port comes first: a server that already uses it may be using the database too.
  await requireAvailablePort(HOST);
  if (NEEDS_FORWARDER) await requireAvailablePort(LOOPBACK_HOST);

  // A signal during the start takes effect after it, so that temporary data is always deleted.
  const shutdownSignal = waitForShutdownSignal();
  await exitOnDatabaseFailure(databaseUrl, async () => {
    if (isTemporary) await deleteData(databaseUrl);
    await createDatabase(databaseUrl);
    await applyMigrations(databaseUrl);
  });
  try {
    const illustrations = options.illustrations ?? (await loadIllustrations());
    const server = createDevServer(options, illustrations);
    await loadBundledData(server.context.pool);
    if (hasDemoData) {
      await seedDemoData(server.context, illustrations, getPhotoDirectory(databaseUrl));
    }

    const url = await server.listen(PORT, HOST);
    const forwarder = NEEDS_FORWARDER ? await forwardLoopback(HOST, PORT) : null;
    const stopJobs = startJobs(server.context, jobs);
    console.log(`API ready at ${url}`);

    await shutdownSignal;
    forwarder?.close();
    await stopJobs();
    // A connection that a browser opened in advance and never used would hold the server open.
    await Promise.race([server.close(), delay(SHUTDOWN_TIMEOUT_MS)]);
  } finally {
    if (isTemporary) await deleteData(databaseUrl);
  }
  process.exit(0);
}

function createDevServer(
  { databaseUrl, rateLimits }: DevServerOptions,
  illustrations: Illustration[],
): Server {
  const settings = createDevSettings(databaseUrl);
  const smsGateway = createFakeSmsGateway(({ phone, text }) =>
    console.log(`SMS to ${phone}: ${text}`),
  );
  return createServer(
    {
      settings: { ...settings, rateLimits: { ...settings.rateLimits, ...rateLimits } },
      clock: systemClock,
      logger: createLogger("warn"),
      smsGateway,
      photoStorage: createDiskPhotoStorage(getPhotoDirectory(databaseUrl)),
      translator: fakeTranslator,
    },
    {
      middleware: [
        // The browser preview runs on another port of this machine.
        cors({
          origin: (origin, allow) => allow(null, isLocalOrigin(origin)),
          exposedHeaders: ["Date", "Retry-After"],
          maxAge: 600,
        }),
        createDevRouter(smsGateway, createFakeCamera(illustrations)),
      ],
    },
  );
}

function isLocalOrigin(origin = ""): boolean {
  return (
    URL.canParse(origin) && ["localhost", LOOPBACK_HOST, HOST].includes(new URL(origin).hostname)
  );
}

function getPhotoDirectory(databaseUrl: string): string {
  return fileURLToPath(new URL(`../storage/${getDatabaseName(databaseUrl)}`, import.meta.url));
}

async function deleteData(databaseUrl: string): Promise<void> {
  await Promise.all([
    dropDatabase(databaseUrl),
    fs.rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true }),
  ]);
}

/** The listeners stay, because npm and tsx each pass a terminal's Ctrl-C on as another signal. */
function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
}

/** Ends the process with a one-line message when it cannot listen on `host` and `PORT`. */
async function requireAvailablePort(host: string): Promise<void> {
  const probe = net.createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(PORT, host), "listening");
    await once(probe.close(), "close");
  } catch (error) {
    console.error(
      getErrorCode(error) === "EADDRINUSE"
        ? `Port ${PORT} on ${host} is in use. Stop the other process or set PORT.`
        : `Cannot listen on ${host}:${PORT} (${getErrorCode(error)}). Check DEV_HOST and PORT.`,
    );
    process.exit(1);
  }
}
