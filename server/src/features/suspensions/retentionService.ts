import type { Database } from "../../database/queries.ts";
import { computeKeyedHash } from "../../domain/hashing.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { lockUsers } from "../account/lockRepository.ts";
import {
  insertRetainedPhone,
  selectUnclaimedPhones,
  updatePhoneHolder,
} from "./retentionRepository.ts";
import { setSuspensionExpiry, transferSuspensions } from "./repository.ts";

const RETENTION_MS = 365 * DAY_MS;

interface PhoneRequest {
  userId: string;
  phone: string;
  secret: string;
  now: Date;
}

/** Stored hashes depend on the prefix, which keeps them apart from those of sign-in codes. */
function computePhoneHash({ secret, phone }: PhoneRequest): string {
  return computeKeyedHash(secret, `suspension:${phone}`);
}

/**
 * Keeps a keyed hash of the phone of an account that is being deleted, so that its suspensions,
 * other users' blocks of it and the reports about it reach the next account with that number.
 */
export async function retainPhone(transaction: Database, request: PhoneRequest): Promise<void> {
  const { userId, now } = request;
  const expiresAt = addMilliseconds(now, RETENTION_MS);
  await insertRetainedPhone(transaction, {
    userId,
    phoneHash: computePhoneHash(request),
    expiresAt,
  });
  await setSuspensionExpiry(transaction, userId, expiresAt);
}

/** Makes a new account the holder of what deleted accounts with its phone have left. */
export async function claimRetainedPhone(
  transaction: Database,
  request: PhoneRequest,
): Promise<void> {
  const { userId, now } = request;
  const phoneHash = computePhoneHash(request);
  const phones = await selectUnclaimedPhones(transaction, { userId, phoneHash, now });
  if (!phones[0]) return;

  // A decision on a deleted account takes the same lock, so its suspension is not left behind.
  const deletedUserIds = phones.map((phone) => phone.user_id);
  await lockUsers(transaction, deletedUserIds);
  await transferSuspensions(transaction, { previousId: phones[0].holder_id, userId, now });
  await updatePhoneHolder(transaction, deletedUserIds, userId);
}
