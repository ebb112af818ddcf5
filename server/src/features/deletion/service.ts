import { setTimeout } from "node:timers/promises";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { SECOND_MS } from "../../domain/time.ts";
import { deleteUserRateLimits } from "../../rateLimits.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { anonymizeAccount, selectAccount } from "../account/repository.ts";
import { redeemCode } from "../auth/codeService.ts";
import { deleteUserSessions } from "../auth/sessionRepository.ts";
import { deleteUserBlocks } from "../blocks/repository.ts";
import { deleteUserHides } from "../hides/repository.ts";
import { anonymizeUserDecisions } from "../moderation/decisionRepository.ts";
import { retainStanding } from "../moderation/standingService.ts";
import { deleteUserLookups } from "../moderation/userRepository.ts";
import { deleteUserNotices } from "../notices/repository.ts";
import { eraseOrderNotes, selectOpenOrders } from "../orders/repository.ts";
import type { OrderReference } from "../orders/schemas.ts";
import { cancelOpenOrders } from "../orders/service.ts";
import { discardUserPhotos } from "../photos/repository.ts";
import { purgePhotos } from "../photos/service.ts";
import { deleteUserReports } from "../reports/repository.ts";
import { eraseUserReviews } from "../reviews/removalService.ts";
import { selectReviewedWorkerIds } from "../reviews/repository.ts";
import { deleteUserSavedWorkers } from "../savedWorkers/repository.ts";
import { eraseUserShopSuggestions } from "../shopSuggestions/repository.ts";
import { deleteUserInteractions } from "../statistics/repository.ts";
import { deleteWorkerProfile, lockWorkerProfiles } from "../workers/repository.ts";

const PURGE_TIMEOUT_MS = 2 * SECOND_MS;

/** Each feature erases its own rows. Reports precede the reviews by which they are found. */
const ERASURE_STEPS: ((transaction: Database, userId: string) => Promise<void>)[] = [
  deleteUserReports,
  anonymizeUserDecisions,
  deleteUserLookups,
  deleteUserBlocks,
  eraseUserReviews,
  discardUserPhotos,
  eraseOrderNotes,
  deleteUserNotices,
  deleteUserHides,
  deleteUserSavedWorkers,
  eraseUserShopSuggestions,
  deleteUserInteractions,
  deleteWorkerProfile,
  deleteUserSessions,
  deleteUserRateLimits,
];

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
  context: Context,
  userId: string,
): Promise<OrderReference[]> {
  await lockAccountWithUsers(transaction, userId, await selectAffectedUserIds(transaction, userId));
  const reviewedWorkerIds = await selectReviewedWorkerIds(transaction, userId);
  await lockWorkerProfiles(transaction, [userId, ...reviewedWorkerIds]);

  const now = context.clock.now();
  const cancelledOrders = [
    ...(await cancelOpenOrders(transaction, { role: "client", userId, reason: "deletion", now })),
    ...(await cancelOpenOrders(transaction, { role: "worker", userId, reason: "deletion", now })),
  ];
  await retainStanding(transaction, userId, context);
  for (const eraseData of ERASURE_STEPS) await eraseData(transaction, userId);
  await anonymizeAccount(transaction, userId, now);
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
