import { expect, it } from "vitest";
import {
  createUser,
  createWorker,
  getAreaAtDistance,
  TASHKENT,
  type TestUser,
} from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { PAGE_SIZE } from "../../domain/paging.ts";

const server = setUpTestServer();

async function createSavedWorker(client: TestUser, profile = {}) {
  const worker = await createWorker(server, profile);
  await client.api.put(`/saved-workers/${worker.id}`).expect(204);
  server.clock.advanceBy(1000);
  return worker;
}

async function listSavedWorkers(client: TestUser, query = {}) {
  return (await client.api.get("/saved-workers").query(query).expect(200)).body.items;
}

it("lists the last saved worker first", async () => {
  const client = await createUser(server);
  const first = await createSavedWorker(client);
  const second = await createSavedWorker(client);
  expect(await listSavedWorkers(client)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it("continues on the next page", async () => {
  const client = await createUser(server);
  const first = await createSavedWorker(client);
  for (let index = 0; index < PAGE_SIZE; index += 1) await createSavedWorker(client);
  expect(await listSavedWorkers(client, { page: 2 })).toMatchObject([{ id: first.id }]);
});

it("has the distance from the given centre", async () => {
  const client = await createUser(server);
  await createSavedWorker(client, getAreaAtDistance(3));
  expect(await listSavedWorkers(client, TASHKENT)).toMatchObject([{ distance_km: 3 }]);
});

it("does not list another user's saved workers", async () => {
  await createSavedWorker(await createUser(server));
  expect(await listSavedWorkers(await createUser(server))).toEqual([]);
});

it("saves once when requests race", async () => {
  const [client, worker] = [await createUser(server), await createWorker(server)];
  await Promise.all([1, 2, 3].map(() => client.api.put(`/saved-workers/${worker.id}`).expect(204)));
  expect(await listSavedWorkers(client)).toHaveLength(1);
});

it("unsaves idempotently", async () => {
  const client = await createUser(server);
  const worker = await createSavedWorker(client);
  await client.api.delete(`/saved-workers/${worker.id}`).expect(204);
  await client.api.delete(`/saved-workers/${worker.id}`).expect(204);
  expect(await listSavedWorkers(client)).toEqual([]);
});

it("sets is_saved on the profile for the saving user only", async () => {
  const [client, otherClient] = [await createUser(server), await createUser(server)];
  const worker = await createSavedWorker(client);
  expect((await client.api.get(`/workers/${worker.id}`)).body.is_saved).toBe(true);
  expect((await otherClient.api.get(`/workers/${worker.id}`)).body.is_saved).toBe(false);
});

it("omits a hidden worker", async () => {
  const client = await createUser(server);
  const worker = await createSavedWorker(client);
  await server.pool.query(
    "INSERT INTO hides (user_id, target_type, target_id, created_at) VALUES (:userId, 'worker', :workerId, NOW())",
    { userId: client.id, workerId: worker.id },
  );
  expect(await listSavedWorkers(client)).toEqual([]);
});

it("omits a suspended worker", async () => {
  const client = await createUser(server);
  await createSavedWorker(client);
  await server.pool.query("UPDATE worker_profiles SET status = 'suspended'");
  expect(await listSavedWorkers(client)).toEqual([]);
});

it("keeps a worker who is not taking orders", async () => {
  const client = await createUser(server);
  const worker = await createSavedWorker(client);
  await worker.api.patch("/account/worker-profile").send({ is_taking_orders: false });
  expect(await listSavedWorkers(client)).toMatchObject([{ is_taking_orders: false }]);
});

it("refuses a user without a worker profile", async () => {
  const [client, otherClient] = [await createUser(server), await createUser(server)];
  expect((await client.api.put(`/saved-workers/${otherClient.id}`)).status).toBe(404);
});

it("refuses the user's own profile", async () => {
  const worker = await createWorker(server);
  expect((await worker.api.put(`/saved-workers/${worker.id}`)).body.error.code).toBe("own_profile");
});

it("saves nothing while a transaction deletes the account", async () => {
  const [client, worker] = [await createUser(server), await createWorker(server)];
  const deletion = await server.pool.getConnection();
  await deletion.beginTransaction();
  await deletion.query("UPDATE users SET deleted_at = NOW() WHERE id = :id", { id: client.id });
  const status = client.api.put(`/saved-workers/${worker.id}`).then((response) => response.status);
  await client.api.get("/account").expect(200);
  await deletion.commit();
  deletion.release();
  expect(await status).toBe(401);
});
