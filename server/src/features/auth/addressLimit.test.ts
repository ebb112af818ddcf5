import { expect, it, vi } from "vitest";
import { createTestSettings, setUpTestServer } from "../../../test/testServer.ts";
import { HOUR_MS } from "../../domain/time.ts";
import { DEFAULT_RATE_LIMITS } from "../../rateLimits.ts";

const server = setUpTestServer((databaseUrl) => ({
  settings: {
    ...createTestSettings(databaseUrl),
    trustedProxyCount: 1,
    rateLimits: { ...DEFAULT_RATE_LIMITS, codesPerAddress: { points: 1, windowMs: HOUR_MS } },
  },
}));

const requestCode = (address: string) =>
  server.api
    .post("/auth/otp/request")
    .set("X-Forwarded-For", address)
    .send({ phone: "+998901234567" });

it.each([
  ["2001:db8:0:1::1", "2001:DB8:0:1:ffff:ffff:ffff:ffff", 429],
  ["2001:db8:0:1::1", "2001:db8:0:2::1", 204],
  ["192.0.2.1", "::ffff:192.0.2.1", 429],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2", 204],
])("after %s has used its limit, answers %s with %i", async (first, second, expectedStatus) => {
  await requestCode(first).expect(204);
  expect((await requestCode(second)).status).toBe(expectedStatus);
});

it("does not count a refused SMS", async () => {
  vi.spyOn(server.smsGateway, "sendSms").mockRejectedValueOnce(new Error("connection refused"));
  await requestCode("192.0.2.1").expect(503);
  await requestCode("192.0.2.1").expect(204);
});

it("counts a timed-out SMS, which has used the budget", async () => {
  vi.spyOn(server.smsGateway, "sendSms").mockRejectedValueOnce(
    new DOMException("", "TimeoutError"),
  );
  await requestCode("192.0.2.1").expect(503);
  await requestCode("192.0.2.1").expect(429);
});
