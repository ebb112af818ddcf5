import { LRUCache } from "lru-cache";
import type { Context } from "../../context.ts";
import { createCircuitBreaker, type CircuitBreaker } from "./circuitBreaker.ts";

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

export function createTranslationScheduler({ clock, logger }: Context): TranslationScheduler {
  const runs = new Map<string, Promise<string | null>>();
  const translatorBreaker = createCircuitBreaker(clock, TRANSLATOR_FAILURE_THRESHOLD);
  const textBreakers = new LRUCache<string, CircuitBreaker>({
    max: MAX_TRACKED_TEXTS,
    memoMethod: () => createCircuitBreaker(clock, TEXT_FAILURE_THRESHOLD),
  });

  function hasCapacity(): boolean {
    return runs.size < MAX_CONCURRENT_TRANSLATIONS && !translatorBreaker.isOpen();
  }

  async function executeRun(key: string, translate: () => Promise<string>): Promise<string | null> {
    try {
      const text = await translate();
      translatorBreaker.recordSuccess();
      textBreakers.delete(key);
      return text;
    } catch (error) {
      translatorBreaker.recordFailure();
      textBreakers.memo(key).recordFailure();
      logger.warn({ err: error }, "translation failed");
      return null;
    }
  }

  return {
    hasCapacity,
    async runTranslation(key, translate) {
      if (!runs.has(key) && hasCapacity() && !textBreakers.get(key)?.isOpen()) {
        runs.set(
          key,
          executeRun(key, translate).finally(() => runs.delete(key)),
        );
      }
      return runs.get(key) ?? null;
    },
  };
}
