import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

export interface StubRequest {
  method?: string;
  url: URL;
  headers: http.IncomingHttpHeaders;
  body: string;
}

export interface StubResponse {
  status: number;
  body: string | object;
}

/** A loopback HTTP server for the current test. It records each request before it responds. */
export async function startHttpStub(
  createResponse: (request: StubRequest) => StubResponse | Promise<StubResponse>,
) {
  const requests: StubRequest[] = [];
  const server = http.createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url ?? "", "http://127.0.0.1");
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);
    const { status, body } = await createResponse(request);
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export const KANNEL_ACCEPTED = { status: 202, body: "0: Accepted for delivery" };
