import { expect, it, vi } from "vitest";
import { createKannelSmsGateway } from "../../src/adapters/kannelSmsGateway.ts";
import { DEFAULT_RATE_LIMITS } from "../../src/rateLimits.ts";
import { getFailure } from "../orderFactories.ts";
import { setUpTestServer } from "../testServer.ts";
import { startHttpStub, waitForever } from "./httpStub.ts";
import { WAIT_OPTIONS } from "./serverProcess.ts";

const server = setUpTestServer();

const requestCode = (phone = "+998901234567") =>
  server.api.post("/auth/otp/request").send({ phone });

async function useHangingKannel() {
  const { url } = await startHttpStub(waitForever);
  const options = { url, username: "u", password: "p", sender: "Yaqin", timeoutMs: 50 };
  const { sendSms } = createKannelSmsGateway(options);
  return vi.spyOn(server.smsGateway, "sendSms").mockImplementation(sendSms);
}

it("answers 503 when the gateway hangs", async () => {
  await useHangingKannel();
  expect(getFailure(await requestCode())).toEqual([503, "sms_unavailable"]);
});

it("does not count timed-out requests against the phone's limit", async () => {
  const sendSms = await useHangingKannel();
  for (let index = 0; index < DEFAULT_RATE_LIMITS.codesPerPhone.points; index += 1) {
    await requestCode().expect(503);
  }
  sendSms.mockRestore();
  await requestCode().expect(204);
});

it("holds no database connection while it waits for the gateway", async () => {
  const requestCount = 40;
  let releaseGateway = () => {};
  const gatewayResponse = new Promise<void>((resolve) => (releaseGateway = resolve));
  const sendSms = vi.spyOn(server.smsGateway, "sendSms").mockReturnValue(gatewayResponse);
  const responses = Promise.all(
    Array.from({ length: requestCount }, (_, index) => requestCode(`+99890${1_000_000 + index}`)),
  );

  await vi.waitUntil(() => sendSms.mock.calls.length === requestCount, WAIT_OPTIONS);
  await server.api.get("/health").expect(200);
  releaseGateway();
  await responses;
});
