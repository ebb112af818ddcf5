import { randomUUID } from "node:crypto";
import { createChatCompletionsTranslator } from "./adapters/chatCompletionsTranslator.ts";
import { createDiskPhotoStorage } from "./adapters/diskPhotoStorage.ts";
import { createKannelSmsGateway } from "./adapters/kannelSmsGateway.ts";
import { connectRedisSocketAdapter } from "./adapters/redisSocketAdapter.ts";
import { createS3PhotoStorage } from "./adapters/s3PhotoStorage.ts";
import { ConfigurationError, readConfiguration, type Configuration } from "./configuration.ts";
import type { Context } from "./context.ts";
import { createServer } from "./createServer.ts";
import { describeDatabaseFailure } from "./database/describeDatabaseFailure.ts";
import { getErrorCode } from "./database/errors.ts";
import { hasPendingMigrations } from "./database/migrate.ts";
import { SECOND_MS, systemClock } from "./domain/time.ts";
import { jobs } from "./features/index.ts";
import { startJobs } from "./jobs.ts";
import { createLogger } from "./logger.ts";

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

function createFailureHandler(explanation: string): (error: unknown) => never {
  return (error) => {
    const reason = getErrorCode(error) ?? String(error);
    throw new ConfigurationError(`${explanation} (${reason}).`);
  };
}

async function checkDatabase({ pool, settings: { databaseUrl } }: Context): Promise<void> {
  const isOutdated = await hasPendingMigrations(pool, databaseUrl).catch((error: unknown) => {
    const description = describeDatabaseFailure(databaseUrl, error);
    throw description ? new ConfigurationError(description) : error;
  });
  if (isOutdated) {
    throw new ConfigurationError("The database has pending migrations. Run `npm run migrate`.");
  }
}

async function checkPhotoStorage({ photoStorage }: Context): Promise<void> {
  const fileName = `${randomUUID()}.check`;
  await photoStorage.writeFile(fileName, Buffer.from("write check"));
  await photoStorage.deleteFile(fileName);
}

async function startServer(configuration: Configuration): Promise<void> {
  const { host, port, settings, kannel, photos, translator, redisUrl } = configuration;
  const logger = createLogger(configuration.logLevel);
  const shutdownController = new AbortController();
  const isDiskStorage = "directory" in photos;

  const socketAdapter = redisUrl
    ? await connectRedisSocketAdapter(redisUrl, logger).catch(
        createFailureHandler("Cannot connect to REDIS_URL"),
      )
    : undefined;
  const server = createServer(
    {
      settings,
      logger,
      clock: systemClock,
      smsGateway: createKannelSmsGateway(kannel),
      photoStorage: isDiskStorage
        ? createDiskPhotoStorage(photos.directory)
        : createS3PhotoStorage(photos),
      translator:
        translator && createChatCompletionsTranslator(translator, shutdownController.signal),
    },
    { socketAdapter },
  );

  await checkDatabase(server.context);
  await checkPhotoStorage(server.context).catch(
    createFailureHandler(`Cannot write to ${isDiskStorage ? "PHOTO_DIRECTORY" : "S3_BUCKET_URL"}`),
  );
  const url = await server
    .listen(port, host)
    .catch(createFailureHandler(`Cannot listen on HOST ${host} and PORT ${port}`));
  const stopJobs = startJobs(server.context, jobs);

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    if (shutdownController.signal.aborted) return;
    logger.info({ signal }, "shutting down");
    shutdownController.abort();
    setTimeout(() => {
      logger.error(`shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await stopJobs();
    await server.close();
    process.exit(0);
  }

  process.on("SIGTERM", stopServer).on("SIGINT", stopServer);
  logger.info({ url, hasTranslator: translator !== null }, "listening");
}

try {
  await startServer(readConfiguration(process.env));
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
