import { expect, it, vi } from "vitest";
import { createTestSettings, setUpTestServer } from "../../../test/testServer.ts";
import { createSmsBudgets, DEFAULT_RATE_LIMITS } from "../../rateLimits.ts";
import { sendOrderSms } from "./orderSmsService.ts";

const PHONE = "+998901234567";
const ORDER_BUDGET = 12;
const USER_LIMIT = DEFAULT_RATE_LIMITS.orderSmsPerUser.points;

const server = setUpTestServer((databaseUrl) => ({
  settings: {
    ...createTestSettings(databaseUrl),
    rateLimits: { ...DEFAULT_RATE_LIMITS, ...createSmsBudgets(5 * ORDER_BUDGET) },
  },
}));

const sendMessage = (...causingUserIds: string[]) =>
  sendOrderSms(server.context, { phone: PHONE, text: "New order", causingUserIds });

async function sendMessages(count: number, getUserId: (index: number) => string) {
  for (let index = 0; index < count; index += 1) await sendMessage(getUserId(index));
}

it("sends no more than a fifth of the daily budget", async () => {
  await sendMessages(5 * ORDER_BUDGET, (index) => `user-${index}`);
  expect(server.smsGateway.listMessages()).toHaveLength(ORDER_BUDGET);
});

it("leaves the rest of the budget for codes", async () => {
  await sendMessages(5 * ORDER_BUDGET, (index) => `user-${index}`);
  await server.api.post("/auth/otp/request").send({ phone: PHONE }).expect(204);
});

it("limits the messages that one user causes", async () => {
  await sendMessages(USER_LIMIT, () => "first");
  expect(await sendMessage("first")).toBe("overLimit");
  expect(server.smsGateway.listMessages()).toHaveLength(USER_LIMIT);
});

it("sends when one of the causing users has points left", async () => {
  await sendMessages(USER_LIMIT, () => "first");
  expect(await sendMessage("first", "second")).toBe("sent");
});

it("counts refused messages against no limit", async () => {
  const sendSms = vi.spyOn(server.smsGateway, "sendSms").mockRejectedValue(new Error("refused"));
  await sendMessages(ORDER_BUDGET, () => "first");
  expect(await sendMessage("first")).toBe("refused");
  sendSms.mockRestore();
  expect(await sendMessage("first")).toBe("sent");
});

it("counts timed-out messages against the user's limit", async () => {
  vi.spyOn(server.smsGateway, "sendSms").mockRejectedValue(new DOMException("", "TimeoutError"));
  await sendMessages(USER_LIMIT - 1, () => "first");
  expect([await sendMessage("first"), await sendMessage("first")]).toEqual([
    "timedOut",
    "overLimit",
  ]);
});
