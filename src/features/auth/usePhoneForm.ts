import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useRequestCodeMutation } from "@/api/generated/endpoints";
import type { FormFlow } from "@/hooks/formFlow";
import { DEFAULT_PHONE_PREFIX, parsePhoneInput } from "@/utils/phone";

export function usePhoneForm(): FormFlow<{ phone: string }> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        phone: z
          .string()
          .transform(parsePhoneInput)
          .pipe(z.string(t("errors.invalid_phone"))),
      }),
    ),
    defaultValues: { phone: DEFAULT_PHONE_PREFIX },
  });

  const submitForm = handleSubmit(async ({ phone }) => {
    if (isLoading) return;
    const result = await requestCode({ codeRequest: { phone } });
    if (!result.error) navigation.navigate("Code", { phone });
  });

  return { control, submitForm, isSubmitting: isLoading, error };
}
