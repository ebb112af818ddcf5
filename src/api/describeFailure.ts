import type { TFunction } from "i18next";
import { toFailure } from "./failures";

/** The user-facing text for the `error` of a request. */
export function describeFailure(t: TFunction, error: unknown): string {
  const { code, attemptsLeft, retryAfterSeconds } = toFailure(error);
  if (code === "wrong_code" && attemptsLeft !== undefined) {
    return attemptsLeft > 0
      ? t("errors.wrongCodeWithAttempts", { count: attemptsLeft })
      : t("errors.code_attempts_exhausted");
  }
  if (code === "rate_limited" && retryAfterSeconds !== undefined) {
    return t("errors.rateLimitedFor", { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return t(`errors.${code}`);
}
