import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { selectBlockDirections, type UserPair } from "./repository.ts";

/** The caller is `pair.userId` and holds both users' locks. A blocked caller learns no cause. */
export async function requireNoBlock(transaction: Database, pair: UserPair): Promise<void> {
  const { has_blocked, is_blocked } = await selectBlockDirections(transaction, pair);
  if (has_blocked) throw new ApiError("user_blocked", "the caller has blocked this user");
  if (is_blocked)
    throw new ApiError("order_unavailable", "ordering from this worker is unavailable");
}
