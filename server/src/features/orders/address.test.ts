import { expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createOrder, createParties, postOrder, fetchOrder } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import { HOUR_MS } from "../../domain/time.ts";
import { sendOrderReminders } from "../reminders/service.ts";

const server = setUpTestServer();

const ADDRESS = { address: "Qatortol 14, flat 32", address_lat: 41.2751, address_lng: 69.2043 };
const NO_ADDRESS = { address: null, address_lat: null, address_lng: null };

async function selectStoredAddresses() {
  const sql = "SELECT address, address_lat, address_lng, district_id FROM orders";
  return (await server.pool.query(sql))[0];
}

it.each([
  ["client", "requested", ADDRESS],
  ["client", "accepted", ADDRESS],
  ["worker", "requested", NO_ADDRESS],
  ["worker", "accepted", ADDRESS],
] as const)("the %s of a %s order sees %o", async (role, state, expected) => {
  const parties = await createParties(server);
  const id = await createOrder(parties, state, ADDRESS);
  const { body } = await parties[role].api.get("/orders").query({ participant_role: role });
  expect(body.items).toMatchObject([expected]);
  expect(await fetchOrder(parties[role], id)).toMatchObject(expected);
});

it("shows the worker the district before acceptance", async () => {
  const parties = await createParties(server);
  const order = await fetchOrder(parties.worker, await createOrder(parties, "requested", ADDRESS));
  expect(order.district).toMatchObject({ name_uz: "Chilonzor", name_ru: "Чиланзар" });
});

it("names no district for a point far from all of them", async () => {
  const parties = await createParties(server);
  const id = await createOrder(parties, "requested", { address_lat: 39.65, address_lng: 66.96 });
  expect((await fetchOrder(parties.worker, id)).district).toBeNull();
});

it.each([
  ["requested", "worker", "decline"],
  ["requested", "client", "cancel"],
  ["accepted", "worker", "complete"],
  ["accepted", "client", "terminate"],
] as const)("erases it from a %s order when the %s calls %s", async (state, role, action) => {
  const parties = await createParties(server);
  const id = await createOrder(parties, state, ADDRESS);
  await parties[role].api.post(`/orders/${id}/${action}`).send({ reason: "no_show" }).expect(200);
  expect(await selectStoredAddresses()).toEqual([{ ...NO_ADDRESS, district_id: null }]);
});

it.each(["client", "worker"] as const)("erases it when the %s is deleted", async (role) => {
  const parties = await createParties(server);
  await createOrder(parties, "accepted", ADDRESS);
  await deleteAccount(server, parties[role]);
  expect(await selectStoredAddresses()).toEqual([{ ...NO_ADDRESS, district_id: null }]);
});

it("keeps it out of logs, events and SMS", async () => {
  const parties = await createParties(server);
  const { events } = await connectSocket(server, parties.worker.token);
  const id = await createOrder(parties, "requested", ADDRESS);
  server.clock.advanceBy(HOUR_MS);
  await sendOrderReminders(server.context);
  await parties.worker.api.post(`/orders/${id}/accept`);
  await expect.poll(() => events).toHaveLength(2);
  const output = JSON.stringify([server.logLines, events, server.smsGateway.listMessages()]);
  expect(output).not.toMatch(/Qatortol|41\.2751|69\.2043/);
});

it("refuses an obscene address, and names that field", async () => {
  const response = await postOrder(await createParties(server), { address: "Fucking street 5" });
  expect(response.body.error).toMatchObject({ code: "objectionable_text", field: "address" });
});
