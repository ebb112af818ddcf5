import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { FormFlow } from "@/hooks/formFlow";
import { useAppDispatch } from "@/store/hooks";
import { workerSetupPendingChanged } from "@/store/sessionSlice";
import { useAccountUpdate } from "./useAccountUpdate";

export function useProfileSetupForm(): FormFlow<{ displayName: string; offersServices: boolean }> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { updateAccount, pendingUpdate, error } = useAccountUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createTextSchema(t, CONSTRAINTS.AccountUpdate.display_name),
        offersServices: z.boolean(),
      }),
    ),
    defaultValues: { displayName: "", offersServices: false },
  });

  const submitForm = handleSubmit(async ({ displayName, offersServices }) => {
    dispatch(workerSetupPendingChanged(offersServices));
    await updateAccount({ display_name: displayName });
  });

  return { control, submitForm, isSubmitting: pendingUpdate !== undefined, error };
}
