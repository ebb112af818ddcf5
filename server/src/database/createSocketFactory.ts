import net from "node:net";
import type { ConnectionOptions } from "mysql2/promise";
import { SECOND_MS } from "../domain/time.ts";

const FAIL_FAST_PERIOD_MS = SECOND_MS;

/**
 * Returns a mysql2 `stream` factory whose sockets fail after `timeoutMs` without traffic. Sockets
 * created right after such a failure fail at once, which empties the pool's queue. Otherwise each
 * waiting query would time out in turn, because the pool has no acquisition timeout.
 */
export function createSocketFactory(
  timeoutMs: number,
): (options: { config: ConnectionOptions }) => net.Socket {
  const createTimeoutError = (): Error =>
    Object.assign(new Error(`MySQL sent nothing for ${timeoutMs} ms`), { code: "ETIMEDOUT" });
  let failFastUntil = 0;

  return ({ config: { host, port = 3306, socketPath } }) => {
    if (performance.now() < failFastUntil) return new net.Socket().destroy(createTimeoutError());

    const socket = net.connect(socketPath ? { path: socketPath } : { host, port, noDelay: true });
    return socket.setTimeout(timeoutMs, () => {
      failFastUntil = performance.now() + FAIL_FAST_PERIOD_MS;
      socket.destroy(createTimeoutError());
    });
  };
}
