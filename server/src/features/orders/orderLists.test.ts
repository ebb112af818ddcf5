import { expect, it } from "vitest";
import type { TestUser } from "../../../test/factories.ts";
import { createOrder, createParties, fetchOrder } from "../../../test/orderFactories.ts";
import { getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS, MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

/** One order of each kind, in order of their last change. */
async function createOrderHistory() {
  const parties = await createParties(server);
  async function createAndAdvance(state: Parameters<typeof createOrder>[1], milliseconds: number) {
    const id = await createOrder(parties, state, { note: server.clock.now().toISOString() });
    server.clock.advanceBy(milliseconds);
    return id;
  }
  return {
    ...parties,
    expired: await createAndAdvance("completed", 23 * DAY_MS),
    overdue: await createAndAdvance("accepted", 8 * DAY_MS),
    requested: await createAndAdvance("requested", MINUTE_MS),
    declined: await createAndAdvance("declined", MINUTE_MS),
    reviewable: await createAndAdvance("completed", MINUTE_MS),
    accepted: await createAndAdvance("accepted", MINUTE_MS),
  };
}

async function listOrderIds(user: TestUser, query: object) {
  return getIds((await user.api.get("/orders").query(query).expect(200)).body.items);
}

it.each([
  ["client", { group: "active" }, ["accepted", "reviewable", "requested", "overdue"]],
  ["client", { group: "history" }, ["declined", "expired"]],
  ["client", { state: "completed" }, ["reviewable", "expired"]],
  ["worker", { group: "active" }, ["requested", "accepted", "overdue"]],
  ["worker", { group: "history" }, ["reviewable", "declined", "expired"]],
] as const)("lists for the %s with %o: %j", async (role, filter, expected) => {
  const history = await createOrderHistory();
  expect(await listOrderIds(history[role], { participant_role: role, ...filter })).toEqual(
    expected.map((name) => history[name]),
  );
});

it("pages without repeating an order", async () => {
  const parties = await createParties(server);
  for (let index = 0; index < 21; index += 1) await createOrder(parties, "declined");
  const firstPage = await listOrderIds(parties.client, { participant_role: "client" });
  const secondPage = await listOrderIds(parties.client, { participant_role: "client", page: 2 });
  expect([firstPage.length, new Set([...firstPage, ...secondPage]).size]).toEqual([20, 21]);
});

it("summarizes a client's orders", async () => {
  const { client } = await createOrderHistory();
  expect((await client.api.get("/orders/summary")).body).toMatchObject({
    client_active_count: 4,
    reviewable_count: 1,
    worker_active_count: 0,
    worker_requested_count: 0,
    worker_overdue_count: 0,
  });
});

it("summarizes a worker's orders", async () => {
  const { worker } = await createOrderHistory();
  expect((await worker.api.get("/orders/summary")).body).toEqual({
    client_active_count: 0,
    reviewable_count: 0,
    worker_active_count: 3,
    worker_requested_count: 1,
    worker_overdue_count: 1,
    review_reminders: [],
  });
});

it("lists a review reminder only until a day after completion", async () => {
  const { client, reviewable } = await createOrderHistory();
  const completedAt = Date.parse((await fetchOrder(client, reviewable)).completed_at);
  const fetchReminders = async () =>
    (await client.api.get("/orders/summary")).body.review_reminders;
  const remind_at = new Date(completedAt + DAY_MS).toISOString();
  expect(await fetchReminders()).toEqual([
    { order_id: reviewable, worker_name: "Bahodir Karimov", remind_at },
  ]);
  server.clock.advanceBy(DAY_MS);
  expect(await fetchReminders()).toEqual([]);
});

it("marks only an order accepted over 7 days ago as overdue", async () => {
  const { worker, overdue, accepted } = await createOrderHistory();
  expect((await fetchOrder(worker, overdue)).is_overdue).toBe(true);
  expect((await fetchOrder(worker, accepted)).is_overdue).toBe(false);
});

it("gives a review deadline only while the order is reviewable", async () => {
  const { client, reviewable, expired } = await createOrderHistory();
  const order = await fetchOrder(client, reviewable);
  expect(Date.parse(order.review_deadline) - Date.parse(order.completed_at)).toBe(30 * DAY_MS);
  expect((await fetchOrder(client, expired)).review_deadline).toBeNull();
});
