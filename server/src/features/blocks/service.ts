import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { selectBlockState, type UserPair } from "./repository.ts";

/**
 * The caller is `pair.userId` and holds both users' locks. A blocked caller learns no cause, and a
 * blocker does not learn which new account has the number of a deleted one.
 */
export async function requireNoBlock(transaction: Database, pair: UserPair): Promise<void> {
  const { has_blocked, has_undisclosed_block } = await selectBlockState(transaction, pair);
  if (has_blocked) throw new ApiError("user_blocked", "the caller has blocked this user");
  if (has_undisclosed_block) {
    throw new ApiError("order_unavailable", "ordering from this worker is unavailable");
  }
}
