import type { Server } from "socket.io";
import type { Context } from "../context.ts";
import { ApiError } from "../domain/errors.ts";
import { authenticateToken } from "../features/auth/sessionService.ts";
import { getSessionRoom, getUserRoom } from "./realtime.ts";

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
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : "database_unavailable"));
    }
  });
}
