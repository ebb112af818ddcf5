import { beforeEach, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, type TestUser } from "../../../test/factories.ts";
import { createOrder, createParties } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS, MINUTE_MS } from "../../domain/time.ts";
import { purgeInteractionsJob } from "./jobs.ts";

const server = setUpTestServer();
let client: TestUser;
let worker: TestUser;

beforeEach(async () => {
  // 23:59 on 10 March in Tashkent.
  server.clock.setTime(new Date("2027-03-10T18:59:00Z"));
  ({ client, worker } = await createParties(server));
});

function postInteraction(user: TestUser, kind: string, workerId = worker.id) {
  return user.api.post(`/workers/${workerId}/interactions`).send({ kind });
}

async function listDays() {
  return (await worker.api.get("/account/worker-statistics").expect(200)).body.days;
}

async function listCounts(name: string) {
  return (await listDays()).map((day: Record<string, number>) => day[name]);
}

async function countRows(tableName: string) {
  const [rows] = await server.pool.query(`SELECT * FROM ${tableName}`);
  return (rows as unknown[]).length;
}

it("lists seven local days that end today, and names no viewer", async () => {
  await postInteraction(client, "call").expect(204);
  server.clock.advanceBy(MINUTE_MS);
  expect(await listDays()).toEqual(
    ["05", "06", "07", "08", "09", "10", "11"].map((day) => ({
      date: `2027-03-${day}`,
      view_count: 0,
      call_count: day === "10" ? 1 : 0,
      order_count: 0,
    })),
  );
});

it("counts each person once a day, also when requests race", async () => {
  const otherClient = await createUser(server);
  await Promise.all(
    [client, client, client, otherClient].map((user) => postInteraction(user, "view").expect(204)),
  );
  expect(await listCounts("view_count")).toEqual([0, 0, 0, 0, 0, 0, 2]);
});

it("counts a person again after local midnight", async () => {
  await postInteraction(client, "view");
  server.clock.advanceBy(MINUTE_MS);
  await postInteraction(client, "view");
  expect(await listCounts("view_count")).toEqual([0, 0, 0, 0, 0, 1, 1]);
});

it("counts a view and a call of one person separately", async () => {
  await postInteraction(client, "view");
  await postInteraction(client, "call");
  expect((await listDays()).at(-1)).toMatchObject({ view_count: 1, call_count: 1 });
});

it("does not count the owner", async () => {
  await postInteraction(worker, "view").expect(204);
  expect((await listDays()).at(-1).view_count).toBe(0);
});

it("does not count a request for the profile", async () => {
  await client.api.get(`/workers/${worker.id}`).expect(200);
  expect((await listDays()).at(-1).view_count).toBe(0);
});

it("counts an order on the local day on which it was recorded", async () => {
  await createOrder({ client, worker }, "completed");
  server.clock.advanceBy(MINUTE_MS);
  await createOrder({ client, worker }, "requested");
  server.clock.advanceBy(5 * DAY_MS);
  expect(await listCounts("order_count")).toEqual([1, 1, 0, 0, 0, 0, 0]);
});

it("answers 404 for a user without a worker profile", async () => {
  await postInteraction(worker, "view", client.id).expect(404);
  await client.api.get("/account/worker-statistics").expect(404);
});

it("remembers who was counted until the day ends", async () => {
  await postInteraction(client, "view");
  await purgeInteractionsJob.run(server.context);
  expect(await countRows("worker_interactions")).toBe(1);
});

it("keeps only the totals of a past day", async () => {
  await postInteraction(client, "view");
  server.clock.advanceBy(MINUTE_MS);
  await purgeInteractionsJob.run(server.context);
  expect(await countRows("worker_interactions")).toBe(0);
  expect(await listCounts("view_count")).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

it("erases a deleted viewer's interactions", async () => {
  await postInteraction(client, "view");
  await deleteAccount(server, client);
  expect(await countRows("worker_interactions")).toBe(0);
});

it("erases a deleted worker's interactions and totals", async () => {
  await postInteraction(client, "view");
  await deleteAccount(server, worker);
  expect(await countRows("worker_interactions")).toBe(0);
  expect(await countRows("worker_daily_totals")).toBe(0);
});
