import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Context } from "../context.ts";
import { ApiError } from "../domain/errors.ts";
import { createAppVersionCheck } from "../features/support/appVersion.ts";
import { createRouteHandler } from "./createRouteHandler.ts";
import type { Route } from "./defineRoute.ts";
import { handleError } from "./handleError.ts";
import { createRequestLogger, createRequestTimer } from "./observeRequests.ts";

/** A list loads dozens of photos, so they omit the 700 bytes of headers that only documents need. */
function createSecurityHeaders(): RequestHandler {
  const setAllHeaders = helmet();
  return (request, response, next) => {
    if (!request.path.startsWith("/photos/")) return setAllHeaders(request, response, next);
    response.set("X-Content-Type-Options", "nosniff");
    next();
  };
}

export function createApp(
  context: Context,
  routes: Route[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set("trust proxy", context.settings.trustedProxyCount);
  app.set("etag", false);
  app.disable("x-powered-by");

  app.use(createRequestLogger(context));
  app.use(createRequestTimer(context));
  app.use(createSecurityHeaders());
  app.use(compression());
  for (const handler of middleware) app.use(handler);
  app.use(createAppVersionCheck(context.settings.mobileApp.minVersion));
  for (const route of routes) app[route.method](route.path, createRouteHandler(route, context));
  app.use(() => {
    throw new ApiError("not_found", "route not found");
  });
  app.use(handleError);
  return app;
}
