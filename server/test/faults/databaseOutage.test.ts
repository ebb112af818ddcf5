import type { RowDataPacket } from "mysql2/promise";
import supertest from "supertest";
import { expect, it, onTestFinished, vi } from "vitest";
import { createServer } from "../../src/createServer.ts";
import { runInTransaction } from "../../src/database/transaction.ts";
import { setUpTestServer } from "../testServer.ts";
import { createEnvironment, startServerProcess, WAIT_OPTIONS } from "./serverProcess.ts";
import { startTcpProxy } from "./tcpProxy.ts";
import {
  expectAcknowledgedWrites,
  expectConsistentData,
  listUnexpectedFailures,
  runWorkload,
} from "./workload.ts";

const fixtureServer = setUpTestServer();

const startDatabaseProxy = () => startTcpProxy(fixtureServer.context.settings.databaseUrl);

async function startServerWithShortTimeout(databaseUrl: string) {
  const { context } = fixtureServer;
  const server = createServer(
    { ...context, settings: { ...context.settings, databaseUrl } },
    { databaseTimeoutMs: 3000 },
  );
  onTestFinished(server.close);
  return supertest(await server.listen(0, "127.0.0.1"));
}

async function isRateLimiterWaiting() {
  const [rows] = await fixtureServer.pool.query<RowDataPacket[]>(
    `SELECT 1 FROM information_schema.processlist
     WHERE db = DATABASE() AND info LIKE 'INSERT%rate_limits%'`,
  );
  return rows.length > 0;
}

it.each(["requested", "uploaded", "reviewed"] as const)(
  "answers 503 and recovers when connections are cut after the first '%s' response",
  async (faultStep) => {
    const proxy = await startDatabaseProxy();
    const { variables, getLastCode } = await createEnvironment(proxy.url);
    const { url, api } = await startServerProcess(variables);

    const injectFault = () => proxy.setMode("reset");
    const journals = await runWorkload(fixtureServer, { url, getLastCode, faultStep, injectFault });
    await api.get("/health").expect(503);
    proxy.setMode("forward");

    expect(listUnexpectedFailures(journals, 503)).toEqual([]);
    await api.get("/health").expect(200);
    await expectAcknowledgedWrites(fixtureServer.pool, journals);
    await expectConsistentData(fixtureServer.pool);
  },
);

it("survives a connection that is cut while the rate limiter waits for a lock", async () => {
  const proxy = await startDatabaseProxy();
  const { api } = await startServerProcess((await createEnvironment(proxy.url)).variables);
  const requestCode = () => api.post("/auth/otp/request").send({ phone: "+998901234567" });
  await requestCode().expect(204);

  const response = await runInTransaction(fixtureServer.pool, async (transaction) => {
    await transaction.query("SELECT 1 FROM rate_limits FOR UPDATE");
    const cutConnections = vi
      .waitUntil(isRateLimiterWaiting, WAIT_OPTIONS)
      .then(() => proxy.setMode("reset"));
    return (await Promise.all([requestCode(), cutConnections]))[0];
  });
  proxy.setMode("forward");

  expect(response.status).toBe(503);
  await api.get("/health").expect(200);
});

// If queued requests timed out one pool's worth at a time, 500 would exceed the test's timeout.
it("answers every queued request with 503 while the database hangs", async () => {
  const proxy = await startDatabaseProxy();
  const api = await startServerWithShortTimeout(proxy.url);
  await api.get("/health").expect(200);

  proxy.setMode("hang");
  const responses = await Promise.all(Array.from({ length: 500 }, () => api.get("/health")));
  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([503]));
});

it("recovers when a hung database answers again", async () => {
  const proxy = await startDatabaseProxy();
  const api = await startServerWithShortTimeout(proxy.url);
  await api.get("/health").expect(200);
  proxy.setMode("hang");
  await api.post("/auth/otp/request").send({ phone: "+998901234567" }).expect(503);

  proxy.setMode("forward");
  await vi.waitFor(() => api.get("/health").expect(200), WAIT_OPTIONS);
});
