import type { RowDataPacket } from "mysql2/promise";
import supertest from "supertest";
import { beforeEach, expect, it } from "vitest";
import { receiveCode } from "../accountFactories.ts";
import type { TestUser } from "../factories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  type Parties,
} from "../orderFactories.ts";
import { setUpTestServer } from "../testServer.ts";
import { startTcpProxy } from "./tcpProxy.ts";

const server = setUpTestServer();
let parties: Parties;

beforeEach(async () => {
  parties = await createParties(server);
});

/** Sends the request through a proxy that drops the response, and returns the retry's response. */
async function sendWithRetry(user: TestUser, method: "post" | "delete", path: string, body = {}) {
  const proxy = await startTcpProxy(server.url);
  proxy.setMode("dropResponses");
  const lossyApi = supertest.agent(proxy.url).auth(user.token, { type: "bearer" });
  await expect(lossyApi[method](path).send(body)).rejects.toThrow(/socket hang up|ECONNRESET/);
  return user.api[method](path).send(body);
}

async function countRows(tableName: string) {
  const [rows] = await server.pool.query<RowDataPacket[]>(`SELECT 1 FROM ${tableName}`);
  return rows.length;
}

it("records one order", async () => {
  const input = { worker_id: parties.worker.id, trade: "plumber", note: "Tap leaks" };
  const response = await sendWithRetry(parties.client, "post", "/orders", input);
  expect([response.status, await countRows("orders")]).toEqual([201, 1]);
});

it.each([
  ["accept", "worker", "requested", "accepted"],
  ["decline", "worker", "requested", "declined"],
  ["cancel", "client", "requested", "cancelled"],
  ["complete", "worker", "accepted", "completed"],
] as const)("confirms a repeated %s", async (action, role, initialState, expectedState) => {
  const orderId = await createOrder(parties, initialState);
  const response = await sendWithRetry(parties[role], "post", `/orders/${orderId}/${action}`);
  expect([response.status, response.body.state]).toEqual([200, expectedState]);
});

it("stores one review", async () => {
  const input = await buildReview(server, parties.client, await createOrder(parties, "completed"));
  const response = await sendWithRetry(parties.client, "post", "/reviews", input);
  expect([response.status, await countRows("reviews")]).toEqual([201, 1]);
});

it("stores one reply", async () => {
  const path = `/reviews/${(await createReview(server, parties)).id}/reply`;
  const response = await sendWithRetry(parties.worker, "post", path, { text: "Thank you" });
  expect([response.status, await countRows("review_replies")]).toEqual([201, 1]);
});

it("files one report", async () => {
  const input = { target_type: "worker", target_id: parties.worker.id, reason: "spam" };
  const response = await sendWithRetry(parties.client, "post", "/reports", input);
  expect([response.ok, await countRows("reports")]).toEqual([true, 1]);
});

it("stores one hide", async () => {
  const input = { target_type: "worker", target_id: parties.worker.id };
  const response = await sendWithRetry(parties.client, "post", "/hides", input);
  expect([response.ok, await countRows("hides")]).toEqual([true, 1]);
});

it("answers a repeated account deletion with 401, which signs the app out", async () => {
  const { phone } = parties.worker;
  const code = await receiveCode(server, phone);
  const response = await sendWithRetry(parties.worker, "delete", "/account", { code });
  expect([response.status, await countRows("worker_profiles")]).toEqual([401, 0]);
});
