import { describe, expect, it, vi } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, createWorker } from "../../../test/factories.ts";
import { createOrder, createParties, fetchNotices } from "../../../test/orderFactories.ts";
import { setUpTestServer, startTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/time.ts";
import { createSmsBudgets } from "../../rateLimits.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";
import { sendOrderReminders } from "./service.ts";

const server = setUpTestServer();

/** Advances the clock, runs the job and returns the number of SMS sent so far. */
async function countSmsAfter(elapsedMs: number) {
  server.clock.advanceBy(elapsedMs);
  await sendOrderReminders(server.context);
  return server.smsGateway.listMessages().length;
}

async function createRequest(profile = {}) {
  const parties = await createParties(server, profile);
  return { ...parties, orderId: await createOrder(parties) };
}

function setTashkentTime(time: string) {
  server.clock.setTime(new Date(`2027-02-09T${time}+05:00`));
}

it("sends one SMS, once the request is 10 minutes old", async () => {
  await createRequest();
  expect(await countSmsAfter(10 * MINUTE_MS - 1)).toBe(0);
  expect(await countSmsAfter(1)).toBe(1);
  expect(await countSmsAfter(HOUR_MS)).toBe(1);
});

it.each([
  ["uz", "buyurtma"],
  ["ru", "заказ"],
  ["en", "order"],
])("writes in the worker's language, %s", async (language, expectedWord) => {
  const { worker } = await createRequest();
  await worker.api.patch("/account").send({ ui_lang: language });
  await countSmsAfter(HOUR_MS);
  expect(server.smsGateway.listMessages(worker.phone)[0]!.text).toContain(expectedWord);
});

it("includes nothing that the client typed", async () => {
  const { worker } = await createRequest();
  await countSmsAfter(HOUR_MS);
  expect(server.smsGateway.listMessages(worker.phone)[0]!.text).not.toMatch(/Madina|Tap leaks/);
});

it("sends nothing for a seen request", async () => {
  const { worker } = await createRequest();
  await worker.api.post("/orders/seen").expect(204);
  expect(await countSmsAfter(HOUR_MS)).toBe(0);
});

it("sends nothing for a cancelled request", async () => {
  const { client, orderId } = await createRequest();
  await client.api.post(`/orders/${orderId}/cancel`);
  expect(await countSmsAfter(HOUR_MS)).toBe(0);
});

it("sends nothing for a request older than a day", async () => {
  await createRequest();
  expect(await countSmsAfter(DAY_MS + 1)).toBe(0);
});

it("sends nothing when notifications are disabled", async () => {
  const { worker } = await createRequest();
  await worker.api.patch("/account").send({ notifications_enabled: false });
  expect(await countSmsAfter(HOUR_MS)).toBe(0);
});

it("covers simultaneous requests with one SMS", async () => {
  const { worker } = await createRequest();
  await createOrder({ client: await createUser(server), worker });
  expect(await countSmsAfter(HOUR_MS)).toBe(1);
});

it("sends at most three in 24 hours", async () => {
  const { worker } = await createParties(server);
  const smsCounts = [];
  for (let index = 0; index < 4; index += 1) {
    await createOrder({ client: await createUser(server), worker });
    smsCounts.push(await countSmsAfter(HOUR_MS));
  }
  smsCounts.push(await countSmsAfter(21 * HOUR_MS));
  expect(smsCounts).toEqual([1, 2, 3, 3, 4]);
});

it("defers a reminder from 22:00 until 08:00 in the city's time zone", async () => {
  setTashkentTime("21:50");
  await createRequest();
  expect(await countSmsAfter(10 * MINUTE_MS)).toBe(0);
  expect(await countSmsAfter(10 * HOUR_MS - 1)).toBe(0);
  expect(await countSmsAfter(1)).toBe(1);
});

it.each([
  ["20:00", "04:00", 1],
  ["09:00", "18:00", 0],
])("at 02:00, sends a worker with hours %s-%s %i SMS", async (opens_at, closes_at, expected) => {
  setTashkentTime("01:00");
  await createRequest({ working_hours: buildWeeklyHours(() => [{ opens_at, closes_at }]) });
  expect(await countSmsAfter(HOUR_MS)).toBe(expected);
});

it("stays within the daily SMS budget", async () => {
  const { settings } = server.context;
  const instance = await startTestServer(settings.databaseUrl, {
    clock: server.clock,
    settings: {
      ...settings,
      rateLimits: { ...settings.rateLimits, ...createSmsBudgets(5) },
    },
  });
  await createRequest();
  await createRequest();
  server.clock.advanceBy(HOUR_MS);
  await sendOrderReminders(instance.context).finally(instance.close);
  expect(instance.smsGateway.listMessages()).toHaveLength(1);
});

it("sends once when several instances run the job together", async () => {
  const { clock, smsGateway, context } = server;
  const instance = await startTestServer(context.settings.databaseUrl, { clock, smsGateway });
  await createRequest();
  clock.advanceBy(HOUR_MS);
  const contexts = [context, instance.context, context, instance.context];
  await Promise.all(contexts.map((item) => sendOrderReminders(item))).finally(instance.close);
  expect(smsGateway.listMessages()).toHaveLength(1);
});

it.each([
  ["a refusal", 1, new Error("gateway refused")],
  ["a timeout", 0, new DOMException("gateway timed out", "TimeoutError")],
])("after %s from the gateway, the next run sends %i SMS", async (_name, expected, error) => {
  await createRequest();
  vi.spyOn(server.smsGateway, "sendSms").mockRejectedValueOnce(error);
  await countSmsAfter(HOUR_MS);
  expect(await countSmsAfter(MINUTE_MS)).toBe(expected);
});

it("lets one client cause 10 SMS a day", async () => {
  const client = await createUser(server);
  for (let index = 0; index < 11; index += 1) {
    await createOrder({ client, worker: await createWorker(server) });
  }
  expect(await countSmsAfter(HOUR_MS)).toBe(10);
});

it("reminds of a second, different request from the same client", async () => {
  const parties = await createRequest();
  await countSmsAfter(HOUR_MS);
  await createOrder(parties, "requested", { note: "Toilet at my mother's" });
  expect(await countSmsAfter(HOUR_MS)).toBe(2);
});

describe("a call-back request", () => {
  it("sends its one SMS at once to a worker without a socket", async () => {
    await createRequest({ show_phone: false });
    await expect.poll(() => server.smsGateway.listMessages()).toHaveLength(1);
    expect(await countSmsAfter(HOUR_MS)).toBe(1);
  });

  it("waits 10 minutes for a connected worker", async () => {
    const parties = await createParties(server, { show_phone: false });
    await connectSocket(server, parties.worker.token);
    await createOrder(parties);
    expect(await countSmsAfter(9 * MINUTE_MS)).toBe(0);
    expect(await countSmsAfter(MINUTE_MS)).toBe(1);
  });

  it("waits for the morning", async () => {
    setTashkentTime("23:00");
    await createRequest({ show_phone: false });
    expect(await countSmsAfter(HOUR_MS)).toBe(0);
    expect(await countSmsAfter(8 * HOUR_MS)).toBe(1);
  });
});

describe("a cancelled accepted order", () => {
  async function createWithdrawnOrder(profile = {}) {
    const parties = await createParties(server, profile);
    const orderId = await createOrder(parties, "accepted");
    await parties.worker.api.post(`/orders/${orderId}/terminate`).send({ reason: "withdrawn" });
    return parties;
  }

  it("sends the client one SMS", async () => {
    const { client } = await createWithdrawnOrder();
    await countSmsAfter(10 * MINUTE_MS);
    await countSmsAfter(HOUR_MS);
    expect(server.smsGateway.listMessages(client.phone)).toHaveLength(1);
  });

  it("sends the SMS when the worker deletes their account", async () => {
    const parties = await createParties(server);
    await createOrder(parties, "accepted");
    await deleteAccount(server, parties.worker);
    await countSmsAfter(HOUR_MS);
    expect(server.smsGateway.listMessages(parties.client.phone)).toEqual([
      expect.objectContaining({ text: expect.stringContaining("cancelled") }),
    ]);
  });

  it("sends nothing once the client has seen it", async () => {
    const { client } = await createWithdrawnOrder();
    const [{ id }] = await fetchNotices(client);
    await client.api.post("/notices/seen").send({ notice_ids: [id] });
    expect(await countSmsAfter(HOUR_MS)).toBe(0);
  });

  it("sends nothing at night, whatever the worker's hours", async () => {
    setTashkentTime("01:00");
    const working_hours = buildWeeklyHours(() => [{ opens_at: "20:00", closes_at: "04:00" }]);
    await createWithdrawnOrder({ working_hours });
    expect(await countSmsAfter(HOUR_MS)).toBe(0);
  });

  it("sends nothing when the client ended it", async () => {
    const parties = await createParties(server);
    const orderId = await createOrder(parties, "accepted");
    await parties.client.api.post(`/orders/${orderId}/terminate`).send({ reason: "no_show" });
    expect(await countSmsAfter(HOUR_MS)).toBe(0);
  });
});
