import type { RequestHandler } from "express";
import { ApiError } from "../../domain/errors.ts";

export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

/** An outdated app still learns where to update, and still signs out. */
const EXEMPT_PATHS = ["/support", "/auth/sign-out"];

/** Refuses a request whose X-App-Version is below `minVersion`. One without the header passes. */
export function createAppVersionCheck(minVersion: string | null): RequestHandler {
  return (request, _response, next) => {
    const version = request.get("X-App-Version") ?? "";
    const isOutdated =
      minVersion !== null &&
      APP_VERSION_PATTERN.test(version) &&
      version.localeCompare(minVersion, "en", { numeric: true }) < 0;
    if (isOutdated && !EXEMPT_PATHS.includes(request.path)) {
      throw new ApiError("update_required", `app version ${version} is below ${minVersion}`);
    }
    next();
  };
}
