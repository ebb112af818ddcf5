import { fileURLToPath } from "node:url";
import cors from "cors";
import { createDiskPhotoStorage } from "../src/adapters/diskPhotoStorage.ts";
import { createServer } from "../src/createServer.ts";
import { applyMigrations } from "../src/database/migrate.ts";
import { getDatabaseName } from "../src/database/pool.ts";
import { systemClock } from "../src/domain/time.ts";
import { jobs } from "../src/features/index.ts";
import { startJobs } from "../src/jobs.ts";
import { loadBundledData } from "../src/loadBundledData.ts";
import { createLogger } from "../src/logger.ts";
import { createDevSettings } from "./createDevSettings.ts";
import { createSmsRouter } from "./createSmsRouter.ts";
import { createFakeSmsGateway } from "./fakeSmsGateway.ts";
import { createDatabase, LOCAL_DATABASE_URL, requireDatabaseServer } from "./localDatabase.ts";

const host = process.env.DEV_HOST || "127.0.0.1";
const port = Number(process.env.PORT || 4000);
const photoDirectory = fileURLToPath(
  new URL(`../storage/${getDatabaseName(LOCAL_DATABASE_URL)}`, import.meta.url),
);

await requireDatabaseServer();
await createDatabase(LOCAL_DATABASE_URL);
await applyMigrations(LOCAL_DATABASE_URL);

const smsGateway = createFakeSmsGateway(({ phone, text }) =>
  console.log(`SMS to ${phone}: ${text}`),
);
const server = createServer(
  {
    settings: createDevSettings(LOCAL_DATABASE_URL),
    clock: systemClock,
    logger: createLogger("warn"),
    smsGateway,
    photoStorage: createDiskPhotoStorage(photoDirectory),
    translator: null,
  },
  {
    middleware: [
      // The browser preview runs on another port of this machine.
      cors({
        origin: (origin, allow) => allow(null, isLocalOrigin(origin)),
        exposedHeaders: ["Date"],
        maxAge: 600,
      }),
      createSmsRouter(smsGateway),
    ],
  },
);

function isLocalOrigin(origin = ""): boolean {
  return (
    URL.canParse(origin) && ["localhost", "127.0.0.1", host].includes(new URL(origin).hostname)
  );
}

await loadBundledData(server.context.pool);
console.log(`API ready at ${await server.listen(port, host)}`);
startJobs(server.context, jobs);
