import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect, useRef } from "react";
import { api } from "@/api/generated/endpoints";
import { openOrderSocket, type OrderSocket, type SocketEventName } from "@/api/orderSocket";
import { useDevice } from "@/device/DeviceContext";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** What each event changes besides the orders and their notices. */
const TAGS_BY_EVENT: Record<SocketEventName, Tags> = {
  "order:requested": [],
  "order:declined": [],
  // An acceptance reveals a private number, and the next two change the completion ratio.
  "order:accepted": ["Workers"],
  "order:completed": ["Workers"],
  "order:cancelled": ["Workers"],
  "order:reviewed": ["Reviews", "Workers"],
  // A reply, or a moderation decision about the user.
  "notice:created": ["Reviews", "Workers", "OwnWorkerProfile", "Account"],
};

/** Keeps the socket open. Its events only invalidate cached data. */
export function useOrderEvents(): void {
  const { apiUrl } = useDevice();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const socketRef = useRef<OrderSocket>(null);

  useEffect(() => {
    if (!token) return;
    return setupListeners(dispatch, (_dispatch, { onOnline }) => {
      const socket = openOrderSocket(apiUrl, token, {
        onEvent: (name) => dispatch(api.util.invalidateTags(["Orders", ...TAGS_BY_EVENT[name]])),
        onReconnect() {
          dispatch(api.util.invalidateTags(["Orders"]));
          // Refetches what the open screens show, as after a lost network.
          dispatch(onOnline());
        },
        // If the session was revoked, this request gets the 401 that signs the user out.
        onRefusal: () => dispatch(api.util.invalidateTags(["Account"])),
      });
      socketRef.current = socket;
      return socket.close;
    });
  }, [apiUrl, dispatch, token]);

  const isReachable = isOnline && isForeground;
  const wasReachableRef = useRef(isReachable);
  useEffect(() => {
    if (isReachable && !wasReachableRef.current) socketRef.current?.reconnectNow();
    wasReachableRef.current = isReachable;
  }, [isReachable]);
}
