import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "@/device/DeviceContext";
import { useOpenSheets } from "@/hooks/openSheets";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { linkedWorkerChanged } from "@/store/sharedLinkSlice";
import { parseWorkerLink } from "./parseWorkerLink";

/** Stores each worker's link that opens the app, signed in or not. */
export function useWorkerLinkListener(): void {
  const device = useDevice();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      device.onLinkOpen((url) => {
        const workerId = parseWorkerLink(url);
        if (workerId) dispatch(linkedWorkerChanged(workerId));
      }),
    [device, dispatch],
  );
}

/** Opens the profile of a stored link, once. */
export function useLinkedWorkerNavigation(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAfterSheetsClose } = useOpenSheets();
  const workerId = useAppSelector((state) => state.sharedLink.workerId);

  useEffect(() => {
    if (!workerId) return;
    dispatch(linkedWorkerChanged(null));
    runAfterSheetsClose(() => navigation.navigate("WorkerProfile", { workerId }));
  }, [dispatch, navigation, runAfterSheetsClose, workerId]);
}
