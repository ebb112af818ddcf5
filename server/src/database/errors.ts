const UNAVAILABILITY_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
  "POOL_ENQUEUELIMIT",
  "PROTOCOL_CONNECTION_LOST",
  "ER_CON_COUNT_ERROR",
  "ER_LOCK_DEADLOCK",
  "ER_LOCK_WAIT_TIMEOUT",
  "ER_OPTION_PREVENTS_STATEMENT",
  "ER_QUERY_INTERRUPTED",
  "ER_RECORD_FILE_FULL",
  "ER_SERVER_SHUTDOWN",
]);

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error ? String(error.code) : undefined;
}

/** Whether the same statement could succeed later. mysql2 marks a lost connection as `fatal`. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const isFatal = error instanceof Error && "fatal" in error && error.fatal === true;
  return isFatal || UNAVAILABILITY_CODES.has(getErrorCode(error) ?? "");
}
