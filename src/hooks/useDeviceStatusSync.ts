import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { useDevice } from "@/device/DeviceContext";
import { useAppDispatch } from "@/store/hooks";

/** Tells RTK Query when the app returns to the foreground or the network, so that it refetches. */
export function useDeviceStatusSync(): void {
  const device = useDevice();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const unsubscribers = [
          device.onForegroundChange((isForeground) =>
            dispatch(isForeground ? onFocus() : onFocusLost()),
          ),
          device.onConnectivityChange((isOnline) => dispatch(isOnline ? onOnline() : onOffline())),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      }),
    [device, dispatch],
  );
}
