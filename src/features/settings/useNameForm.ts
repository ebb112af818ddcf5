import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "../../api/generated/constraints";
import { useAccount } from "../account/useAccount";
import { createTextSchema } from "../forms/createTextSchema";
import type { FormFlow } from "../forms/types";
import { useFeedback } from "../toast/useFeedback";
import { useAccountUpdate } from "./useAccountUpdate";

type NameForm = FormFlow<{ displayName: string }> & { hasChanges: boolean; discardChanges(): void };

export function useNameForm(onSaved: () => void): NameForm {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { updateAccount, pendingUpdate, error, clearError } = useAccountUpdate();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({ displayName: createTextSchema(t, CONSTRAINTS.AccountUpdate.display_name) }),
    ),
    values: { displayName: useAccount()?.display_name ?? "" },
  });

  const submit = handleSubmit(async ({ displayName }) => {
    const isSaved = await updateAccount({ display_name: displayName });
    if (!isSaved) return;
    showSuccess(t("settings.name.saved"));
    onSaved();
  });

  return {
    control,
    submit,
    isSubmitting: pendingUpdate !== undefined,
    error,
    hasChanges: formState.isDirty,
    discardChanges() {
      reset();
      clearError();
    },
  };
}
