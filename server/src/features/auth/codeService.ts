import { randomInt } from "node:crypto";
import type { PhoneNumber } from "libphonenumber-js/max";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { computeKeyedHash } from "../../domain/hashing.ts";
import type { Language } from "../../domain/language.ts";
import { parsePhone } from "../../domain/phone.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/time.ts";
import { isSmsTimeout, sendSms } from "../sms/service.ts";
import { formatCodeMessage } from "./codeMessage.ts";
import {
  addUnconfirmedCode,
  deleteCode,
  incrementAttemptCount,
  lockCode,
  replaceCode,
} from "./codeRepository.ts";
import { CODE_LENGTH } from "./schemas.ts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

export function requireValidPhone(input: string): PhoneNumber {
  const phone = parsePhone(input);
  if (!phone) throw new ApiError("invalid_phone", "phone is not a valid number");
  return phone;
}

export async function requestCode(
  context: Context,
  request: { phone: string; language: Language; clientAddress: string },
): Promise<void> {
  const { settings, rateLimiter } = context;
  const { number: phone, country } = requireValidPhone(request.phone);
  if (!country || !settings.smsCountries.includes(country)) {
    throw new ApiError("country_not_supported", "SMS cannot be sent to this country");
  }

  const phoneHash = computeKeyedHash(settings.secret, phone);
  await rateLimiter.consumePoint(
    "codesPerAddress",
    computeKeyedHash(settings.secret, request.clientAddress),
  );
  await rateLimiter.consumePoint("codesPerPhone", phoneHash);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const codeHash = computeKeyedHash(settings.secret, `${phone}:${code}`);
  try {
    await sendSms(context, phone, formatCodeMessage(code, request.language));
  } catch (error) {
    await rateLimiter.refundPoint("codesPerPhone", phoneHash);
    if (isSmsTimeout(error)) await addUnconfirmedCode(context.pool, { phoneHash, codeHash });
    throw error;
  }

  // Stored only after sending: a refunded request must not grant a new set of attempts.
  await replaceCode(context.pool, {
    phoneHash,
    codeHash,
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  });
}

/**
 * Runs `action` in the transaction that uses up the code of `phone` (E.164), so the code stays valid
 * if `action` fails. A wrong code commits its attempt before the error is thrown.
 */
export async function redeemCode<Result>(
  { pool, clock, settings }: Context,
  { phone, code }: { phone: string; code: string },
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const phoneHash = computeKeyedHash(settings.secret, phone);

  const outcome = await runInTransaction(pool, async (transaction) => {
    const stored = await lockCode(transaction, phoneHash);
    if (!stored || stored.expires_at <= clock.now()) {
      throw new ApiError("code_expired", "code is expired, used or was never requested");
    }
    if (stored.attempt_count >= MAX_CODE_ATTEMPTS) {
      throw new ApiError("code_attempts_exhausted", "no attempts left for this code");
    }
    const codeHash = computeKeyedHash(settings.secret, `${phone}:${code}`);
    if (codeHash !== stored.code_hash && codeHash !== stored.unconfirmed_code_hash) {
      await incrementAttemptCount(transaction, phoneHash);
      return new ApiError("wrong_code", "code is wrong", {
        attemptsLeft: MAX_CODE_ATTEMPTS - stored.attempt_count - 1,
      });
    }
    await deleteCode(transaction, phoneHash);
    return action(transaction);
  });

  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
