import type { NextFunction, Request, Response } from "express";
import { isDatabaseUnavailable } from "../database/errors.ts";
import { ApiError, ERROR_STATUSES } from "../domain/errors.ts";
import { renderErrorPage } from "./pages/renderErrorPage.ts";

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError("malformed_request", "path is not valid");
  if (isDatabaseUnavailable(error)) {
    return new ApiError("database_unavailable", "database unavailable");
  }
  return new ApiError("internal_error", "internal error");
}

/** The one place where a failure becomes a response. */
export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const { code, message, options } = toApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) request.log.error({ err: error }, "request failed");
  if (options.retryAfterSeconds) response.set("Retry-After", String(options.retryAfterSeconds));
  if (response.locals.pageLocale) {
    response
      .status(status)
      .send(renderErrorPage(request.method, status, response.locals.pageLocale));
    return;
  }
  response.status(status).json({
    error: {
      code,
      message,
      field: options.field,
      attempts_left: options.attemptsLeft,
      retry_after_seconds: options.retryAfterSeconds,
    },
  });
}
