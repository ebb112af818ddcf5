import { useSignOutMutation } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";
import { deferRevocation } from "@/store/revocationThunks";
import { endSession } from "@/store/sessionThunks";
import { withTimeout } from "@/utils/withTimeout";

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Signs out on this phone even when the server cannot be told, and tells it later. */
export function useSignOut(): { signOut(): Promise<void>; isSigningOut: boolean } {
  const dispatch = useAppDispatch();
  const [revokeSession, { isLoading }] = useSignOutMutation();

  async function signOut(): Promise<void> {
    const result = await withTimeout(revokeSession(), SIGN_OUT_TIMEOUT_MS);
    if (!result || result.error) await dispatch(deferRevocation());
    await dispatch(endSession());
  }

  return { signOut, isSigningOut: isLoading };
}
