import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { lockAccount, selectAccount, updateAccount } from "../account/repository.ts";
import type { Account, AccountUpdate } from "../account/schemas.ts";
import { markProfileEdited } from "../workers/profileStatus.ts";
import { refreshSearchEntries } from "../workers/repository.ts";
import { requireUnreservedName } from "./reservedNames.ts";

/** The name is part of a worker's profile, so a new one answers a request for an edit. */
export async function saveAccountSettings(
  { pool }: Context,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  const { display_name: name } = update;
  if (name) requireUnreservedName(name);
  return runInTransaction(pool, async (transaction) => {
    const previous = await lockAccount(transaction, userId);
    await updateAccount(transaction, userId, update);
    if (name && name !== previous.display_name) {
      await markProfileEdited(transaction, userId);
      await refreshSearchEntries(transaction, userId);
    }
    return selectAccount(transaction, userId);
  });
}
