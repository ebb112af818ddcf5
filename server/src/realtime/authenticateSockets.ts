import type { Server } from "socket.io";
import type { Context } from "../context.ts";
import { ApiError } from "../domain/errors.ts";
import { authenticateToken } from "../features/auth/sessionService.ts";
import { getSessionRoom, getUserRoom } from "./realtime.ts";

export const MAX_SOCKETS_PER_USER = 10;

/** The oldest go, because a phone that lost its network leaves a socket open until a ping fails. */
function disconnectExcessSockets(io: Server, userId: string): void {
  const { adapter, sockets } = io.sockets;
  const socketIds = [...(adapter.rooms.get(getUserRoom(userId)) ?? [])];
  for (const id of socketIds.slice(0, -MAX_SOCKETS_PER_USER)) sockets.get(id)?.disconnect(true);
}

/** Admits a socket whose handshake has a valid `auth.token`. A refusal's message is an error code. */
export function authenticateSockets(io: Server, context: Context): void {
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const session = await authenticateToken(
        context,
        typeof token === "string" ? token : undefined,
      );
      await socket.join([getUserRoom(session.userId), getSessionRoom(session.tokenHash)]);
      socket.data.userId = session.userId;
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : "database_unavailable"));
      // Socket.IO writes the refusal on the next tick, and leaves the connection open.
      setImmediate(() => socket.conn.close());
    }
  });
  io.on("connection", (socket) => disconnectExcessSockets(io, socket.data.userId));
}
