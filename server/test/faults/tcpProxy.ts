import { once } from "node:events";
import net from "node:net";
import { onTestFinished } from "vitest";

/** `reset` drops connections, `hang` forwards nothing, and `dropResponses` forwards requests only. */
export type ProxyMode = "forward" | "reset" | "hang" | "dropResponses";

/** A loopback proxy for the current test. `url` is `targetUrl` with the proxy's host and port. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<net.Socket>();
  let mode: ProxyMode = "forward";

  const server = net.createServer({ noDelay: true }, (client) => {
    if (mode === "reset") return void client.resetAndDestroy();

    const port = Number(target.port || 3306);
    const upstream = net.connect({ host: target.hostname, port, noDelay: true });
    client.on("data", (chunk) => mode !== "hang" && upstream.write(chunk));
    upstream.on("data", (chunk) => {
      if (mode === "forward") client.write(chunk);
      if (mode === "dropResponses") client.destroy();
    });
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on("error", () => undefined);
      socket.on("close", () => {
        sockets.delete(socket);
        client.end();
        upstream.end();
      });
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === "reset") sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    setMode("reset");
    server.close();
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;
  return { url: url.href.replace(/\/$/, ""), setMode };
}
