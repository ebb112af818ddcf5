import { useEffect, useEffectEvent, useRef } from "react";
import { api } from "@/api/generated/endpoints";
import { openOrderSocket, type OrderEvent, type OrderSocket } from "@/api/orderSocket";
import { refetchOpenScreens } from "@/api/refetchOpenScreens";
import { useDevice } from "@/device/DeviceContext";
import { useOrderNotifier } from "@/features/notifications/useOrderNotifier";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Keeps the socket open. Its events only invalidate cached data and raise notifications. */
export function useOrderEvents(): void {
  const { apiUrl } = useDevice();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const notifyOfEvent = useOrderNotifier();
  const socketRef = useRef<OrderSocket>(null);

  const handleEvent = useEffectEvent((event: OrderEvent) => {
    dispatch(api.util.invalidateTags(["Orders"]));
    // A review changes the rating, and a cancellation can come from a suspension.
    if (event.name === "order:reviewed") dispatch(api.util.invalidateTags(["Reviews"]));
    if (event.name === "order:cancelled") dispatch(api.util.invalidateTags(["OwnWorkerProfile"]));
    void notifyOfEvent(event);
  });

  useEffect(() => {
    if (!token) return;
    const socket = openOrderSocket(apiUrl, token, {
      onEvent: (event) => handleEvent(event),
      onReconnect() {
        dispatch(api.util.invalidateTags(["Orders"]));
        dispatch(refetchOpenScreens());
      },
      // If the session was revoked, this request gets the 401 that signs the user out.
      onRefusal: () => dispatch(api.util.invalidateTags(["Account"])),
    });
    socketRef.current = socket;
    return socket.close;
  }, [apiUrl, dispatch, token]);

  const isReachable = isOnline && isForeground;
  const wasReachableRef = useRef(isReachable);
  useEffect(() => {
    if (isReachable && !wasReachableRef.current) socketRef.current?.reconnectNow();
    wasReachableRef.current = isReachable;
  }, [isReachable]);
}
