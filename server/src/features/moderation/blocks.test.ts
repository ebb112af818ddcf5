import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { buildWorkerProfile, createUser } from "../../../test/factories.ts";
import { postBlock } from "../../../test/moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  fetchOrder,
  fetchReviews,
  postOrder,
} from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

async function blockClient(state: Parameters<typeof createOrder>[1] = "accepted") {
  const parties = await createParties(server, { show_phone: false });
  const orderId = await createOrder(parties, state);
  await postBlock(parties.worker, parties.client).expect(201);
  return { ...parties, orderId };
}

describe("a worker's block of a client", () => {
  it("ends the open order without telling the client why", async () => {
    const { client, orderId } = await blockClient();
    const order = await fetchOrder(client, orderId);
    expect(order).toMatchObject({ state: "cancelled", cancelled_by: "worker", has_blocked: false });
    expect(order.cancellation_reason).not.toBe("block");
  });

  it("makes a new order unavailable", async () => {
    expect(getFailure(await postOrder(await blockClient()))).toEqual([409, "order_unavailable"]);
  });

  it("prevents an order in the other direction", async () => {
    const { client, worker } = await blockClient();
    await client.api.put("/account/worker-profile").send(buildWorkerProfile()).expect(200);
    const response = await postOrder({ client: worker, worker: client });
    expect(getFailure(response)).toEqual([409, "user_blocked"]);
  });

  it("keeps the right to review a completed order", async () => {
    const { client, orderId } = await blockClient("completed");
    const review = await buildReview(server, client, orderId);
    expect((await client.api.post("/reviews").send(review)).status).toBe(201);
  });

  it("removes no review", async () => {
    const { client, worker } = await createParties(server);
    await createReview(server, { client, worker }, { stars: 1 });
    await postBlock(worker, client).expect(201);
    expect(await fetchReviews(worker, worker)).toMatchObject([{ stars: 1 }]);
  });

  it("stops sharing a private phone number", async () => {
    const { client, worker, orderId } = await blockClient("completed");
    expect((await fetchOrder(client, orderId)).worker.phone).toBeNull();
    expect((await client.api.get(`/workers/${worker.id}`)).body.phone).toBeNull();
  });

  it("is listed once after a retry, and only for the blocker", async () => {
    const { client, worker } = await blockClient();
    await postBlock(worker, client).expect(201);
    expect((await worker.api.get("/blocks")).body.items).toMatchObject([{ user_id: client.id }]);
    expect((await client.api.get("/blocks")).body.items).toEqual([]);
  });

  it("allows orders again once it is lifted", async () => {
    const { client, worker } = await blockClient();
    await worker.api.delete(`/blocks/${client.id}`).expect(204);
    expect((await postOrder({ client, worker })).status).toBe(201);
  });

  it("leaves no open order when it races new orders", async () => {
    const { client, worker } = await createParties(server);
    await createOrder({ client, worker });
    await Promise.all([
      ...["a", "b", "c"].map((note) => postOrder({ client, worker }, { note })),
      postBlock(worker, client).expect(201),
    ]);
    expect((await worker.api.get("/orders/summary")).body.worker_requested_count).toBe(0);
  });

  it("is erased with the worker's account", async () => {
    await deleteAccount(server, (await blockClient()).worker);
    expect((await server.pool.query("SELECT * FROM blocks"))[0]).toEqual([]);
  });
});

it("refuses to block someone with whom the caller has no order", async () => {
  const response = await postBlock(await createUser(server), await createUser(server));
  expect(getFailure(response)).toEqual([404, "not_found"]);
});
