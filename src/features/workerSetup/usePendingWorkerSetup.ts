import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { workerSetupPendingChanged } from "@/store/sessionSlice";

/** Opens Worker setup once, for a new user who chose "I offer services". */
export function usePendingWorkerSetup(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPending = useAppSelector((state) => state.session.isWorkerSetupPending);

  useEffect(() => {
    if (!isPending) return;
    dispatch(workerSetupPendingChanged(false));
    navigation.navigate("WorkerSetup");
  }, [dispatch, isPending, navigation]);
}
