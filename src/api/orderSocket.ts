import { io } from "socket.io-client";
import { ENUMS } from "./generated/constraints";

const RECONNECT_DELAY_MS = 5000;
/** A notice gets its time before its transaction commits. */
const COMMIT_MARGIN_MS = 1000;
const [LATEST_NOTICE_EVENT] = ENUMS.ConnectionEventName;
const EVENT_NAMES = [...ENUMS.OrderEventName, ...ENUMS.NoticeEventName];

export type SocketEventName = (typeof EVENT_NAMES)[number];

interface OrderSocketListeners {
  onEvent(name: SocketEventName): void;
  /** The socket has connected after a drop or a failed attempt, so events may have been missed. */
  onReconnect(): void;
  /** The server closed or refused the connection, as it does when the session is revoked. */
  onRefusal(): void;
}

export interface OrderSocket {
  /** Skips the wait before the next attempt. */
  reconnectNow(): void;
  close(): void;
}

export function openOrderSocket(
  apiUrl: string,
  token: string,
  { onEvent, onReconnect, onRefusal }: OrderSocketListeners,
): OrderSocket {
  // Without HTTP polling, several server instances need no sticky sessions.
  const socket = io(apiUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  const openedAt = Date.now();
  let hasReconnected = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isFirstAttempt = true;

  // Socket.IO reconnects by itself after a drop, but not after a refusal.
  function handleDisconnection(): void {
    isFirstAttempt = false;
    if (socket.active) return;
    onRefusal();
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  function handleConnection(): void {
    hasReconnected = !isFirstAttempt;
    if (hasReconnected) onReconnect();
    isFirstAttempt = false;
  }

  // The first connection refetches nothing, unless a notice was created while it was opening.
  function handleLatestNotice({ age_ms }: { age_ms: number }): void {
    if (!hasReconnected && age_ms <= Date.now() - openedAt + COMMIT_MARGIN_MS)
      onEvent("notice:created");
  }

  socket.on("connect", handleConnection).on("connect_error", handleDisconnection);
  socket.on("disconnect", (reason) => reason === "io server disconnect" && handleDisconnection());
  socket.on(LATEST_NOTICE_EVENT, handleLatestNotice);
  for (const name of EVENT_NAMES) socket.on(name, () => onEvent(name));

  return {
    reconnectNow() {
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
