import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { useAccount } from "@/features/account/useAccount";
import { useAccountUpdate } from "@/features/account/useAccountUpdate";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";

export function useNameForm(onSaved: () => void): SheetFormFlow<{ displayName: string }> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { updateAccount, pendingUpdate, error } = useAccountUpdate();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ displayName: createTextSchema(t, CONSTRAINTS.AccountUpdate.display_name) }),
    ),
    values: { displayName: useAccount()?.display_name ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async ({ displayName }) => {
    // An unedited name may be older than the stored one. A failed request may have changed that one.
    if (!isDirty && !error) return onSaved();
    const isSaved = await updateAccount({ display_name: displayName });
    if (!isSaved) return;
    showSuccess(t("settings.name.saved"));
    onSaved();
  });

  return {
    control,
    submitForm,
    isSubmitting: pendingUpdate !== undefined,
    error,
    hasUnsavedText: isDirty,
  };
}
