import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createUser } from "../../../test/factories.ts";
import { createOrder, createParties, fetchOrder, postOrder } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";

const server = setUpTestServer();

describe("creating an order", () => {
  it("starts in the requested state", async () => {
    const parties = await createParties(server);
    const { body } = await postOrder(parties).expect(201);
    expect(body).toMatchObject({
      state: "requested",
      note: "Tap leaks",
      client: { id: parties.client.id, display_name: "Madina" },
      worker: { id: parties.worker.id, display_name: "Bahodir Karimov" },
    });
  });

  it.each(["requested", "accepted"] as const)("returns an identical %s order", async (state) => {
    const parties = await createParties(server);
    const input = { address: "Chilonzor-9, 14", address_lat: 41.2751, address_lng: 69.2043 };
    const id = await createOrder(parties, state, input);
    expect((await postOrder(parties, input)).body).toMatchObject({ id, state });
  });

  it.each([{ note: "Toilet at my mother's" }, { note: "" }, { address: "Yunusobod-4, 12" }])(
    "keeps the first order when a second one has %o",
    async (input) => {
      const parties = await createParties(server);
      const id = await createOrder(parties);
      expect(await createOrder(parties, "requested", input)).not.toBe(id);
      expect((await fetchOrder(parties.client, id)).note).toBe("Tap leaks");
    },
  );

  async function createFiveRequests() {
    const parties = await createParties(server);
    for (const note of ["1", "2", "3", "4", "5"]) await createOrder(parties, "requested", { note });
    return parties;
  }

  it("refuses a sixth open request between two people", async () => {
    const response = await postOrder(await createFiveRequests(), { note: "6" });
    expect(getFailure(response)).toEqual([409, "too_many_requests_open"]);
  });

  it("accepts a retry of the fifth", async () => {
    expect((await postOrder(await createFiveRequests(), { note: "5" })).status).toBe(201);
  });

  it("refuses a worker who is not taking orders", async () => {
    const parties = await createParties(server);
    await parties.worker.api.patch("/account/worker-profile").send({ is_taking_orders: false });
    expect(getFailure(await postOrder(parties))).toEqual([409, "worker_paused"]);
  });

  it("creates one order from concurrent requests", async () => {
    const parties = await createParties(server);
    const ids = await Promise.all(Array.from({ length: 8 }, () => createOrder(parties)));
    expect(new Set(ids).size).toBe(1);
  });

  it("refuses the caller's own profile", async () => {
    const { worker } = await createParties(server);
    expect(getFailure(await postOrder({ client: worker, worker }))).toEqual([422, "own_profile"]);
  });

  it("refuses a client without a name", async () => {
    const parties = { ...(await createParties(server)), client: await createUser(server, null) };
    expect(getFailure(await postOrder(parties))).toEqual([409, "display_name_required"]);
  });

  it.each([
    ["a trade that the worker lacks", { trade: "welder" }, [422, "trade_not_offered"]],
    ["an unknown worker", { worker_id: randomUUID() }, [404, "not_found"]],
    ["a latitude without a longitude", { address_lat: 41.3 }, [422, "invalid_value"]],
    ["a note of 501 characters", { note: "a".repeat(501) }, [422, "invalid_value"]],
  ] as const)("refuses %s", async (_name, input, expected) => {
    expect(getFailure(await postOrder(await createParties(server), input))).toEqual(expected);
  });
});

describe("transitions", () => {
  it.each([
    ["requested", "worker", "accept", "accepted"],
    ["requested", "worker", "decline", "declined"],
    ["requested", "client", "cancel", "cancelled"],
    ["accepted", "worker", "complete", "completed"],
  ] as const)("from %s the %s can %s", async (state, role, action, expected) => {
    const parties = await createParties(server);
    const id = await createOrder(parties, state);
    const { body } = await parties[role].api.post(`/orders/${id}/${action}`);
    expect(body.state).toBe(expected);
  });

  it.each([
    ["requested", "worker", "complete", [409, "order_state_conflict"]],
    ["accepted", "worker", "decline", [409, "order_state_conflict"]],
    ["accepted", "client", "cancel", [409, "order_state_conflict"]],
    ["declined", "worker", "accept", [409, "order_state_conflict"]],
    ["requested", "client", "accept", [403, "forbidden"]],
    ["accepted", "client", "complete", [403, "forbidden"]],
    ["requested", "worker", "cancel", [403, "forbidden"]],
  ] as const)("from %s the %s cannot %s", async (state, role, action, expected) => {
    const parties = await createParties(server);
    const id = await createOrder(parties, state);
    expect(getFailure(await parties[role].api.post(`/orders/${id}/${action}`))).toEqual(expected);
  });

  it("leaves the order unchanged on a repeat", async () => {
    const parties = await createParties(server);
    const id = await createOrder(parties, "completed");
    const { updated_at, completed_at } = await fetchOrder(parties.worker, id);
    server.clock.advanceBy(DAY_MS);
    const { body } = await parties.worker.api.post(`/orders/${id}/complete`);
    expect(body).toMatchObject({ updated_at, completed_at });
  });

  it("conceals the order from a third party", async () => {
    const id = await createOrder(await createParties(server));
    const { api } = await createUser(server);
    expect((await api.get(`/orders/${id}`)).status).toBe(404);
    expect((await api.post(`/orders/${id}/cancel`)).status).toBe(404);
  });

  it("has one winner when accept races cancel", async () => {
    const { client, worker } = await createParties(server);
    for (let round = 0; round < 10; round += 1) {
      const id = await createOrder({ client, worker });
      const [accept, cancel] = await Promise.all([
        worker.api.post(`/orders/${id}/accept`),
        client.api.post(`/orders/${id}/cancel`),
      ]);
      expect([accept.status, cancel.status].sort()).toEqual([200, 409]);
      expect((await fetchOrder(client, id)).state).toBe(accept.ok ? "accepted" : "cancelled");
    }
  });
});

describe("phone numbers", () => {
  it.each([
    ["requested", true],
    ["accepted", true],
    ["declined", false],
    ["completed", false],
  ] as const)("in state %s the worker sees the client's number: %s", async (state, isShared) => {
    const parties = await createParties(server);
    const order = await fetchOrder(parties.worker, await createOrder(parties, state));
    expect(order.client.phone).toBe(isShared ? parties.client.phone : null);
  });

  it.each([
    ["requested", false],
    ["declined", false],
    ["accepted", true],
    ["completed", true],
  ] as const)("in state %s the client sees a private number: %s", async (state, isShared) => {
    const parties = await createParties(server, { show_phone: false });
    const order = await fetchOrder(parties.client, await createOrder(parties, state));
    expect(order.worker.phone).toBe(isShared ? parties.worker.phone : null);
  });

  it("shows a public number from the start", async () => {
    const parties = await createParties(server);
    expect((await postOrder(parties)).body.worker.phone).toBe(parties.worker.phone);
  });

  it("stops sharing the client's number after 30 days", async () => {
    const parties = await createParties(server);
    const id = await createOrder(parties, "accepted");
    server.clock.advanceBy(30 * DAY_MS);
    expect((await fetchOrder(parties.worker, id)).client.phone).toBeNull();
  });

  it("shares the client's number again when an old request is repeated", async () => {
    const parties = await createParties(server);
    const id = await createOrder(parties);
    server.clock.advanceBy(40 * DAY_MS);
    await createOrder(parties);
    expect((await fetchOrder(parties.worker, id)).client.phone).toBe(parties.client.phone);
  });
});
