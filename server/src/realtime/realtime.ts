import type { Server } from "socket.io";
import { noticeEventNameSchema, type OrderEventName, type OrderEventPayload } from "./events.ts";

/** Call these after the transaction has committed. */
export interface Realtime {
  publishOrderEvent(
    event: OrderEventName,
    order: { id: string; client_id: string; worker_id: string },
  ): void;
  /** For a notice that no order event accompanies. */
  publishNotice(userId: string): void;
  /** False when another instance does not answer. */
  isUserConnected(userId: string): Promise<boolean>;
  disconnectSession(tokenHash: string): void;
  disconnectUser(userId: string): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}

export function createRealtime(io: Server): Realtime {
  return {
    publishOrderEvent(event, { id, client_id, worker_id }) {
      const payload: OrderEventPayload = { order_id: id, client_id, worker_id };
      io.to([getUserRoom(client_id), getUserRoom(worker_id)]).emit(event, payload);
    },
    publishNotice: (userId) => io.to(getUserRoom(userId)).emit(noticeEventNameSchema.enum.created),
    async isUserConnected(userId) {
      const sockets = await io
        .in(getUserRoom(userId))
        .fetchSockets()
        .catch(() => []);
      return sockets.length > 0;
    },
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
  };
}
