import { ENUMS } from "./generated/constraints";

type ServerErrorCode = (typeof ENUMS.ErrorCode)[number];

type FailureCode = ServerErrorCode | "network" | "timeout";

export interface ApiFailure {
  code: FailureCode;
  /** The request field that the text filter refused. */
  field?: string;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
}

interface ErrorBody {
  error?: { code?: string; field?: string; attempts_left?: number; retry_after_seconds?: number };
}

/** An unknown code, or a proxy's own error page, counts as `internal_error`. */
export function parseErrorBody(body: unknown): ApiFailure {
  const error = (body as ErrorBody | null)?.error;
  return {
    code: ENUMS.ErrorCode.find((code) => code === error?.code) ?? "internal_error",
    field: error?.field,
    attemptsLeft: error?.attempts_left,
    retryAfterSeconds: error?.retry_after_seconds,
  };
}

/** Narrows the `error` of a query or mutation, which can also be a serialized exception. */
export function toFailure(error: unknown): ApiFailure {
  const { code } = (error ?? {}) as { code?: string };
  const isKnown = [...ENUMS.ErrorCode, "network", "timeout"].includes(code ?? "");
  return isKnown ? (error as ApiFailure) : { code: "internal_error" };
}

export function hasFailureCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error != null && codes.includes(toFailure(error).code);
}

/** Whether the server may have applied a write although its request failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasFailureCode(error, "network", "timeout", "internal_error", "database_unavailable");
}
