import { randomUUID } from "node:crypto";
import compression from "compression";
import express, { type Express, type Request, type RequestHandler } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import type { Context } from "../context.ts";
import { ApiError } from "../domain/errors.ts";
import { serializeError } from "../logger.ts";
import { createRouteHandler } from "./createRouteHandler.ts";
import type { Route } from "./defineRoute.ts";
import { handleError } from "./handleError.ts";

/** Logs the path without its query string, which can hold coordinates, and logs no headers. */
function createRequestLogger({ logger }: Context): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: express.Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}

export function createApp(
  context: Context,
  routes: Route[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set("trust proxy", context.settings.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(context));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(compression());
  for (const handler of middleware) app.use(handler);
  for (const route of routes) app[route.method](route.path, createRouteHandler(route, context));
  app.use(() => {
    throw new ApiError("not_found", "route not found");
  });
  app.use(handleError);
  return app;
}
