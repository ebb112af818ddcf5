import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { selectSuspensions } from "./repository.ts";

/** Guards orders, reviews, reports and shop suggestions. The caller holds the lock on `userId`. */
export async function requireActiveAccount(transaction: Database, userId: string): Promise<void> {
  const suspensions = await selectSuspensions(transaction, userId);
  if (suspensions.some(({ scope }) => scope === "account")) {
    throw new ApiError("account_suspended", "account is suspended by a moderator");
  }
}
