import type { Pool } from "mysql2/promise";
import {
  RateLimiterMemory,
  RateLimiterMySQL,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { executeStatement, type Database } from "./database/queries.ts";
import { ApiError } from "./domain/errors.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./domain/time.ts";

export interface RateLimit {
  points: number;
  windowMs: number;
  /** Counts in each process instead of MySQL, which saves a write on frequent reads. */
  isPerProcess?: boolean;
}

const ORDER_SMS_BUDGET_SHARE = 0.2;

/** Order messages count against both limits, so the rest of `dailyBudget` is left for codes. */
export function createSmsBudgets(
  dailyBudget: number,
): Record<"smsBudget" | "orderSmsBudget", RateLimit> {
  return {
    smsBudget: { points: dailyBudget, windowMs: DAY_MS },
    orderSmsBudget: { points: Math.floor(dailyBudget * ORDER_SMS_BUDGET_SHARE), windowMs: DAY_MS },
  };
}

export const DEFAULT_RATE_LIMITS = {
  codesPerPhone: { points: 5, windowMs: HOUR_MS },
  codesPerAddress: { points: 120, windowMs: HOUR_MS },
  ...createSmsBudgets(5000),
  orderSmsPerUser: { points: 10, windowMs: DAY_MS },
  searches: { points: 600, windowMs: HOUR_MS, isPerProcess: true },
  addressSearches: { points: 120, windowMs: MINUTE_MS, isPerProcess: true },
  interactions: { points: 600, windowMs: HOUR_MS, isPerProcess: true },
  phoneLookups: { points: 30, windowMs: HOUR_MS },
  pagesPerAddress: { points: 1200, windowMs: HOUR_MS, isPerProcess: true },
  uploads: { points: 60, windowMs: HOUR_MS },
  orders: { points: 100, windowMs: DAY_MS },
  userLookups: { points: 120, windowMs: HOUR_MS },
  reports: { points: 100, windowMs: DAY_MS },
  shopSuggestions: { points: 30, windowMs: DAY_MS },
  profileUpdates: { points: 120, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

/** Each method takes a connection from the pool, so call it outside transactions. */
export interface RateLimiter {
  /** Throws `rate_limited` when `key` has no points left. */
  consumePoint(name: RateLimitName, key: string): Promise<void>;
  refundPoint(name: RateLimitName, key: string): Promise<void>;
  getRemainingPoints(name: RateLimitName, key: string): Promise<number>;
}

export function createRateLimiter(
  pool: Pool,
  databaseName: string,
  limits: RateLimits,
): RateLimiter {
  function createCounter(name: string, limit: RateLimit): RateLimiterAbstract {
    const options = { keyPrefix: name, points: limit.points, duration: limit.windowMs / SECOND_MS };
    if (limit.isPerProcess) return new RateLimiterMemory(options);
    return new RateLimiterMySQL({
      ...options,
      storeClient: pool.pool,
      storeType: "pool",
      dbName: databaseName,
      tableName: "rate_limits",
      tableCreated: true,
    });
  }

  const counters = Object.fromEntries(
    Object.entries(limits).map(([name, limit]) => [name, createCounter(name, limit)]),
  ) as Record<RateLimitName, RateLimiterAbstract>;

  return {
    async consumePoint(name, key) {
      try {
        await counters[name].consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError("rate_limited", `rate limit "${name}" exceeded`, {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS)),
        });
      }
    },
    async refundPoint(name, key) {
      await counters[name].reward(key);
    },
    async getRemainingPoints(name, key) {
      return (await counters[name].get(key))?.remainingPoints ?? limits[name].points;
    },
  };
}

/** The per-phone code limit stays until it expires, so that deletion does not reset it. */
export async function deleteUserRateLimits(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM rate_limits WHERE `key` IN (:keys)", {
    keys: Object.keys(DEFAULT_RATE_LIMITS).map((name) => `${name}:${userId}`),
  });
}
