import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteAccountMutation } from "@/api/generated/endpoints";
import { useCodeEntry, type CodeEntry } from "@/features/auth/useCodeEntry";
import { useCodeRequest } from "@/features/auth/useCodeRequest";
import type { FormFlow } from "@/hooks/formFlow";
import { useAppDispatch } from "@/store/hooks";
import { endSession } from "@/store/sessionThunks";
import { matchesConfirmationWord } from "./confirmationWord";

/** The first step: the confirmation word, after which a code is sent to `phone`. */
export function useDeletionWordForm(
  phone: string,
  onCodeSent: () => void,
): FormFlow<{ word: string }> {
  const { t } = useTranslation();
  const { ensureCode, isSending, error } = useCodeRequest("account_deletion");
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
    if (await ensureCode(phone)) onCodeSent();
  });

  return { control, submitForm, isSubmitting: isSending, error };
}

/** The second step: the code, which deletes the account and ends the session. */
export function useDeletionCode(phone: string): CodeEntry {
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  return useCodeEntry(phone, "account_deletion", async (code) => {
    const { error } = await deleteAccount({ accountDeletion: { code } });
    if (error) return error;
    await dispatch(endSession("deleted"));
    return undefined;
  });
}
