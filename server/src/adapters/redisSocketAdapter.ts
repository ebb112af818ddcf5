import { createAdapter } from "@socket.io/redis-streams-adapter";
import type { Logger } from "pino";
import { createClient } from "redis";
import { SECOND_MS } from "../domain/time.ts";

const RECONNECT_DELAY_MS = SECOND_MS;
// The adapter publishes before it delivers to local sockets, so this is their delay without Redis.
const OFFLINE_COMMAND_TIMEOUT_MS = 2 * SECOND_MS;

export type SocketAdapter = ReturnType<typeof createAdapter>;

/** Rejects when the first connection fails. Later failures are retried without limit. */
export async function connectRedisSocketAdapter(
  url: string,
  logger: Logger,
): Promise<SocketAdapter> {
  let hasConnected = false;
  const client = createClient({
    url,
    commandOptions: { timeout: OFFLINE_COMMAND_TIMEOUT_MS },
    socket: { reconnectStrategy: (_retries, cause) => (hasConnected ? RECONNECT_DELAY_MS : cause) },
  });
  client.on("error", (error: unknown) => logger.error({ err: error }, "Redis connection failed"));
  await client.connect();
  hasConnected = true;
  return createAdapter(client);
}
