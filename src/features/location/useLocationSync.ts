import { useEffect } from "react";
import { useAppDispatch } from "../../store/hooks";
import { useIsForeground, useIsOnline } from "../session/deviceStatus";
import { refreshLocation } from "./locationThunks";

/** Refreshes the position on each return to the foreground or the network. */
export function useLocationSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground) void dispatch(refreshLocation());
  }, [dispatch, isForeground, isOnline]);
}
