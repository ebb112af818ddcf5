import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { workerDraftChanged } from "../../store/workerDraftSlice";

/** Reopens Worker setup when the app was killed behind its camera. */
export function useInterruptedWorkerSetup(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [draft] = useState(useAppSelector((state) => state.workerDraft.values));

  useEffect(() => {
    if (!draft) return;
    dispatch(workerDraftChanged(null));
    navigation.navigate("WorkerSetup", { draft });
  }, [dispatch, draft, navigation]);
}
