import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { computeKeyedHash } from "../../domain/hashing.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { attachSuspensions, detachSuspensions, selectSuspensions } from "./repository.ts";

const RETENTION_MS = 365 * DAY_MS;

type AccountPhone = { id: string; phone: string };

function computePhoneHash({ settings }: Context, phone: string): string {
  return computeKeyedHash(settings.secret, `suspension:${phone}`);
}

/** Guards orders, reviews, reports and shop suggestions. The caller holds the lock on `userId`. */
export async function requireActiveAccount(transaction: Database, userId: string): Promise<void> {
  const suspensions = await selectSuspensions(transaction, userId);
  if (suspensions.some(({ scope }) => scope === "account")) {
    throw new ApiError("account_suspended", "account is suspended by a moderator");
  }
}

/** Keeps the suspensions of an account that is being deleted, under a keyed hash of its phone. */
export function retainSuspensions(
  transaction: Database,
  context: Context,
  { id, phone }: AccountPhone,
): Promise<void> {
  return detachSuspensions(transaction, {
    userId: id,
    phoneHash: computePhoneHash(context, phone),
    expiresAt: addMilliseconds(context.clock.now(), RETENTION_MS),
  });
}

/** Applies to an account the suspensions retained from a deleted one with the same phone. */
export function inheritSuspensions(
  transaction: Database,
  context: Context,
  { id, phone }: AccountPhone,
): Promise<void> {
  return attachSuspensions(transaction, {
    userId: id,
    phoneHash: computePhoneHash(context, phone),
    now: context.clock.now(),
  });
}
