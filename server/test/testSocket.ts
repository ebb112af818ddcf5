import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import type { TestServer } from "./testServer.ts";

/** Connects a socket that records its events. Rejects with the server's refusal. */
export async function connectSocket(server: TestServer, token?: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: unknown }[] = [];
  // `notice:latest` describes the time before the connection, so it is not among the events.
  const latestNotices: unknown[] = [];
  socket.onAny((name, payload) =>
    name === "notice:latest" ? latestNotices.push(payload) : events.push({ name, payload }),
  );
  await new Promise<void>((resolve, reject) => {
    socket.on("connect", resolve).on("connect_error", reject);
  });
  return { socket, events, latestNotices, getEventNames: () => events.map((event) => event.name) };
}
