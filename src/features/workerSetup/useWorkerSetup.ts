import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  useSaveWorkerProfileMutation,
  type OwnWorkerProfile,
  type WorkerProfileInput,
} from "@/api/generated/endpoints";
import { useCloseWhenDone } from "@/hooks/useCloseWhenDone";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  setupStepChanged,
  workerDraftCleared,
  type WorkerFormValues,
} from "@/store/workerDraftSlice";
import { listFields, SETUP_STEPS, type SetupStep } from "./sections";
import { useWorkerDraft } from "./useWorkerDraft";
import { createWorkerFormSchema, toProfileFields } from "./workerForm";

const LAST_STEP_INDEX = SETUP_STEPS.length - 1;

export interface WorkerSetup {
  step: SetupStep;
  stepIndex: number;
  values: WorkerFormValues;
  /** Opens the next step, or publishes the profile from the last one. */
  completeStep(): Promise<void>;
  isPublishing: boolean;
  /** The failure to publish the current values. */
  error: unknown;
}

function getOutcome(profile: OwnWorkerProfile): "published" | "waiting" | "saved" {
  if (profile.status !== "active") return "saved";
  return profile.is_in_service_area ? "published" : "waiting";
}

/** A new worker's steps. Leaving asks nothing, because the draft and its step are stored. */
export function useWorkerSetup(wasInterrupted: boolean): WorkerSetup {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { values, edits } = useWorkerDraft(undefined);
  const storedStepIndex = useAppSelector((state) => state.workerDraft.stepIndex);
  // The camera opens only from the last step.
  const [stepIndex, setStepIndex] = useState(wasInterrupted ? LAST_STEP_INDEX : storedStepIndex);
  const [saveProfile, { isLoading, isSuccess, error, reset }] = useSaveWorkerProfileMutation();
  const [sentValues, setSentValues] = useState<WorkerFormValues>();

  function openStep(index: number): void {
    reset();
    setStepIndex(index);
    dispatch(setupStepChanged(index));
  }

  usePreventRemove(stepIndex > 0 && !isSuccess, ({ data: { action } }) => {
    if (!["GO_BACK", "POP"].includes(action.type)) navigation.dispatch(action);
    else if (!isLoading) openStep(stepIndex - 1);
  });

  useCloseWhenDone(isSuccess);

  async function publishProfile(): Promise<void> {
    const invalidIndex = SETUP_STEPS.findIndex(
      ({ sections }) => !createWorkerFormSchema(t, listFields(sections)).safeParse(values).success,
    );
    if (invalidIndex !== -1) return openStep(invalidIndex);

    // Unedited optional fields are omitted, in case another phone has created the profile meanwhile.
    const { descriptionLanguage, hours } = values;
    const fields = toProfileFields({ ...edits, descriptionLanguage, hours });
    setSentValues(values);
    const { data } = await saveProfile({ workerProfileInput: fields as WorkerProfileInput });
    if (!data) return;
    void dispatch(api.util.upsertQueryData("getOwnWorkerProfile", undefined, data));
    dispatch(workerDraftCleared());
    showSuccess(t(`workerSetup.${getOutcome(data)}`));
  }

  return {
    step: SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0],
    stepIndex,
    // The closing screen keeps its content after the draft is cleared.
    values: isSuccess && sentValues ? sentValues : values,
    completeStep: async () =>
      stepIndex < LAST_STEP_INDEX ? openStep(stepIndex + 1) : publishProfile(),
    isPublishing: isLoading || isSuccess,
    error: values === sentValues ? error : undefined,
  };
}
