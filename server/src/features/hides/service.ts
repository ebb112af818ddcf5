import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/userLocks.ts";
import { hasHideTarget, upsertHide } from "./repository.ts";
import type { Hide, HideTarget } from "./schemas.ts";

export async function createHide(
  { pool, clock }: Context,
  userId: string,
  target: HideTarget,
): Promise<Hide> {
  if (target.target_id === userId) {
    throw new ApiError("own_profile", "target_id must not be the caller's own");
  }
  return runInTransaction(pool, async (transaction) => {
    const targetUserIds = target.target_type === "shop" ? [] : [target.target_id];
    await lockAccountWithUsers(transaction, userId, targetUserIds);
    if (!(await hasHideTarget(transaction, target))) {
      throw new ApiError("not_found", `${target.target_type} not found`);
    }
    return upsertHide(transaction, { userId, ...target }, clock.now());
  });
}
