import { randomInt } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { getClientNetwork } from "../../domain/clientNetwork.ts";
import { ApiError } from "../../domain/errors.ts";
import { computeKeyedHash } from "../../domain/hashing.ts";
import type { Language, Script } from "../../domain/language.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/time.ts";
import { getMetrics } from "../../metrics/metrics.ts";
import { isSmsTimeout, sendSms } from "../sms/service.ts";
import { formatSmsText } from "../sms/smsTexts.ts";
import {
  deleteCode,
  incrementAttemptCount,
  insertCode,
  lockCode,
  type CodeRow,
} from "./codeRepository.ts";
import { CODE_LENGTH, type CodePurpose } from "./schemas.ts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

export async function requestCode(
  context: Context,
  request: {
    phone: string;
    purpose?: CodePurpose;
    language: Language;
    script?: Script;
    clientAddress: string;
  },
): Promise<void> {
  const { settings, rateLimiter } = context;
  const { number: phone, country } = requireValidPhone(request.phone);
  if (!country || !settings.smsCountries.includes(country)) {
    throw new ApiError("country_not_supported", "SMS cannot be sent to this country");
  }

  const phoneHash = computeKeyedHash(settings.secret, phone);
  const networkHash = computeKeyedHash(settings.secret, getClientNetwork(request.clientAddress));
  await rateLimiter.consumePoint("codesPerAddress", networkHash);
  await rateLimiter.consumePoint("codesPerPhone", phoneHash);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  function storeCode(resetsAttempts: boolean): Promise<void> {
    const now = context.clock.now();
    return insertCode(context.pool, {
      phoneHash,
      codeHash: computeKeyedHash(settings.secret, `${phone}:${code}`),
      now,
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
      resetsAttempts,
    });
  }

  try {
    await sendSms(context, phone, formatSmsText(request.purpose ?? "sign_in", request, code));
  } catch (error) {
    await rateLimiter.refundPoint("codesPerPhone", phoneHash);
    // The SMS may still arrive, but a refunded request must not grant a new set of attempts. It
    // used the budget, so only a refusal is refunded to the address.
    if (isSmsTimeout(error)) await storeCode(false);
    else await rateLimiter.refundPoint("codesPerAddress", networkHash);
    throw error;
  }
  await storeCode(true);
  if (request.purpose !== "account_deletion") getMetrics(context).codesSent.inc();
}

export function createCodeExpiredError(): ApiError {
  return new ApiError("code_expired", "code is expired, used or was never requested");
}

function matchesStoredCode(stored: CodeRow, codeHash: string, now: Date): boolean {
  const isPreviousValid = stored.previous_expires_at !== null && stored.previous_expires_at > now;
  return (
    codeHash === stored.code_hash || (isPreviousValid && codeHash === stored.previous_code_hash)
  );
}

/**
 * Runs `action` in a transaction that has locked the row of `phone` (E.164) and matched `code` to
 * it. A wrong code commits its attempt before the error is thrown.
 */
export async function runWithVerifiedCode<Result>(
  { pool, clock, settings }: Context,
  { phone, code }: { phone: string; code: string },
  action: (transaction: Database, stored: CodeRow) => Promise<Result>,
): Promise<Result> {
  const phoneHash = computeKeyedHash(settings.secret, phone);
  const codeHash = computeKeyedHash(settings.secret, `${phone}:${code}`);

  const outcome = await runInTransaction(pool, async (transaction) => {
    const stored = await lockCode(transaction, phoneHash);
    if (!stored || stored.expires_at <= clock.now()) throw createCodeExpiredError();
    if (stored.attempt_count >= MAX_CODE_ATTEMPTS) {
      throw new ApiError("code_attempts_exhausted", "no attempts left for this code");
    }
    if (matchesStoredCode(stored, codeHash, clock.now())) return action(transaction, stored);

    await incrementAttemptCount(transaction, phoneHash);
    return new ApiError("wrong_code", "code is wrong", {
      attemptsLeft: MAX_CODE_ATTEMPTS - stored.attempt_count - 1,
    });
  });

  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** Runs `action` in the transaction that deletes the code, so the code stays valid if it fails. */
export function redeemCode<Result>(
  context: Context,
  credentials: { phone: string; code: string },
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runWithVerifiedCode(context, credentials, async (transaction, stored) => {
    if (stored.session_seed !== null) throw createCodeExpiredError();
    await deleteCode(transaction, stored.phone_hash);
    return action(transaction);
  });
}
