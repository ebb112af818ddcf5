import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createWorker } from "../../../test/factories.ts";
import { createOrder, createParties, type Parties } from "../../../test/orderFactories.ts";
import { getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";
import { updateWorkerProfile } from "../workers/repository.ts";

const server = setUpTestServer();

async function fetchContacts({ client, worker }: Parties) {
  return (await client.api.get("/contacts").query({ worker_ids: worker.id }).expect(200)).body
    .items;
}

describe("GET /contacts", () => {
  it("describes a worker without an order", async () => {
    const parties = await createParties(server);
    expect(await fetchContacts(parties)).toMatchObject([
      { id: parties.worker.id, phone: parties.worker.phone, latest_order: null },
    ]);
  });

  it.each([
    ["requested", false],
    ["accepted", true],
  ] as const)("with a %s order, shares a private number: %s", async (state, isShared) => {
    const parties = await createParties(server, { show_phone: false });
    await createOrder(parties, state);
    expect((await fetchContacts(parties))[0].phone).toBe(isShared ? parties.worker.phone : null);
  });

  it("prefers an open order to a newer one that has ended", async () => {
    const parties = await createParties(server);
    const id = await createOrder(parties, "accepted");
    server.clock.advanceBy(MINUTE_MS);
    await createOrder(parties, "declined", { note: "Boiler" });
    expect((await fetchContacts(parties))[0].latest_order).toMatchObject({ id, state: "accepted" });
  });

  it("ignores the orders of other clients", async () => {
    const parties = await createParties(server);
    await createOrder({ ...parties, client: await createWorker(server) });
    expect((await fetchContacts(parties))[0].latest_order).toBeNull();
  });

  it.each<[string, (parties: Parties) => PromiseLike<unknown>]>([
    ["deleted", ({ worker }) => deleteAccount(server, worker)],
    [
      "suspended",
      ({ worker }) => updateWorkerProfile(server.pool, worker.id, { status: "suspended" }),
    ],
    [
      "hidden",
      ({ client, worker }) =>
        client.api.post("/hides").send({ target_type: "worker", target_id: worker.id }),
    ],
  ])("omits a %s worker", async (_name, removeWorker) => {
    const parties = await createParties(server);
    await removeWorker(parties);
    expect(await fetchContacts(parties)).toEqual([]);
  });
});

describe("GET /known-workers", () => {
  it("lists hired and saved workers once each, most recent first", async () => {
    const { client, worker: hired } = await createParties(server);
    const saved = await createWorker(server);
    await client.api.put(`/saved-workers/${hired.id}`);
    await client.api.put(`/saved-workers/${saved.id}`);
    server.clock.advanceBy(MINUTE_MS);
    await createOrder({ client, worker: hired }, "completed");
    expect(getIds((await client.api.get("/known-workers")).body.items)).toEqual([
      hired.id,
      saved.id,
    ]);
  });

  it("omits a worker who declined", async () => {
    const parties = await createParties(server);
    await createOrder(parties, "declined");
    expect((await parties.client.api.get("/known-workers")).body.items).toEqual([]);
  });
});
