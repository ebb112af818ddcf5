import { useEffect } from "react";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useAppDispatch } from "@/store/hooks";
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
