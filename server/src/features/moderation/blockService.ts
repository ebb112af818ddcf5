import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { hasSharedOrder, upsertBlock, type UserPair } from "../blocks/repository.ts";
import type { Block } from "../blocks/schemas.ts";
import { cancelOrdersBetween } from "../orders/service.ts";

/** Completed orders and reviews are untouched, so a block escapes no review. */
export async function createBlock(
  { pool, clock, realtime }: Context,
  pair: UserPair,
): Promise<Block> {
  if (pair.otherUserId === pair.userId) {
    throw new ApiError("own_profile", "user_id must not be the caller's own");
  }
  const { block, cancelledOrders } = await runInTransaction(pool, async (transaction) => {
    await lockAccountWithUsers(transaction, pair.userId, [pair.otherUserId]);
    if (!(await hasSharedOrder(transaction, pair))) {
      throw new ApiError("not_found", "user_id is not the other party of an order");
    }
    const now = clock.now();
    return {
      block: await upsertBlock(transaction, pair, now),
      cancelledOrders: await cancelOrdersBetween(transaction, { ...pair, now }),
    };
  });
  for (const order of cancelledOrders) realtime.publishOrderEvent("order:cancelled", order);
  return block;
}
