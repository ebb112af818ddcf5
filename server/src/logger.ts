import { pino, type DestinationStream, type Level, type Logger } from "pino";

/** Omits the message of a database error, which quotes values, and of a file error, which names a photo. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    message: "sqlState" in error || "path" in error ? undefined : error.message,
    stack: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: Level | "silent", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
