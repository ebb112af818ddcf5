import { setTimeout } from "node:timers/promises";
import type { Context } from "../../context.ts";
import { SECOND_MS } from "../../domain/time.ts";
import { selectAccount, selectUserIdByPhone } from "../account/repository.ts";
import { redeemCode, runWithVerifiedCode } from "../auth/codeService.ts";
import { purgePhotos } from "../photos/purgeService.ts";
import { eraseAccount } from "./erasureService.ts";
import { logDeletion } from "./logService.ts";

const STORAGE_TIMEOUT_MS = 2 * SECOND_MS;

export async function deleteAccount(context: Context, userId: string, code: string): Promise<void> {
  const { pool, settings, clock, realtime, logger } = context;
  const { phone } = await selectAccount(pool, userId);
  const cancelledOrders = await redeemCode(context, { phone, code }, (transaction) =>
    eraseAccount(transaction, userId, { secret: settings.secret, now: clock.now() }),
  );
  realtime.disconnectUser(userId);
  for (const order of cancelledOrders) realtime.publishOrderEvent("order:cancelled", order);

  // The photos are no longer served, and jobs retry both steps, so slow storage delays no response.
  const storageSteps = [logDeletion(context, userId), purgePhotos(context)].map((step) =>
    step.catch((error: unknown) => logger.error({ err: error }, "storage step of deletion failed")),
  );
  await Promise.race([
    Promise.all(storageSteps),
    setTimeout(STORAGE_TIMEOUT_MS, undefined, { ref: false }),
  ]);
}

/** Deletes the account of `phone` (E.164), if it has one. The outcome is the same if it has none. */
export async function deleteAccountByPhone(
  context: Context,
  credentials: { phone: string; code: string },
): Promise<void> {
  // The lookup follows the check, so that the time to refuse a wrong code reveals nothing either.
  const userId = await runWithVerifiedCode(context, credentials, (transaction) =>
    selectUserIdByPhone(transaction, credentials.phone),
  );
  if (userId) await deleteAccount(context, userId, credentials.code);
  else await redeemCode(context, credentials, async () => undefined);
}
