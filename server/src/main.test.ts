import path from "node:path";
import { expect, it, vi } from "vitest";
import { buildWorkerProfile, createWorker, TASHKENT } from "../test/factories.ts";
import { KANNEL_ACCEPTED, startHttpStub, waitForever } from "../test/faults/httpStub.ts";
import {
  createEnvironment,
  signIn,
  spawnServer,
  startServerProcess,
  WAIT_OPTIONS,
} from "../test/faults/serverProcess.ts";
import { setUpTestServer } from "../test/testServer.ts";

const PHONE = "+998935550101";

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

  expect(server.getOutput()).toContain('"path":"/workers"');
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
