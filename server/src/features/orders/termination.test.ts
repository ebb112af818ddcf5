import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import {
  createOrder,
  createParties,
  fetchNotices,
  fetchOrder,
  type Parties,
} from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { cancelOpenOrders, cancelOrdersBetween } from "./service.ts";

const server = setUpTestServer();

const REASONS = [
  ["client", "not_needed", 0],
  ["client", "no_show", 1],
  ["client", "unfinished", 1],
  ["worker", "withdrawn", 1],
  ["worker", "client_unreachable", 1],
] as const;

async function createAcceptedOrder() {
  const parties = await createParties(server);
  const id = await createOrder(parties, "accepted");
  const postTermination = (role: keyof Parties, reason: string) =>
    parties[role].api.post(`/orders/${id}/terminate`).send({ reason });
  return { ...parties, id, postTermination };
}

async function fetchAcceptedJobCount({ client, worker }: Parties) {
  return (await client.api.get(`/workers/${worker.id}`)).body.accepted_job_count;
}

describe("terminating", () => {
  it.each(REASONS)("shows both parties that the %s ended it with %s", async (role, reason) => {
    const { client, worker, id, postTermination } = await createAcceptedOrder();
    await postTermination(role, reason).expect(200);
    const expected = { state: "cancelled", cancelled_by: role, cancellation_reason: reason };
    expect(await fetchOrder(client, id)).toMatchObject(expected);
    expect(await fetchOrder(worker, id)).toMatchObject(expected);
  });

  it.each(REASONS)("the %s's %s leaves %i accepted jobs", async (role, reason, expected) => {
    const order = await createAcceptedOrder();
    await order.postTermination(role, reason);
    expect(await fetchAcceptedJobCount(order)).toBe(expected);
  });

  it("refuses a reason of the other role", async () => {
    const { postTermination } = await createAcceptedOrder();
    expect(getFailure(await postTermination("worker", "not_needed"))).toEqual([403, "forbidden"]);
  });

  it.each(["requested", "declined", "completed"] as const)("refuses a %s order", async (state) => {
    const parties = await createParties(server);
    const path = `/orders/${await createOrder(parties, state)}/terminate`;
    const response = await parties.client.api.post(path).send({ reason: "no_show" });
    expect(getFailure(response)).toEqual([409, "order_state_conflict"]);
  });

  it("answers a retry with the stored order", async () => {
    const { postTermination } = await createAcceptedOrder();
    const { body } = await postTermination("client", "no_show");
    expect((await postTermination("client", "no_show")).body).toEqual(body);
  });

  it("refuses a second reason", async () => {
    const { postTermination } = await createAcceptedOrder();
    await postTermination("client", "no_show");
    expect((await postTermination("worker", "client_unreachable")).status).toBe(409);
  });

  it("has one winner when it races completion", async () => {
    const { client, worker } = await createParties(server);
    for (let round = 0; round < 10; round += 1) {
      const id = await createOrder({ client, worker }, "accepted");
      const [completion, termination] = await Promise.all([
        worker.api.post(`/orders/${id}/complete`),
        client.api.post(`/orders/${id}/terminate`).send({ reason: "no_show" }),
      ]);
      expect([completion.status, termination.status].sort()).toEqual([200, 409]);
      expect((await fetchOrder(client, id)).state).toBe(completion.ok ? "completed" : "cancelled");
    }
  });
});

describe("other cancellations", () => {
  it("names a deletion", async () => {
    const { client, worker, id } = await createAcceptedOrder();
    await deleteAccount(server, worker);
    expect(await fetchOrder(client, id)).toMatchObject({
      cancelled_by: "worker",
      cancellation_reason: "deletion",
    });
  });

  it("tells the client of a suspension", async () => {
    const { client, worker, id } = await createAcceptedOrder();
    const now = server.clock.now();
    await cancelOpenOrders(server.pool, {
      role: "worker",
      userId: worker.id,
      reason: "suspension",
      now,
    });
    expect((await fetchOrder(client, id)).cancellation_reason).toBe("suspension");
    expect(await fetchNotices(client)).toMatchObject([{ kind: "order_cancelled" }]);
  });

  async function createBlockedOrder(blocker: keyof Parties) {
    const order = await createAcceptedOrder();
    const otherUserId = order[blocker === "client" ? "worker" : "client"].id;
    const now = server.clock.now();
    await cancelOrdersBetween(server.pool, { userId: order[blocker].id, otherUserId, now });
    return order;
  }

  it("names a block only to the blocker", async () => {
    const { client, worker, id } = await createBlockedOrder("worker");
    expect((await fetchOrder(worker, id)).cancellation_reason).toBe("block");
    expect((await fetchOrder(client, id)).cancellation_reason).toBeNull();
  });

  it.each([
    ["worker", 1],
    ["client", 0],
  ] as const)("the %s's block leaves %i accepted jobs", async (blocker, expected) => {
    const { worker } = await createBlockedOrder(blocker);
    expect(await fetchAcceptedJobCount({ client: worker, worker })).toBe(expected);
  });
});

describe("requesting completion", () => {
  it("reaches the worker once", async () => {
    const { client, worker, id } = await createAcceptedOrder();
    await client.api.post(`/orders/${id}/request-completion`).expect(200);
    const notices = await fetchNotices(worker);
    await client.api.post(`/orders/${id}/request-completion`).expect(200);
    expect(notices).toMatchObject([{ kind: "completion_requested" }]);
    expect(await fetchNotices(worker)).toEqual(notices);
  });

  it("refuses an order that is not accepted", async () => {
    const parties = await createParties(server);
    const path = `/orders/${await createOrder(parties)}/request-completion`;
    expect(getFailure(await parties.client.api.post(path))).toEqual([409, "order_state_conflict"]);
  });
});
