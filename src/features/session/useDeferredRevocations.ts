import { useEffect } from "react";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { sendDeferredRevocations } from "@/store/revocationThunks";

/** Revokes sessions that were signed out offline, whenever the server may be within reach. */
export function useDeferredRevocations(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const token = useAppSelector((state) => state.session.token);

  useEffect(() => {
    if (isOnline && isForeground) void dispatch(sendDeferredRevocations());
  }, [dispatch, isOnline, isForeground, token]);
}
