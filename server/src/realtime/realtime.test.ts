import { expect, it } from "vitest";
import { createUser } from "../../test/factories.ts";
import { createOrder, createParties, createReview } from "../../test/orderFactories.ts";
import { setUpTestServer } from "../../test/testServer.ts";
import { connectSocket } from "../../test/testSocket.ts";

const server = setUpTestServer();

it.each([undefined, "unknown-token"])("refuses a handshake with token %s", async (token) => {
  await expect(connectSocket(server, token)).rejects.toThrow("unauthenticated");
});

it.each(["client", "worker"] as const)("sends every step of an order to the %s", async (role) => {
  const parties = await createParties(server);
  const { getEventNames } = await connectSocket(server, parties[role].token);
  await createReview(server, parties);
  await createOrder(parties, "declined");
  await parties.client.api.post(`/orders/${await createOrder(parties)}/cancel`);
  await expect
    .poll(getEventNames)
    .toEqual([
      ...["order:requested", "order:accepted", "order:completed", "order:reviewed"],
      ...["order:requested", "order:declined", "order:requested", "order:cancelled"],
    ]);
});

it("sends a worker only the ids, and only of their own orders", async () => {
  const { client, worker } = await createParties(server);
  const { events } = await connectSocket(server, worker.token);
  await createOrder(await createParties(server));
  const id = await createOrder({ client, worker });
  const payload = { order_id: id, client_id: client.id, worker_id: worker.id };
  await expect.poll(() => events).toEqual([{ name: "order:requested", payload }]);
});

it("sends no second event for a retried request", async () => {
  const parties = await createParties(server);
  const { getEventNames } = await connectSocket(server, parties.worker.token);
  await createOrder(parties);
  const id = await createOrder(parties, "accepted");
  await parties.worker.api.post(`/orders/${id}/accept`);
  await parties.worker.api.post(`/orders/${id}/complete`);
  await expect
    .poll(getEventNames)
    .toEqual(["order:requested", "order:accepted", "order:completed"]);
});

it("tells a new socket the age of the latest unseen notice", async () => {
  const parties = await createParties(server);
  await createOrder(parties);
  server.clock.advanceBy(700);
  const { latestNotices } = await connectSocket(server, parties.worker.token);
  await expect.poll(() => latestNotices).toEqual([{ age_ms: 700 }]);
});

it("disconnects the socket on sign-out", async () => {
  const user = await createUser(server);
  const { socket } = await connectSocket(server, user.token);
  await user.api.post("/auth/sign-out");
  await expect.poll(() => socket.connected).toBe(false);
});
