import { SECOND_MS, type Clock } from "../../domain/time.ts";

export const BREAKER_COOLDOWN_MS = 30 * SECOND_MS;

export interface CircuitBreaker {
  /** An open breaker admits no call. */
  isOpen(): boolean;
  recordSuccess(): void;
  recordFailure(): void;
}

/** Opens for a cooldown at `failureThreshold` consecutive failures, and at each further one. */
export function createCircuitBreaker(clock: Clock, failureThreshold: number): CircuitBreaker {
  let failureCount = 0;
  let lastFailureMs = 0;
  return {
    isOpen: () =>
      failureCount >= failureThreshold &&
      clock.now().getTime() < lastFailureMs + BREAKER_COOLDOWN_MS,
    recordSuccess() {
      failureCount = 0;
    },
    recordFailure() {
      failureCount += 1;
      lastFailureMs = clock.now().getTime();
    },
  };
}
