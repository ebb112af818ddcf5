import { setTimeout } from "node:timers/promises";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { SECOND_MS } from "../../domain/time.ts";
import { selectAccount } from "../account/repository.ts";
import { lockAccountWithUsers } from "../account/userLocks.ts";
import { redeemCode } from "../auth/codeService.ts";
import { selectOpenOrders } from "../orders/repository.ts";
import type { OrderReference } from "../orders/schemas.ts";
import { cancelOpenOrders } from "../orders/service.ts";
import { purgePhotos } from "../photos/service.ts";
import { syncReportedTargets } from "../reports/reportedTargets.ts";
import { syncJobPhotos } from "../reviews/repository.ts";
import { syncSearchEntries } from "../search/searchEntries.ts";
import {
  eraseUserData,
  lockWorkerProfiles,
  selectReportTargetIds,
  selectReviewedWorkerIds,
} from "./repository.ts";

const PURGE_TIMEOUT_MS = 2 * SECOND_MS;

/** The users whose orders or profiles the deletion of `userId` changes. */
async function selectAffectedUserIds(database: Database, userId: string): Promise<string[]> {
  const placedOrders = await selectOpenOrders(database, "client", userId);
  const receivedOrders = await selectOpenOrders(database, "worker", userId);
  return [
    ...placedOrders.map((order) => order.worker_id),
    ...receivedOrders.map((order) => order.client_id),
    ...(await selectReviewedWorkerIds(database, userId)),
  ];
}

/** Returns the orders that it cancelled. */
async function eraseAccount(
  transaction: Database,
  { settings, clock }: Context,
  userId: string,
): Promise<OrderReference[]> {
  await lockAccountWithUsers(transaction, userId, await selectAffectedUserIds(transaction, userId));
  const reviewedWorkerIds = await selectReviewedWorkerIds(transaction, userId);
  await lockWorkerProfiles(transaction, [userId, ...reviewedWorkerIds]);

  const now = clock.now();
  const cancelledOrders = [
    ...(await cancelOpenOrders(transaction, "client", userId, now)),
    ...(await cancelOpenOrders(transaction, "worker", userId, now)),
  ];
  // The per-phone code limit stays until it expires, so that deletion does not reset it.
  const rateLimitKeys = Object.keys(settings.rateLimits).map((name) => `${name}:${userId}`);
  const reportTargetIds = await selectReportTargetIds(transaction, userId);
  await eraseUserData(transaction, { userId, rateLimitKeys, now });
  await syncSearchEntries(transaction, userId);
  for (const workerId of reviewedWorkerIds) await syncJobPhotos(transaction, workerId);
  await syncReportedTargets(transaction, reportTargetIds);
  return cancelledOrders;
}

export async function deleteAccount(context: Context, userId: string, code: string): Promise<void> {
  const { pool, realtime, logger } = context;
  const { phone } = await selectAccount(pool, userId);
  const cancelledOrders = await redeemCode(context, { phone, code }, (transaction) =>
    eraseAccount(transaction, context, userId),
  );
  realtime.disconnectUser(userId);
  for (const order of cancelledOrders) realtime.publishOrderEvent("order:cancelled", order);

  // The photos are no longer served, and the purge job retries, so slow storage delays no response.
  const purge = purgePhotos(context).catch((error: unknown) =>
    logger.error({ err: error }, "photo purge failed"),
  );
  await Promise.race([purge, setTimeout(PURGE_TIMEOUT_MS, undefined, { ref: false })]);
}
