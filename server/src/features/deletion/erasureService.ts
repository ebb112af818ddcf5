import type { Database } from "../../database/queries.ts";
import { deleteUserRateLimits } from "../../rateLimits.ts";
import { lockAccountWithUsers, lockUsers } from "../account/lockRepository.ts";
import { anonymizeAccount } from "../account/repository.ts";
import { deleteUserSessions } from "../auth/sessionRepository.ts";
import { deleteOwnBlocks, deleteReceivedBlocks, isBlockedByAnyone } from "../blocks/repository.ts";
import { deleteUserHides } from "../hides/repository.ts";
import { anonymizeUserDecisions } from "../moderation/decisionRepository.ts";
import { retainSuspensions } from "../moderation/standingService.ts";
import { deleteUserLookups } from "../moderation/userRepository.ts";
import { deleteUserNotices } from "../notices/repository.ts";
import { eraseOrderNotes, selectOpenOrders } from "../orders/repository.ts";
import type { OrderReference } from "../orders/schemas.ts";
import { cancelOpenOrders } from "../orders/service.ts";
import { discardUserPhotos } from "../photos/repository.ts";
import { deleteUserReports } from "../reports/erasureRepository.ts";
import { eraseUserReports } from "../reports/erasureService.ts";
import { eraseUserReviews } from "../reviews/removalService.ts";
import { selectReviewedWorkerIds } from "../reviews/repository.ts";
import { deleteUserSavedWorkers } from "../savedWorkers/repository.ts";
import { eraseUserShopSuggestions } from "../shopSuggestions/repository.ts";
import { deleteUserInteractions } from "../statistics/repository.ts";
import { deleteRetainedPhone } from "../suspensions/retentionRepository.ts";
import { retainPhone } from "../suspensions/retentionService.ts";
import { deleteWorkerProfile, lockWorkerProfiles } from "../workers/repository.ts";
import { insertUnloggedDeletion } from "./logRepository.ts";

export interface ErasureOptions {
  secret: string;
  now: Date;
}

/** Each feature erases its own rows. */
const ERASURE_STEPS: ((transaction: Database, userId: string) => Promise<void>)[] = [
  anonymizeUserDecisions,
  deleteUserLookups,
  deleteOwnBlocks,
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

/** Returns the orders that it cancelled, for the caller to publish after the commit. */
export async function eraseAccount(
  transaction: Database,
  userId: string,
  { secret, now }: ErasureOptions,
): Promise<OrderReference[]> {
  const affectedUserIds = await selectAffectedUserIds(transaction, userId);
  const account = await lockAccountWithUsers(transaction, userId, affectedUserIds);
  const reviewedWorkerIds = await selectReviewedWorkerIds(transaction, userId);
  await lockWorkerProfiles(transaction, [userId, ...reviewedWorkerIds]);

  const cancelledOrders = [
    ...(await cancelOpenOrders(transaction, { role: "client", userId, reason: "deletion", now })),
    ...(await cancelOpenOrders(transaction, { role: "worker", userId, reason: "deletion", now })),
  ];

  // These read the profile, the reviews and the decisions, so they precede ERASURE_STEPS.
  const isSuspended = await retainSuspensions(transaction, userId);
  const isReported = await eraseUserReports(transaction, userId);
  if (isSuspended || isReported || (await isBlockedByAnyone(transaction, userId))) {
    await retainPhone(transaction, { userId, phone: account.phone, secret, now });
  }

  for (const eraseData of ERASURE_STEPS) await eraseData(transaction, userId);
  await anonymizeAccount(transaction, userId, now);
  await insertUnloggedDeletion(transaction, userId);
  return cancelledOrders;
}

/** Erases what `eraseAccount` kept with the hash of the phone. Suspensions have their own expiry. */
export async function eraseRetainedData(transaction: Database, userId: string): Promise<void> {
  await lockUsers(transaction, [userId]);
  await deleteReceivedBlocks(transaction, userId);
  await deleteUserReports(transaction, userId);
  await anonymizeUserDecisions(transaction, userId);
  await deleteRetainedPhone(transaction, userId);
}
