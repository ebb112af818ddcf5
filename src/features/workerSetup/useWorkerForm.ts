import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  useSaveWorkerProfileMutation,
  type OwnWorkerProfile,
  type WorkerProfileInput,
} from "@/api/generated/endpoints";
import type { FormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";
import { useLanguage } from "@/i18n/languages";
import type { RootStackParams } from "@/routes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { workerDraftChanged, type WorkerFormValues } from "@/store/workerDraftSlice";
import { guessLanguage } from "./guessLanguage";
import { useProfilePhoto, type ProfilePhoto } from "./useProfilePhoto";
import { createWorkerFormSchema, toFormValues } from "./workerForm";

export type WorkerFormControl = Control<WorkerFormValues, unknown, WorkerProfileInput>;

interface WorkerForm extends FormFlow<WorkerFormValues, WorkerProfileInput> {
  photo: ProfilePhoto;
  hasUnsavedChanges: boolean;
  hasInvalidFields: boolean;
  /** Preselects the description's language, until the worker has confirmed one. */
  suggestLanguage(description: string): void;
  confirmLanguage(): void;
}

export function useWorkerForm(
  profile: OwnWorkerProfile | undefined,
  { area: pickedArea, wasInterrupted = false }: RootStackParams["WorkerSetup"] = {},
): WorkerForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [draft] = useState(useAppSelector((state) => state.workerDraft.values));
  const isFocused = useIsFocused();
  const language = useLanguage();
  const { showSuccess } = useFeedback();
  const [saveProfile, { isLoading, isSuccess, error }] = useSaveWorkerProfileMutation();
  const { control, handleSubmit, getValues, setValue, reset, formState } = useForm({
    resolver: zodResolver(createWorkerFormSchema(t)),
    defaultValues: toFormValues(profile, language),
  });
  const photo = useProfilePhoto({
    wasInterrupted,
    getFormValues: () => structuredClone(getValues()),
    onUploaded: (photoUrl) => setValue("photoUrl", photoUrl, { shouldDirty: true }),
  });
  const isLanguageConfirmedRef = useRef(profile !== undefined);

  useEffect(() => {
    if (!draft) return;
    reset(draft, { keepDefaultValues: true });
    dispatch(workerDraftChanged(null));
  }, [dispatch, draft, reset]);

  useEffect(() => {
    if (pickedArea) setValue("area", pickedArea, { shouldDirty: true, shouldValidate: true });
  }, [pickedArea, setValue]);

  // The screen closes in an effect, after the unsaved-changes guard has been lifted.
  useEffect(() => {
    if (isSuccess && isFocused) navigation.goBack();
  }, [isSuccess, isFocused, navigation]);

  const submitForm = handleSubmit(async (workerProfileInput) => {
    const result = await saveProfile({ workerProfileInput });
    if (!result.error) showSuccess(t(profile ? "workerSetup.saved" : "workerSetup.published"));
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    photo,
    hasUnsavedChanges: formState.isDirty && !isSuccess,
    hasInvalidFields: formState.isSubmitted && Object.keys(formState.errors).length > 0,
    suggestLanguage(description) {
      if (!isLanguageConfirmedRef.current)
        setValue("descriptionLanguage", guessLanguage(description, language));
    },
    confirmLanguage() {
      isLanguageConfirmedRef.current = true;
    },
  };
}
