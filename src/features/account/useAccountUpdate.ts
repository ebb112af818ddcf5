import { api, useUpdateAccountMutation, type AccountUpdate } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";

interface AccountUpdater {
  /** Resolves to true once the update is saved. */
  updateAccount(update: AccountUpdate): Promise<boolean>;
  pendingUpdate: AccountUpdate | undefined;
  error: unknown;
}

/** Caches the saved account, so that screens change without waiting for its refetch. */
export function useAccountUpdate(): AccountUpdater {
  const dispatch = useAppDispatch();
  const [sendUpdate, { isLoading, originalArgs, error }] = useUpdateAccountMutation();

  async function updateAccount(accountUpdate: AccountUpdate): Promise<boolean> {
    const { data } = await sendUpdate({ accountUpdate });
    if (data) dispatch(api.util.updateQueryData("getAccount", undefined, () => data));
    return data !== undefined;
  }

  const pendingUpdate = isLoading ? originalArgs?.accountUpdate : undefined;
  return { updateAccount, pendingUpdate, error };
}
