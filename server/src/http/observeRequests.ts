import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import { pinoHttp } from "pino-http";
import type { Context } from "../context.ts";
import { serializeError } from "../logger.ts";
import { getMetrics } from "../metrics/metrics.ts";

/** Stands in for the URL: a path can name a photo, and a query string can hold coordinates. */
function getRoutePattern(request: Request): string {
  return request.route?.path ?? "unmatched";
}

export function createRequestLogger({ logger }: Context): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
    // `req` is serialized before routing, so the pattern is logged with the response.
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode, req }: Response) => ({ statusCode, route: getRoutePattern(req) }),
      err: serializeError,
    },
  });
}

export function createRequestTimer(context: Context): RequestHandler {
  const { requestDuration } = getMetrics(context);
  return (request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.on("finish", () => {
      stopTimer({
        method: request.method,
        route: getRoutePattern(request),
        status: response.statusCode,
      });
    });
    next();
  };
}
