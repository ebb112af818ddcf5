import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { Server as SocketServer } from "socket.io";
import type { SocketAdapter } from "./adapters/redisSocketAdapter.ts";
import type { Context, Dependencies } from "./context.ts";
import { getDatabaseName } from "./database/connectionOptions.ts";
import { createServerPool } from "./database/pool.ts";
import { SECOND_MS } from "./domain/time.ts";
import { routes } from "./features/index.ts";
import { createApp } from "./http/createApp.ts";
import { getMetrics } from "./metrics/metrics.ts";
import { createRateLimiter } from "./rateLimits.ts";
import { authenticateSockets } from "./realtime/authenticateSockets.ts";
import { createRealtime } from "./realtime/realtime.ts";
import { sendLatestNotice } from "./realtime/sendLatestNotice.ts";

// Clients send nothing over the socket but the handshake.
const MAX_SOCKET_MESSAGE_BYTES = 4096;
// Longer than a reverse proxy's usual 60 s, so the proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
// A connection that has sent no token by then is closed.
const SOCKET_HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
const DRAIN_INTERVAL_MS = 50;

export interface Server {
  context: Context;
  /** Resolves to the server's base URL. */
  listen(port: number, host: string): Promise<string>;
  /** Waits for requests in progress, then closes the database pool. */
  close(): Promise<void>;
}

interface ServerOptions {
  /** Runs before the routes. */
  middleware?: RequestHandler[];
  /** Carries socket events between instances. */
  socketAdapter?: SocketAdapter;
  /** How long a request waits for an unresponsive database before it is answered with 503. */
  databaseTimeoutMs?: number;
}

export function createServer(
  dependencies: Dependencies,
  { middleware = [], socketAdapter, databaseTimeoutMs = 10 * SECOND_MS }: ServerOptions = {},
): Server {
  const { databaseUrl, rateLimits } = dependencies.settings;
  const pool = createServerPool(databaseUrl, databaseTimeoutMs);
  const io = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    connectTimeout: SOCKET_HANDSHAKE_TIMEOUT_MS,
  });
  if (socketAdapter) io.adapter(socketAdapter);
  const context: Context = {
    ...dependencies,
    pool,
    rateLimiter: createRateLimiter(pool, getDatabaseName(databaseUrl), rateLimits),
    realtime: createRealtime(io),
  };
  const httpServer = http.createServer(createApp(context, routes, middleware));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  authenticateSockets(io, context);
  io.on("connection", (socket) => void sendLatestNotice(context, socket));
  io.attach(httpServer);

  const { poolWaits, sockets } = getMetrics(context);
  pool.pool.on("enqueue", () => poolWaits.inc());
  io.on("connection", (socket) => {
    sockets.inc();
    socket.on("disconnect", () => sockets.dec());
  });

  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening");
      return `http://${host}:${(httpServer.address() as AddressInfo).port}`;
    },
    async close() {
      // Node closes only the connections that are idle now, not those that become idle later.
      const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
      await io.close();
      clearInterval(timer);
      await pool.end().catch((error: unknown) => {
        context.logger.warn({ err: error }, "database connections did not close cleanly");
      });
    },
  };
}
