import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "../../api/generated/constraints";
import { api, useUpdateAccountMutation } from "../../api/generated/endpoints";
import { useAppDispatch } from "../../store/hooks";
import { workerSetupPendingChanged } from "../../store/sessionSlice";
import { createTextSchema } from "../forms/createTextSchema";
import type { FormFlow } from "../forms/types";

export function useProfileSetupForm(): FormFlow<{ displayName: string; offersServices: boolean }> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateAccount, { isLoading, error }] = useUpdateAccountMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createTextSchema(t, CONSTRAINTS.AccountUpdate.display_name),
        offersServices: z.boolean(),
      }),
    ),
    defaultValues: { displayName: "", offersServices: false },
  });

  const submit = handleSubmit(async ({ displayName, offersServices }) => {
    dispatch(workerSetupPendingChanged(offersServices));
    const { data } = await updateAccount({ accountUpdate: { display_name: displayName } });
    if (data) dispatch(api.util.updateQueryData("getAccount", undefined, () => data));
  });

  return { control, submit, isSubmitting: isLoading, error };
}
