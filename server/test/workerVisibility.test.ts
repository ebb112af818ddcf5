import { describe, expect, it } from "vitest";
import { deleteAccount } from "./accountFactories.ts";
import { postWorkPhoto, searchPlumbers } from "./factories.ts";
import { createDecision, createModerator, postBlock, toTarget } from "./moderationFactories.ts";
import { createOrder, createParties, postOrder, type Parties } from "./orderFactories.ts";
import { setUpTestServer } from "./testServer.ts";

const server = setUpTestServer();

async function decide({ worker }: Parties, action: "require_edit" | "suspend_profile") {
  await createDecision(await createModerator(server), toTarget("worker", worker), action);
}

const CHANGES: Record<string, (parties: Parties) => PromiseLike<unknown>> = {
  active: async () => undefined,
  paused: ({ worker }) =>
    worker.api.patch("/account/worker-profile").send({ is_taking_orders: false }).expect(200),
  hidden: ({ client, worker }) =>
    client.api.post("/hides").send(toTarget("worker", worker)).expect(201),
  blocked: ({ client, worker }) => postBlock(client, worker).expect(201),
  blocking: ({ client, worker }) => postBlock(worker, client).expect(201),
  editRequired: (parties) => decide(parties, "require_edit"),
  suspended: (parties) => decide(parties, "suspend_profile"),
  deleted: ({ worker }) => deleteAccount(server, worker),
};

/** A worker with a work photo, whom the client has hired and saved. */
async function createKnownWorker(showsPhone: boolean) {
  const parties = await createParties(server, { show_phone: showsPhone });
  const orderId = await createOrder(parties, "completed");
  await parties.client.api.put(`/saved-workers/${parties.worker.id}`).expect(204);
  const { body: photo } = await postWorkPhoto(parties.worker, server.clock.now());
  return { ...parties, orderId, photoUrl: photo.photo_url };
}

/** The names of the routes through which the client reaches the worker. */
async function listAvailableRoutes({ client, worker, photoUrl }: Parties & { photoUrl: string }) {
  const isListed = async (path: string) => (await client.api.get(path)).body.items.length > 0;
  const path = `/workers/${worker.id}`;
  const results = {
    search: (await searchPlumbers(client)).length > 0,
    lookup: (await client.api.post("/workers/lookup").send({ phone: worker.phone })).ok,
    saved: await isListed("/saved-workers"),
    contacts: await isListed(`/contacts?worker_ids=${worker.id}`),
    known: await isListed("/known-workers"),
    profile: (await client.api.get(path)).ok,
    reviews: (await client.api.get(`${path}/reviews`)).ok,
    page: (await server.api.get(`/w/${worker.id}`)).ok,
    count: (await client.api.post(`${path}/interactions`).send({ kind: "call" })).ok,
    photo: (await server.api.get(`${photoUrl}?size=tile`)).ok,
    order: (await postOrder({ client, worker })).ok,
  };
  return Object.entries(results).flatMap(([name, isAvailable]) => (isAvailable ? name : []));
}

it.each([
  ["active", "search lookup saved contacts known profile reviews page count photo order"],
  ["paused", "lookup saved contacts known profile reviews page count photo"],
  ["hidden", "profile reviews page count photo order"],
  ["blocked", "search lookup saved profile reviews page count photo"],
  ["blocking", "search lookup saved contacts known profile reviews page count photo"],
  ["editRequired", "photo"],
  ["suspended", ""],
  ["deleted", ""],
])("reaches a worker in the state %s through: %s", async (state, expectedRoutes) => {
  const parties = await createKnownWorker(true);
  await CHANGES[state]!(parties);
  expect((await listAvailableRoutes(parties)).join(" ")).toBe(expectedRoutes);
});

describe("a private number that a completed order has shared", () => {
  async function fetchAllResponses({ client, worker, orderId }: Parties & { orderId: string }) {
    const paths = [
      `/workers/${worker.id}`,
      `/w/${worker.id}`,
      `/orders/${orderId}`,
      `/contacts?worker_ids=${worker.id}`,
      "/orders?participant_role=client",
      "/known-workers",
      "/saved-workers",
      "/notices",
    ];
    const responses = await Promise.all(paths.map((path) => client.api.get(path)));
    return responses.map((response) => response.text).join();
  }

  it("reaches the client of an active worker", async () => {
    const parties = await createKnownWorker(false);
    expect(await fetchAllResponses(parties)).toContain(parties.worker.phone);
  });

  it.each(["blocking", "suspended", "deleted"])(
    "is in no response in the state %s",
    async (state) => {
      const parties = await createKnownWorker(false);
      await CHANGES[state]!(parties);
      expect(await fetchAllResponses(parties)).not.toContain(parties.worker.phone);
    },
  );
});
