import type { Socket } from "socket.io";
import type { Context } from "../context.ts";
import { selectLatestNoticeTime } from "../features/notices/repository.ts";
import { connectionEventNameSchema, type LatestNoticePayload } from "./events.ts";

/**
 * Tells a new socket the age of the user's newest unseen notice. The app opens the socket together
 * with its first requests, so a notice younger than the socket may be missing from their responses.
 */
export async function sendLatestNotice(context: Context, socket: Socket): Promise<void> {
  try {
    const createdAt = await selectLatestNoticeTime(context.pool, socket.data.userId);
    if (!createdAt) return;
    const payload: LatestNoticePayload = {
      age_ms: context.clock.now().getTime() - createdAt.getTime(),
    };
    socket.emit(connectionEventNameSchema.enum.latestNotice, payload);
  } catch (error) {
    context.logger.warn({ err: error }, "latest notice was not read");
    // The app refetches when it reconnects.
    socket.conn.close();
  }
}
