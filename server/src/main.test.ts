import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { expect, it, vi } from "vitest";
import packageJson from "../package.json" with { type: "json" };
import { buildWorkerProfile, createWorker, TASHKENT } from "../test/factories.ts";
import { KANNEL_ACCEPTED, startHttpStub, waitForever } from "../test/faults/httpStub.ts";
import {
  createEnvironment,
  signIn,
  spawnServer,
  startServerProcess,
  WAIT_OPTIONS,
} from "../test/faults/serverProcess.ts";
import { createOrder, createParties } from "../test/orderFactories.ts";
import { setUpTestServer } from "../test/testServer.ts";
import { CHECK_FILE_NAME } from "./checkDependencies.ts";
import { HOUR_MS } from "./domain/time.ts";
import { buildWeeklyHours } from "./features/hours/weekIntervals.ts";

const PHONE = "+998935550101";
const S3_CREDENTIALS = { S3_ACCESS_KEY_ID: "key", S3_SECRET_ACCESS_KEY: "secret" };

const testServer = setUpTestServer();
const createTestEnvironment = () => createEnvironment(testServer.context.settings.databaseUrl);

async function getStartupFailure(overrides: Record<string, string>) {
  const { variables } = await createTestEnvironment();
  const server = spawnServer({ ...variables, ...overrides });
  expect(await server.exitCode).toBe(1);
  return server.getOutput();
}

it("signs a worker in through Kannel and finds them", async () => {
  const environment = await createTestEnvironment();
  const server = await startServerProcess(environment.variables);
  const worker = await signIn(server, environment, PHONE);
  await worker.api.put("/account/worker-profile").send(buildWorkerProfile()).expect(200);

  const response = await worker.api
    .get("/workers")
    .query({ trade: "plumber", radius: 10, ...TASHKENT });
  expect(response.body.items).toMatchObject([{ id: worker.id }]);
});

it("logs no phone number, token, coordinate or password", async () => {
  const environment = await createTestEnvironment();
  const server = await startServerProcess(environment.variables);
  const user = await signIn(server, environment, PHONE);
  await user.api.get("/workers").query({ trade: "plumber", radius: 10, ...TASHKENT });
  await server.stopProcess("SIGTERM");

  expect(server.getOutput()).toContain('"route":"/workers"');
  for (const value of [PHONE.slice(1), user.token, String(TASHKENT.lat), "kannel-password"]) {
    expect(server.getOutput()).not.toContain(value);
  }
});

it("refuses to start without a secret", async () => {
  expect(await getStartupFailure({ SECRET: "" })).toContain("SECRET: is required");
});

it("refuses to start on a missing database", async () => {
  const databaseUrl = new URL(testServer.context.settings.databaseUrl);
  databaseUrl.pathname += "_missing";
  expect(await getStartupFailure({ DATABASE_URL: databaseUrl.href })).toContain("DATABASE_URL");
});

it("refuses to start with pending migrations", async () => {
  await testServer.pool.query("UPDATE schemaversion SET version = -version");
  try {
    expect(await getStartupFailure({})).toContain("npm run migrate");
  } finally {
    await testServer.pool.query("UPDATE schemaversion SET version = -version");
  }
});

it("refuses to start when it cannot write photos", async () => {
  const output = await getStartupFailure({
    PHOTO_DIRECTORY: path.join(import.meta.filename, "photos"),
  });
  expect(output).toContain("Cannot write to PHOTO_DIRECTORY");
});

it("refuses to start when S3 rejects its credentials", async () => {
  const s3 = await startHttpStub(() => ({ status: 403, body: "<Code>InvalidAccessKeyId</Code>" }));
  expect(await getStartupFailure({ ...S3_CREDENTIALS, S3_BUCKET_URL: s3.url })).toContain(
    "Cannot write to S3_BUCKET_URL (InvalidAccessKeyId)",
  );
});

// Every write to /dev/full fails with ENOSPC.
it.runIf(existsSync("/dev/full"))("starts while the photo disk is full", async () => {
  const { variables } = await createTestEnvironment();
  const directory = path.join(variables.PHOTO_DIRECTORY!, CHECK_FILE_NAME.slice(0, 2));
  await fs.mkdir(directory);
  await fs.symlink("/dev/full", path.join(directory, CHECK_FILE_NAME));

  const server = await startServerProcess(variables);
  await server.api.get("/health").expect(200);
  expect(server.getOutput()).toContain("ENOSPC");
});

it("starts while S3 is unavailable", async () => {
  const { variables } = await createTestEnvironment();
  const s3 = await startHttpStub(() => ({ status: 503, body: "<Code>SlowDown</Code>" }));
  const server = await startServerProcess({
    ...variables,
    ...S3_CREDENTIALS,
    S3_BUCKET_URL: s3.url,
  });
  await server.api.get("/health").expect(200);
});

it("finishes a request in progress before it exits on SIGTERM", async () => {
  const { variables } = await createTestEnvironment();
  const kannel = await startHttpStub(async () => {
    void server.stopProcess("SIGTERM");
    await server.waitForOutput(/shutting down/);
    return KANNEL_ACCEPTED;
  });
  const server = await startServerProcess({ ...variables, KANNEL_URL: kannel.url });

  await server.api.post("/auth/otp/request").send({ phone: PHONE }).expect(204);
  expect(await server.exitCode).toBe(0);
});

it("leaves a backlog of reminders for the next start on SIGTERM", async () => {
  testServer.clock.setTime(new Date(Date.now() - HOUR_MS));
  // Workers who are always available get reminders at night too.
  const working_hours = buildWeeklyHours(() => [{ opens_at: "00:00", closes_at: "24:00" }]);
  for (let index = 0; index < 3; index += 1) {
    await createOrder(await createParties(testServer, { working_hours }));
  }
  const { variables } = await createTestEnvironment();
  const kannel = await startHttpStub(async () => {
    void server.stopProcess("SIGTERM");
    await server.waitForOutput(/shutting down/);
    return KANNEL_ACCEPTED;
  });
  const server = spawnServer({ ...variables, KANNEL_URL: kannel.url });

  expect(await server.exitCode).toBe(0);
  expect(kannel.requests).toHaveLength(1);
});

it("has a start script without POSIX shell syntax, so that it runs on Windows", () => {
  expect(packageJson.scripts.start).toMatch(/^node [\w ./-]+$/);
});

it("exits on SIGTERM while the translator hangs", async () => {
  await createWorker(testServer);
  const { variables } = await createTestEnvironment();
  const translator = await startHttpStub(waitForever);
  const server = await startServerProcess({
    ...variables,
    TRANSLATOR_URL: translator.url,
    TRANSLATOR_MODEL: "model",
  });
  await vi.waitUntil(() => translator.requests.length > 0, WAIT_OPTIONS);

  expect(await server.stopProcess("SIGTERM")).toBe(0);
});
