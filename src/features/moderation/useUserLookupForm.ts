import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { hasFailureCode } from "@/api/failures";
import { api, useLookUpUserMutation } from "@/api/generated/endpoints";
import { createPhoneSchema } from "@/hooks/createPhoneSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useAppDispatch } from "@/store/hooks";
import { DEFAULT_PHONE_PREFIX } from "@/utils/phone";

export function useUserLookupForm(onFound: () => void): SheetFormFlow<{ phone: string }> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [lookUpUser, { isLoading, error }] = useLookUpUserMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneSchema(t) })),
    defaultValues: { phone: DEFAULT_PHONE_PREFIX },
  });

  const submitForm = handleSubmit(async (userLookupInput) => {
    const { data: user, error: failure } = await lookUpUser({ userLookupInput });
    if (hasFailureCode(failure, "not_found")) {
      setError("phone", { message: t("moderation.lookup.notFound") });
    }
    if (!user) return;
    await dispatch(api.util.upsertQueryData("getModeratedUser", { id: user.id }, user));
    onFound();
    navigation.navigate("ModeratedUser", { userId: user.id, isFromLookup: true });
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error: hasFailureCode(error, "not_found") ? undefined : error,
    hasUnsavedText: false,
  };
}
