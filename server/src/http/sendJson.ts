import { gzipSync } from "node:zlib";
import type { Response } from "express";

const MIN_COMPRESSED_LENGTH = 1024;

/**
 * Bodies are at most one page of rows. At that size, compressing synchronously costs the event
 * loop less than a zlib stream and its calls to the thread pool.
 */
export function sendJson(response: Response, body: unknown): void {
  const json = JSON.stringify(body);
  response.type("json").vary("Accept-Encoding");
  if (json.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings("gzip")) {
    response.set("Content-Encoding", "gzip").send(gzipSync(json));
  } else {
    response.send(json);
  }
}
