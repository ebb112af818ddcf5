import {
  circuitBreaker,
  ConsecutiveBreaker,
  handleWhen,
  isBrokenCircuitError,
  type CircuitBreakerPolicy,
} from "cockatiel";
import { LRUCache } from "lru-cache";
import type { Context } from "../../context.ts";
import { SECOND_MS } from "../../domain/time.ts";

export const BREAKER_COOLDOWN_MS = 30 * SECOND_MS;
export const MAX_CONCURRENT_TRANSLATIONS = 4;
export const TRANSLATOR_FAILURE_THRESHOLD = 5;
// Lower, so that readers of one untranslatable text do not open the breaker for all texts.
export const TEXT_FAILURE_THRESHOLD = 2;
const MAX_TRACKED_TEXTS = 1000;

export interface TranslationScheduler {
  hasCapacity(): boolean;
  /**
   * Runs `translate`, or joins the run in progress for `key`. Resolves to null when it fails, and
   * at once when the translator is busy or failing: nothing is queued.
   */
  runTranslation(key: string, translate: () => Promise<string>): Promise<string | null>;
}

/** A call that another open breaker refused does not count as a failure. */
function createBreaker(failureThreshold: number): CircuitBreakerPolicy {
  return circuitBreaker(
    handleWhen((error) => !isBrokenCircuitError(error)),
    { halfOpenAfter: BREAKER_COOLDOWN_MS, breaker: new ConsecutiveBreaker(failureThreshold) },
  );
}

export function createTranslationScheduler({ logger }: Context): TranslationScheduler {
  const runs = new Map<string, Promise<string | null>>();
  const translatorBreaker = createBreaker(TRANSLATOR_FAILURE_THRESHOLD);
  const textBreakers = new LRUCache<string, CircuitBreakerPolicy>({
    max: MAX_TRACKED_TEXTS,
    memoMethod: () => createBreaker(TEXT_FAILURE_THRESHOLD),
  });

  function hasCapacity(): boolean {
    return runs.size < MAX_CONCURRENT_TRANSLATIONS;
  }

  async function executeRun(key: string, translate: () => Promise<string>): Promise<string | null> {
    try {
      return await textBreakers.memo(key).execute(() => translatorBreaker.execute(translate));
    } catch (error) {
      if (!isBrokenCircuitError(error)) logger.warn({ err: error }, "translation failed");
      return null;
    }
  }

  return {
    hasCapacity,
    async runTranslation(key, translate) {
      if (!runs.has(key) && hasCapacity()) {
        runs.set(
          key,
          executeRun(key, translate).finally(() => runs.delete(key)),
        );
      }
      return runs.get(key) ?? null;
    },
  };
}
