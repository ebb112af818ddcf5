import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteAccountMutation, useRequestCodeMutation } from "@/api/generated/endpoints";
import { useCodeEntry, type CodeEntry } from "@/features/auth/useCodeEntry";
import type { FormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { endSession } from "@/store/sessionThunks";
import { matchesConfirmationWord } from "./confirmationWord";

/** The first step: the confirmation word, after which a code is sent to `phone`. */
export function useDeletionWordForm(
  phone: string,
  onCodeSent: () => void,
): FormFlow<{ word: string }> {
  const { t } = useTranslation();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const word = t("settings.deletion.word");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        word: z
          .string()
          .refine(
            (input) => matchesConfirmationWord(input, word),
            t("settings.deletion.wordMismatch", { word }),
          ),
      }),
    ),
    defaultValues: { word: "" },
  });

  const submitForm = handleSubmit(async () => {
    if (isLoading) return;
    const result = await requestCode({ codeRequest: { phone } });
    if (!result.error) onCodeSent();
  });

  return { control, submitForm, isSubmitting: isLoading, error };
}

/** The second step: the code, which deletes the account and ends the session. */
export function useDeletionCode(phone: string): CodeEntry {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const [deleteAccount] = useDeleteAccountMutation();

  return useCodeEntry(phone, async (code) => {
    const { error } = await deleteAccount({ accountDeletion: { code } });
    if (error) return error;
    showSuccess(t("settings.deletion.done"));
    await dispatch(endSession());
    return undefined;
  });
}
