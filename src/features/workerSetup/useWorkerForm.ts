import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef } from "react";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useAppDispatch } from "@/store/hooks";
import {
  workerDraftChanged,
  type WorkerField,
  type WorkerFormValues,
} from "@/store/workerDraftSlice";
import { isSameValue } from "@/utils/isSameValue";
import { detectLanguage } from "./detectLanguage";
import { createWorkerFormSchema } from "./workerForm";

export type WorkerFormControl = Control<WorkerFormValues, unknown, unknown>;

interface WorkerFormOptions {
  /** From `useWorkerDraft`. */
  values: WorkerFormValues;
  /** The fields on screen. */
  fields: readonly WorkerField[];
  onSubmit(): unknown;
}

/**
 * A form over the stored draft. Each edit is written to the draft, and the fields follow `values`,
 * so they also show a refreshed profile, a picked area and an uploaded photo.
 */
export function useWorkerForm({ values, fields, onSubmit }: WorkerFormOptions): {
  control: WorkerFormControl;
  submitForm(): Promise<void>;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLanguageChosenRef = useRef(false);
  const { control, handleSubmit, subscribe, getValues, setValue, getFieldState } = useForm({
    resolver: zodResolver(createWorkerFormSchema(t, fields)),
    defaultValues: values,
  });

  const storeEdit = useEffectEvent((field: WorkerField, edited: WorkerFormValues) => {
    const edit: Partial<WorkerFormValues> = { [field]: edited[field] };
    if (field === "descriptionLanguage") isLanguageChosenRef.current = true;
    if (field === "description") {
      // A small correction keeps the language that the worker confirmed earlier.
      const language = detectLanguage(edited.description);
      const hasLanguageChanged = language && language !== detectLanguage(values.description);
      edit.descriptionLanguage =
        hasLanguageChanged && !isLanguageChosenRef.current ? language : edited.descriptionLanguage;
    }
    dispatch(workerDraftChanged(structuredClone(edit)));
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type, values: edited }) =>
          type === "change" && storeEdit(name as WorkerField, edited),
      }),
    [subscribe],
  );

  useEffect(() => {
    for (const field of fields) {
      if (isSameValue(getValues(field), values[field])) continue;
      setValue(field, values[field], { shouldValidate: getFieldState(field).invalid });
    }
  }, [fields, getFieldState, getValues, setValue, values]);

  return { control, submitForm: useExclusiveAction(handleSubmit(onSubmit)) };
}
