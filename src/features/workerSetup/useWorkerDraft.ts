import { useMemo } from "react";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { useLanguage } from "@/i18n/languages";
import { useAppSelector } from "@/store/hooks";
import type { WorkerFormValues } from "@/store/workerDraftSlice";
import { isSameValue } from "@/utils/isSameValue";
import { SECTION_FIELDS, type WorkerSection } from "./sections";
import { toFormValues } from "./workerForm";

interface WorkerDraft {
  /** Only the fields that the user has edited. */
  edits: Partial<WorkerFormValues>;
  /** The edits over the latest known profile. */
  values: WorkerFormValues;
  hasUnsavedChanges(section: WorkerSection): boolean;
}

export function useWorkerDraft(profile: OwnWorkerProfile | undefined): WorkerDraft {
  const language = useLanguage();
  const edits = useAppSelector((state) => state.workerDraft.values);

  return useMemo(() => {
    const savedValues = toFormValues(profile, language);
    const values = { ...savedValues, ...edits };
    return {
      edits,
      values,
      hasUnsavedChanges: (section) =>
        SECTION_FIELDS[section].some((field) => !isSameValue(values[field], savedValues[field])),
    };
  }, [edits, language, profile]);
}
