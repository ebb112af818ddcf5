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
        // The phone also reports an unchanged state, as at launch, which must not refetch.
        let wasOnline = true;
        const unsubscribers = [
          device.onForegroundChange((isForeground) =>
            dispatch(isForeground ? onFocus() : onFocusLost()),
          ),
          device.onConnectivityChange((isOnline) => {
            if (isOnline !== wasOnline) dispatch(isOnline ? onOnline() : onOffline());
            wasOnline = isOnline;
          }),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      }),
    [device, dispatch],
  );
}
