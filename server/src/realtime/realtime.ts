import type { Server } from "socket.io";
import type { OrderEventName, OrderEventPayload } from "./events.ts";

/** Call these after the transaction has committed. */
export interface Realtime {
  publishOrderEvent(
    event: OrderEventName,
    order: { id: string; client_id: string; worker_id: string },
  ): void;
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
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
  };
}
