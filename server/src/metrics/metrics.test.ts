import supertest from "supertest";
import { beforeEach, expect, it, vi } from "vitest";
import { receiveCode } from "../../test/accountFactories.ts";
import { createUser, createWorker, TASHKENT } from "../../test/factories.ts";
import { setUpTestServer } from "../../test/testServer.ts";
import { connectSocket } from "../../test/testSocket.ts";
import { HOUR_MS } from "../domain/time.ts";
import { startJobs } from "../jobs.ts";
import { createMetricsServer } from "./createMetricsServer.ts";

const PHONE = "+998901234567";

const server = setUpTestServer();
let metricsServer: ReturnType<typeof createMetricsServer>;

beforeEach(() => {
  metricsServer = createMetricsServer(server.context).listen(0, "127.0.0.1");
  return () => metricsServer.close();
});

async function readMetric(series: string) {
  const { text } = await supertest(metricsServer).get("/metrics").expect(200);
  const line = text.split("\n").find((candidate) => candidate.startsWith(`${series} `));
  return line && Number(line.slice(series.length));
}

it("is not served on the API's port", async () => {
  await server.api.get("/metrics").expect(404);
});

it("counts requests by route pattern and status", async () => {
  await server.api.get("/workers/first");
  await server.api.get("/workers/second");
  const labels = '{method="GET",route="/workers/:id",status="401"}';
  expect(await readMetric(`yaqin_http_request_duration_seconds_count${labels}`)).toBe(2);
});

it("counts the queries that wait for a connection", async () => {
  const { connectionLimit } = server.pool.pool.config;
  await Promise.all(Array.from({ length: connectionLimit! + 3 }, () => server.pool.query("DO 1")));
  expect(await readMetric("yaqin_database_pool_waits_total")).toBe(3);
});

it("follows the open sockets", async () => {
  const { socket } = await connectSocket(server, (await createUser(server)).token);
  expect(await readMetric("yaqin_sockets")).toBe(1);
  socket.disconnect();
  await expect.poll(() => readMetric("yaqin_sockets")).toBe(0);
});

it("reports the SMS budget that is left", async () => {
  await server.api.post("/auth/otp/request").send({ phone: PHONE }).expect(204);
  expect(await readMetric("yaqin_sms_budget_remaining")).toBe(4999);
  expect(await readMetric("yaqin_order_sms_budget_remaining")).toBe(1000);
});

it("counts the codes that were sent", async () => {
  await receiveCode(server, PHONE);
  await receiveCode(server, PHONE);
  expect(await readMetric("yaqin_codes_sent_total")).toBe(2);
});

it("counts sign-ins", async () => {
  const code = await receiveCode(server, PHONE);
  await server.api.post("/auth/otp/verify").send({ phone: PHONE, code }).expect(200);
  expect(await readMetric("yaqin_sign_ins_total")).toBe(1);
});

it("counts empty searches by city and trade", async () => {
  await createWorker(server);
  const { api } = await createUser(server);
  for (const trade of ["plumber", "welder"]) {
    await api
      .get("/workers")
      .query({ trade, radius: 10, ...TASHKENT })
      .expect(200);
  }
  const readCount = (trade: string) =>
    readMetric(`yaqin_empty_searches_total{city="tashkent",trade="${trade}"}`);
  expect([await readCount("plumber"), await readCount("welder")]).toEqual([undefined, 1]);
});

it("counts the failures of a job", async () => {
  const job = { name: "failing", intervalMs: HOUR_MS, run: () => Promise.reject(new Error()) };
  await startJobs(server.context, [job])();
  expect(await readMetric('yaqin_job_failures_total{job_name="failing"}')).toBe(1);
});

it("reports the age of the oldest open report", async () => {
  const worker = await createWorker(server);
  for (const reporter of [await createUser(server), await createUser(server)]) {
    await reporter.api
      .post("/reports")
      .send({ target_type: "worker", target_id: worker.id, reason: "spam" });
    server.clock.advanceBy(HOUR_MS);
  }
  expect(await readMetric("yaqin_oldest_open_report_age_seconds")).toBe(7200);
});

it("answers while the database fails", async () => {
  vi.spyOn(server.pool, "query").mockRejectedValue(new Error("connection lost"));
  expect(await readMetric("yaqin_oldest_open_report_age_seconds")).toBeNaN();
});
