import type { Context } from "../../context.ts";
import { selectUserIdByPhone } from "../account/phoneRepository.ts";
import { redeemCode, runWithVerifiedCode } from "../auth/codeService.ts";
import { deleteAccount } from "./service.ts";

/** Deletes the account of `phone` (E.164), if it has one. The outcome is the same if it has none. */
export async function deleteAccountByPhone(
  context: Context,
  credentials: { phone: string; code: string },
): Promise<void> {
  // The lookup follows the check, so that the time to refuse a wrong code reveals nothing either.
  const userId = await runWithVerifiedCode(context, credentials, (transaction) =>
    selectUserIdByPhone(transaction, credentials.phone),
  );
  if (userId) await deleteAccount(context, userId, credentials.code);
  else await redeemCode(context, credentials, async () => undefined);
}
