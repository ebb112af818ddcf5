import { expect, it, vi } from "vitest";
import { createS3PhotoStorage } from "../../src/adapters/s3PhotoStorage.ts";
import { buildWorkerProfile } from "../factories.ts";
import {
  createEnvironment,
  signIn,
  spawnServer,
  startServerProcess,
  WAIT_OPTIONS,
} from "../faults/serverProcess.ts";
import { createOrder, postOrder, uploadReviewPhoto } from "../orderFactories.ts";
import { setUpTestServer } from "../testServer.ts";
import { connectSocket } from "../testSocket.ts";
import { startRedis, startS3 } from "./services.ts";

const fixtureServer = setUpTestServer();

/** Two processes with separate photo directories. The client uses the first, the worker the second. */
async function startCluster(overrides = {}) {
  const redis = await startRedis();
  async function startInstance(phone: string) {
    const environment = await createEnvironment(fixtureServer.context.settings.databaseUrl);
    const variables = { ...environment.variables, REDIS_URL: redis.url, ...overrides };
    const instance = await startServerProcess(variables);
    return [instance, await signIn(instance, environment, phone)] as const;
  }
  const [[first, client], [second, worker]] = await Promise.all([
    startInstance("+998935550101"),
    startInstance("+998935550102"),
  ]);
  await worker.api.put("/account/worker-profile").send(buildWorkerProfile()).expect(200);
  const workerSocket = await connectSocket({ ...fixtureServer, url: second.url }, worker.token);
  return { redis, first, second, client, worker, workerSocket };
}

it("delivers an order event to a socket on the other instance", async () => {
  const cluster = await startCluster();
  const orderId = await createOrder(cluster);
  await expect
    .poll(() => cluster.workerSocket.events)
    .toMatchObject([{ name: "order:requested", payload: { order_id: orderId } }]);
});

it("serves a photo that was uploaded to the other instance", async () => {
  const { client, second } = await startCluster((await startS3()).variables);
  const { body } = await uploadReviewPhoto(client, new Date());
  const response = await second.api.get(body.photo_url).expect(200);
  expect(response.body.subarray(0, 2).toString("hex")).toBe("ffd8");
});

async function startS3Storage() {
  const { variables } = await startS3();
  return createS3PhotoStorage({
    bucketUrl: variables.S3_BUCKET_URL,
    region: "us-east-1",
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  });
}

it("lists more S3 objects than one response holds", async () => {
  const storage = await startS3Storage();
  const fileNames = Array.from({ length: 1001 }, (_, index) => `${index}.jpg`);
  for (const fileName of fileNames) await storage.writeFile(fileName, Buffer.from("content"));
  const listedNames = (await storage.listFileNames()).filter((name) => name.endsWith(".jpg"));
  expect(listedNames).toEqual(fileNames.toSorted());
});

it("reads a photo deleted from S3 as missing", async () => {
  const storage = await startS3Storage();
  await storage.writeFile("a.jpg", Buffer.from("content"));
  await storage.deleteFile("a.jpg");
  await storage.deleteFile("a.jpg");
  expect(await storage.readFile("a.jpg")).toBeNull();
});

it("counts code requests across instances", async () => {
  const { first, second } = await startCluster();
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      (index % 2 ? first : second).api.post("/auth/otp/request").send({ phone: "+998935550103" }),
    ),
  );
  const acceptedResponses = responses.filter((response) => response.ok);
  expect(acceptedResponses).toHaveLength(5);
});

it("ends the session after a sign-out on the other instance", async () => {
  const { first, worker } = await startCluster();
  await first.api.post("/auth/sign-out").auth(worker.token, { type: "bearer" }).expect(204);
  expect((await worker.api.get("/account")).status).toBe(401);
});

it("closes the socket after a sign-out on the other instance", async () => {
  const { first, worker, workerSocket } = await startCluster();
  await first.api.post("/auth/sign-out").auth(worker.token, { type: "bearer" }).expect(204);
  await expect.poll(() => workerSocket.socket.connected).toBe(false);
});

it("notifies local sockets while Redis is down", async () => {
  const cluster = await startCluster();
  await cluster.redis.stopProcess("SIGKILL");
  await createOrder(cluster, "accepted");
  await expect.poll(cluster.workerSocket.getEventNames).toContain("order:accepted");
});

it("delivers events again after Redis restarts", async () => {
  const cluster = await startCluster();
  await cluster.redis.stopProcess("SIGKILL");
  await cluster.redis.restartProcess();

  await vi.waitFor(
    async () => {
      await postOrder(cluster, { note: String(Date.now()) });
      expect(cluster.workerSocket.getEventNames()).toContain("order:requested");
    },
    { ...WAIT_OPTIONS, interval: 500 },
  );
});

it("shuts down with connected sockets", async () => {
  const { second } = await startCluster();
  expect(await second.stopProcess("SIGTERM")).toBe(0);
});

it("refuses to start while Redis is down", async () => {
  const redis = await startRedis();
  await redis.stopProcess("SIGKILL");
  const { variables } = await createEnvironment(fixtureServer.context.settings.databaseUrl);
  const server = spawnServer({ ...variables, REDIS_URL: redis.url });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain("Cannot connect to REDIS_URL");
});

it("lists an empty S3 object, which is an entry of the deletion log", async () => {
  const storage = await startS3Storage();
  await storage.writeFile("erased-1", Buffer.alloc(0));
  expect(await storage.listFileNames()).toContain("erased-1");
});
