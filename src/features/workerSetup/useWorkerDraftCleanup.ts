import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useGetOwnWorkerProfileQuery } from "@/api/generated/endpoints";
import { useAccount } from "@/features/account/useAccount";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { workerDraftCleared, workerDraftFieldsCleared } from "@/store/workerDraftSlice";
import { listSavedFields } from "./workerForm";

/**
 * Removes from the draft the edits that the profile already has, as after a save whose response was
 * lost. It runs only while the calling navigator is focused, because an open form needs its edits.
 */
export function useWorkerDraftCleanup(): void {
  const dispatch = useAppDispatch();
  const hasProfile = useAccount()?.has_worker_profile;
  const isFocused = useIsFocused();
  const edits = useAppSelector((state) => (isFocused ? state.workerDraft.values : undefined));
  const editCount = Object.keys(edits ?? {}).length;
  const { currentData: profile } = useGetOwnWorkerProfileQuery(undefined, {
    skip: !hasProfile || editCount === 0,
  });

  useEffect(() => {
    if (!profile || !edits) return;
    const savedFields = listSavedFields(edits, profile);
    if (savedFields.length === editCount) dispatch(workerDraftCleared());
    else dispatch(workerDraftFieldsCleared(savedFields));
  }, [dispatch, editCount, edits, profile]);
}
