import { hasFailureCode } from "@/api/failures";
import { useRequestCodeMutation, type CodePurpose } from "@/api/generated/endpoints";
import { useLanguageChoice } from "@/i18n/languages";
import { useAppSelector } from "@/store/hooks";
import type { PendingCode } from "@/store/verificationSlice";

/** A minute less than the server allows, which leaves time to type the code. */
const PENDING_CODE_LIFETIME_MS = 9 * 60_000;

interface CodeRequester {
  /** The code of this purpose that can still be entered, if any. */
  getPendingCode(): PendingCode | null;
  /** Sends a code unless `phone` has a pending one. Resolves to whether there is one to enter. */
  ensureCode(phone: string): Promise<boolean>;
  isSending: boolean;
  error: unknown;
}

export function useCodeRequest(purpose: CodePurpose): CodeRequester {
  const storedCode = useAppSelector((state) => state.verification.pendingCode);
  const { script } = useLanguageChoice();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();

  function getPendingCode(): PendingCode | null {
    const isPending =
      storedCode?.purpose === purpose && Date.now() - storedCode.sentAt < PENDING_CODE_LIFETIME_MS;
    return isPending ? storedCode : null;
  }

  async function ensureCode(phone: string): Promise<boolean> {
    if (isLoading) return false;
    if (getPendingCode()?.phone === phone) return true;
    return !(await requestCode({ codeRequest: { phone, purpose, script } })).error;
  }

  return { getPendingCode, ensureCode, isSending: isLoading, error };
}

/** Whether an SMS may arrive, or has arrived earlier, although the request failed with `error`. */
export function mayHaveCode(error: unknown): boolean {
  return hasFailureCode(error, "network", "timeout", "sms_unavailable", "rate_limited");
}
