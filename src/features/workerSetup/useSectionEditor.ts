import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  api,
  useUpdateWorkerProfileMutation,
  type OwnWorkerProfile,
  type Weekday,
  type WorkerProfileUpdate,
} from "@/api/generated/endpoints";
import { WEEKDAYS } from "@/features/hours/weeklyHours";
import type { FormFlow } from "@/hooks/formFlow";
import { useCloseWhenDone } from "@/hooks/useCloseWhenDone";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { workerDraftFieldsCleared, type WorkerFormValues } from "@/store/workerDraftSlice";
import { isSameValue } from "@/utils/isSameValue";
import { SECTION_FIELDS, type WorkerSection } from "./sections";
import { useWorkerDraft } from "./useWorkerDraft";
import { useWorkerForm } from "./useWorkerForm";
import { pickFields, toProfileFields } from "./workerForm";

interface SectionEditor extends FormFlow<WorkerFormValues, unknown> {
  hasUnsavedChanges: boolean;
}

/** Saves only what the user edited, so that a stale `profile` never overwrites a newer value. */
export function useSectionEditor(profile: OwnWorkerProfile, section: WorkerSection): SectionEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { values, edits, hasUnsavedChanges } = useWorkerDraft(profile);
  const [updateProfile, { isLoading, isSuccess, error }] = useUpdateWorkerProfileMutation();
  const [sentEdits, setSentEdits] = useState<typeof edits>();
  const fields = SECTION_FIELDS[section];

  // The hours from which the user's edit started.
  const baseHoursRef = useRef(profile.working_hours);
  useEffect(() => {
    if (edits.hours === undefined) baseHoursRef.current = profile.working_hours;
  }, [edits.hours, profile.working_hours]);
  // A request that failed may still have been applied, so its days are sent again.
  const sentDaysRef = useRef(new Set<Weekday>());

  function buildUpdate(): WorkerProfileUpdate {
    const update = toProfileFields(pickFields(edits, fields));
    const [hours, baseHours] = [update.working_hours, baseHoursRef.current];
    if (!hours || !baseHours) return update;
    for (const day of WEEKDAYS) {
      if (!isSameValue(hours[day], baseHours[day])) sentDaysRef.current.add(day);
    }
    const days = [...sentDaysRef.current].map((day) => [day, hours[day]]);
    return { ...update, working_hours: Object.fromEntries(days) };
  }

  async function saveSection(): Promise<void> {
    if (!fields.some((field) => field in edits)) return navigation.goBack();
    setSentEdits(edits);
    const { data } = await updateProfile({ workerProfileUpdate: buildUpdate() });
    if (!data) return;
    dispatch(api.util.updateQueryData("getOwnWorkerProfile", undefined, () => data));
    const isWaiting = section === "area" && !data.is_in_service_area;
    showSuccess(t(isWaiting ? "workerSetup.waiting" : "workerSetup.saved"));
  }

  useCloseWhenDone(isSuccess);

  // The edits are saved or discarded by the time that the screen closes.
  useEffect(() => () => void dispatch(workerDraftFieldsCleared(fields)), [dispatch, fields]);

  return {
    ...useWorkerForm({ values, fields, onSubmit: saveSection }),
    isSubmitting: isLoading || isSuccess,
    error: edits === sentEdits ? error : undefined,
    hasUnsavedChanges: hasUnsavedChanges(section) && !isSuccess,
  };
}
