import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { Server as SocketServer } from "socket.io";
import type { Context, Dependencies } from "./context.ts";
import { createPool, getDatabaseName } from "./database/pool.ts";
import { routes } from "./features/index.ts";
import { createApp } from "./http/createApp.ts";
import { createRateLimiter } from "./rateLimits.ts";
import { authenticateSockets } from "./realtime/authenticateSockets.ts";
import { createRealtime } from "./realtime/realtime.ts";

// Clients send nothing over the socket but the handshake.
const MAX_SOCKET_MESSAGE_BYTES = 4096;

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
}

export function createServer(
  dependencies: Dependencies,
  { middleware = [] }: ServerOptions = {},
): Server {
  const { databaseUrl, rateLimits } = dependencies.settings;
  const pool = createPool(databaseUrl);
  const io = new SocketServer({ serveClient: false, maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES });
  const context: Context = {
    ...dependencies,
    pool,
    rateLimiter: createRateLimiter(pool, getDatabaseName(databaseUrl), rateLimits),
    realtime: createRealtime(io),
  };
  const httpServer = http.createServer(createApp(context, routes, middleware));
  authenticateSockets(io, context);
  io.attach(httpServer);

  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening");
      return `http://${host}:${(httpServer.address() as AddressInfo).port}`;
    },
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
