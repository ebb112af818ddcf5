import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { selectOpenOrders } from "../orders/repository.ts";
import { lockShop } from "../shops/recordRepository.ts";
import { getSuspendedRole } from "./effectService.ts";
import { getConcernedUserIds } from "./permissions.ts";
import { selectPreview, selectPreviews } from "./previewRepository.ts";
import type { Preview, PreviewTarget } from "./previewSchemas.ts";
import type { Action } from "./schemas.ts";
import { listSubjects } from "./subjects.ts";

/**
 * Serializes the reports and decisions on `target`, and returns its preview under that lock.
 * `listOtherUserIds` names further users whose rows the caller will change.
 */
export async function lockTarget(
  transaction: Database,
  callerId: string,
  target: PreviewTarget,
  listOtherUserIds?: (preview: Preview) => Promise<string[]>,
): Promise<Preview | null> {
  const preview = await selectPreview(transaction, target);
  const otherUserIds = (preview && (await listOtherUserIds?.(preview))) ?? [];
  await lockAccountWithUsers(transaction, callerId, [
    ...getConcernedUserIds(preview),
    ...otherUserIds,
  ]);
  if (target.target_type === "shop") await lockShop(transaction, target.target_id);
  return selectPreview(transaction, target);
}

export interface LockedTarget {
  preview: Preview | null;
  /** The reviews of a `remove_reviews` decision. */
  reviews: Preview[];
}

/** Also locks the parties of `reviewIds`, and those of the orders that a suspension would cancel. */
export async function lockDecisionTarget(
  transaction: Database,
  moderatorId: string,
  decision: PreviewTarget & { action: Action },
  { reviewIds, isApplied }: { reviewIds: string[]; isApplied: boolean },
): Promise<LockedTarget> {
  const reviewTargets = reviewIds.map((id) => ({ target_type: "review", target_id: id }) as const);
  const role = getSuspendedRole(decision.action, isApplied);
  const preview = await lockTarget(transaction, moderatorId, decision, async (unlocked) => {
    const userId = role && listSubjects(decision.action, unlocked, [])[0]?.user_id;
    const orders = role && userId ? await selectOpenOrders(transaction, role, userId) : [];
    return [
      ...orders.flatMap((order) => [order.client_id, order.worker_id]),
      ...(await selectPreviews(transaction, reviewTargets)).flatMap(getConcernedUserIds),
    ];
  });
  const reviews = await selectPreviews(transaction, reviewTargets);
  if ([preview, ...reviews].flatMap(getConcernedUserIds).includes(moderatorId)) {
    throw new ApiError("own_content", "moderators cannot decide on what concerns themselves");
  }
  return { preview, reviews };
}
