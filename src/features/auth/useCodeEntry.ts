import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasFailureCode } from "@/api/failures";
import { useRequestCodeMutation, type CodePurpose } from "@/api/generated/endpoints";
import { useShowToast } from "@/hooks/ToastProvider";
import { useCountdown } from "@/hooks/useCountdown";
import { useLanguageChoice } from "@/i18n/languages";
import { useAppSelector } from "@/store/hooks";

const RESEND_DELAY_MS = 60_000;

export interface CodeEntry {
  code: string;
  setCode(code: string): void;
  submitCode(code: string): Promise<void>;
  isSubmitting: boolean;
  error: unknown;
  /** The request failed before the code was checked, so the same digits can be sent again. */
  canRetry: boolean;
  resendSecondsLeft: number;
  resendCode(): Promise<void>;
  isResending: boolean;
}

/** Entry of the code that has just been sent to `phone`. `redeemCode` resolves to its failure, if any. */
export function useCodeEntry(
  phone: string,
  purpose: CodePurpose,
  redeemCode: (code: string) => Promise<unknown>,
): CodeEntry {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { script } = useLanguageChoice();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const pendingCode = useAppSelector((state) => state.verification.pendingCode);
  // A code that has expired or run out of attempts is no longer pending, which unlocks Resend.
  const resendSecondsLeft = useCountdown(
    pendingCode?.phone === phone ? pendingCode.sentAt + RESEND_DELAY_MS : 0,
  );
  const [code, setCode] = useState("");
  const [submission, setSubmission] = useState<{
    isSubmitting?: boolean;
    error?: unknown;
    canRetry?: boolean;
  }>({});

  async function submitCode(enteredCode: string): Promise<void> {
    if (submission.isSubmitting) return;
    setSubmission({ isSubmitting: true });
    const error = await redeemCode(enteredCode);
    const isRefused = hasFailureCode(
      error,
      "wrong_code",
      "code_expired",
      "code_attempts_exhausted",
    );
    if (isRefused) setCode("");
    setSubmission({ error, canRetry: error !== undefined && !isRefused });
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ codeRequest: { phone, purpose, script } });
    setSubmission({ error });
    if (error) return;
    setCode("");
    showToast({ message: t("auth.code.resent") });
  }

  return {
    code,
    setCode(newCode) {
      setCode(newCode);
      setSubmission((current) => ({ ...current, canRetry: false }));
    },
    submitCode,
    isSubmitting: submission.isSubmitting ?? false,
    error: submission.error,
    canRetry: submission.canRetry ?? false,
    resendSecondsLeft,
    resendCode,
    isResending,
  };
}
