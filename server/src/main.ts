import { once } from "node:events";
import { collectDefaultMetrics } from "prom-client";
import { createChatCompletionsTranslator } from "./adapters/chatCompletionsTranslator.ts";
import { createPhotoStorage } from "./adapters/createPhotoStorage.ts";
import { createKannelSmsGateway } from "./adapters/kannelSmsGateway.ts";
import { connectRedisSocketAdapter } from "./adapters/redisSocketAdapter.ts";
import { checkDatabase, checkPhotoStorage } from "./checkDependencies.ts";
import { ConfigurationError, readConfiguration, type Configuration } from "./configuration.ts";
import type { Context } from "./context.ts";
import { createServer } from "./createServer.ts";
import { getErrorCode } from "./database/errors.ts";
import { SECOND_MS, systemClock } from "./domain/time.ts";
import { jobs } from "./features/index.ts";
import { startJobs } from "./jobs.ts";
import { createLogger } from "./logger.ts";
import { createMetricsServer } from "./metrics/createMetricsServer.ts";
import { getMetrics } from "./metrics/metrics.ts";

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

function createFailureHandler(explanation: string): (error: unknown) => never {
  return (error) => {
    const reason = getErrorCode(error) ?? String(error);
    throw new ConfigurationError(`${explanation} (${reason}).`);
  };
}

/** Loopback only, whatever HOST is: the metrics need no authentication. */
async function serveMetrics(context: Context, port: number): Promise<void> {
  collectDefaultMetrics({ register: getMetrics(context).registry });
  await once(createMetricsServer(context).listen(port, "127.0.0.1"), "listening");
}

async function startServer(configuration: Configuration): Promise<void> {
  const { host, port, metricsPort, settings, kannel, photos, translator, redisUrl } = configuration;
  const logger = createLogger(configuration.logLevel);
  const shutdownController = new AbortController();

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
      photoStorage: createPhotoStorage(photos),
      translator:
        translator && createChatCompletionsTranslator(translator, shutdownController.signal),
    },
    { socketAdapter },
  );

  await checkDatabase(server.context);
  await checkPhotoStorage(
    server.context,
    "directory" in photos ? "PHOTO_DIRECTORY" : "S3_BUCKET_URL",
  );
  if (metricsPort !== null) {
    await serveMetrics(server.context, metricsPort).catch(
      createFailureHandler(`Cannot listen on METRICS_PORT ${metricsPort}`),
    );
  }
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

  if (!settings.operatorName) {
    logger.warn("OPERATOR_NAME is not set, so the privacy text names no operator");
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
