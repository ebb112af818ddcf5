import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";
import type { RateLimiter, RateLimitName } from "../../rateLimits.ts";
import { BUDGET_KEY, isSmsTimeout, sendSms } from "./service.ts";

export interface OrderSms {
  phone: string;
  text: string;
  /** The users whose actions the message reports. It counts against the first with points left. */
  causingUserIds: string[];
}

/** Only a `refused` message may be sent again: one that timed out may have been delivered. */
export type OrderSmsOutcome = "sent" | "refused" | "timedOut" | "overLimit";

/** Consumes a point of the first of `keys` that has one, and returns that key. */
async function consumeFirstPoint(
  rateLimiter: RateLimiter,
  name: RateLimitName,
  keys: string[],
): Promise<string | null> {
  for (const key of keys) {
    try {
      await rateLimiter.consumePoint(name, key);
      return key;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
  return null;
}

/** Sends within a causing user's limit and the orders' share of the budget. Logs a failure. */
export async function sendOrderSms(
  context: Context,
  { phone, text, causingUserIds }: OrderSms,
): Promise<OrderSmsOutcome> {
  const { rateLimiter, logger } = context;
  const userId = await consumeFirstPoint(rateLimiter, "orderSmsPerUser", causingUserIds);
  if (!userId) return "overLimit";
  if (!(await consumeFirstPoint(rateLimiter, "orderSmsBudget", [BUDGET_KEY]))) {
    await rateLimiter.refundPoint("orderSmsPerUser", userId);
    return "overLimit";
  }

  try {
    await sendSms(context, phone, text);
    return "sent";
  } catch (error) {
    logger.error({ err: error }, "order SMS failed");
    if (isSmsTimeout(error)) return "timedOut";
    await rateLimiter.refundPoint("orderSmsBudget", BUDGET_KEY);
    await rateLimiter.refundPoint("orderSmsPerUser", userId);
    return "refused";
  }
}
