import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";

export const BUDGET_KEY = "all";

/** After a timeout, unlike a refusal, the gateway may still send the message. */
export function isSmsTimeout(error: unknown): boolean {
  return error instanceof Error && (error.name === "TimeoutError" || isSmsTimeout(error.cause));
}

/**
 * Sends an SMS within the daily budget. Throws `sms_unavailable` unless the gateway accepts it.
 * Only codes may use the whole budget: any other message goes through `sendOrderSms`.
 */
export async function sendSms(
  { rateLimiter, smsGateway }: Context,
  phone: string,
  text: string,
): Promise<void> {
  try {
    await rateLimiter.consumePoint("smsBudget", BUDGET_KEY);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError("sms_unavailable", "daily SMS budget exhausted", error.options);
  }

  try {
    await smsGateway.sendSms(phone, text);
  } catch (cause) {
    if (!isSmsTimeout(cause)) await rateLimiter.refundPoint("smsBudget", BUDGET_KEY);
    throw new ApiError("sms_unavailable", "SMS gateway unavailable", { cause });
  }
}
