import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { createPhoneSchema } from "@/hooks/createPhoneSchema";
import type { FormFlow } from "@/hooks/formFlow";
import { DEFAULT_PHONE_PREFIX, formatPhone } from "@/utils/phone";
import { mayHaveCode, useCodeRequest } from "./useCodeRequest";

interface PhoneForm extends FormFlow<{ phone: string }> {
  /** Opens the code screen without a request. It is set after a failure that may have sent a code. */
  skipRequest: (() => Promise<void>) | undefined;
}

export function usePhoneForm(): PhoneForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getPendingCode, ensureCode, isSending, error } = useCodeRequest("sign_in");
  const [phoneAtLaunch] = useState(() => getPendingCode()?.phone);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneSchema(t) })),
    defaultValues: { phone: phoneAtLaunch ? formatPhone(phoneAtLaunch) : DEFAULT_PHONE_PREFIX },
  });

  // Android may kill the app while the user reads the SMS.
  useEffect(() => {
    if (phoneAtLaunch) navigation.navigate("Code", { phone: phoneAtLaunch });
  }, [navigation, phoneAtLaunch]);

  const submitForm = handleSubmit(async ({ phone }) => {
    if (await ensureCode(phone)) navigation.navigate("Code", { phone });
  });
  const skipRequest = handleSubmit(({ phone }) => navigation.navigate("Code", { phone }));

  return {
    control,
    submitForm,
    isSubmitting: isSending,
    error,
    skipRequest: mayHaveCode(error) ? skipRequest : undefined,
  };
}
