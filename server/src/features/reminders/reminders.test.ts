import { expect, it, vi } from "vitest";
import { createUser } from "../../../test/factories.ts";
import { createOrder, createParties } from "../../../test/orderFactories.ts";
import { setUpTestServer, startTestServer } from "../../../test/testServer.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/time.ts";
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
])("writes one SMS segment in %s, without the client's text", async (language, expectedWord) => {
  const { worker } = await createRequest();
  await worker.api.patch("/account").send({ ui_lang: language });
  await countSmsAfter(HOUR_MS);
  const { text } = server.smsGateway.listMessages(worker.phone)[0]!;
  expect(text).toContain(expectedWord);
  expect(text).not.toMatch(/Madina|Tap leaks/);
  expect(text.length).toBeLessThanOrEqual(70);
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
      rateLimits: { ...settings.rateLimits, smsBudget: { points: 1, windowMs: DAY_MS } },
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
  await Promise.all(contexts.map(sendOrderReminders)).finally(instance.close);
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
