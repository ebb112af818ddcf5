import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

export const LOOPBACK_HOST = "127.0.0.1";

/**
 * Accepts connections on the loopback address and forwards them to `host` on the same `port`.
 * Their source address stays the loopback address, so the `/dev` routes answer them.
 */
export async function forwardLoopback(host: string, port: number): Promise<net.Server> {
  const forwarder = net.createServer((caller) => {
    const upstream = net.connect({ host, port, localAddress: LOOPBACK_HOST });
    pipeline(caller, upstream, caller, () => upstream.destroy());
  });
  await once(forwarder.listen(port, LOOPBACK_HOST), "listening");
  return forwarder;
}
