import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";

const BUDGET_KEY = "all";

/** Sends an SMS within the daily budget. Throws `sms_unavailable` when it was not sent. */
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
    await rateLimiter.refundPoint("smsBudget", BUDGET_KEY);
    throw new ApiError("sms_unavailable", "SMS gateway unavailable", { cause });
  }
}
