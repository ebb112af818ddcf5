import { expect, it, vi } from "vitest";
import { createKannelSmsGateway } from "../../src/adapters/kannelSmsGateway.ts";
import { DEFAULT_RATE_LIMITS } from "../../src/rateLimits.ts";
import { getWrongCode, receiveCode } from "../accountFactories.ts";
import { getFailure } from "../responses.ts";
import { setUpTestServer } from "../testServer.ts";
import { startHttpStub, waitForever } from "./httpStub.ts";
import { WAIT_OPTIONS } from "./serverProcess.ts";

const PHONE = "+998901234567";

const server = setUpTestServer();

const requestCode = (phone = PHONE) => server.api.post("/auth/otp/request").send({ phone });

const verifyCode = (code?: string) =>
  server.api.post("/auth/otp/verify").send({ phone: PHONE, code });

/** Returns the code of a request that timed out. */
async function requestTimedOutCode() {
  const sendSms = await stubHangingKannel();
  await requestCode().expect(503);
  return sendSms.mock.lastCall?.[1].match(/\d{6}/)?.[0];
}

async function stubHangingKannel() {
  const { url } = await startHttpStub(waitForever);
  const options = { url, username: "u", password: "p", sender: "Yaqin", timeoutMs: 50 };
  const { sendSms } = createKannelSmsGateway(options);
  return vi.spyOn(server.smsGateway, "sendSms").mockImplementation(sendSms);
}

it("answers 503 when the gateway hangs", async () => {
  await stubHangingKannel();
  expect(getFailure(await requestCode())).toEqual([503, "sms_unavailable"]);
});

it("does not count timed-out requests against the phone's limit", async () => {
  const sendSms = await stubHangingKannel();
  for (let index = 0; index < DEFAULT_RATE_LIMITS.codesPerPhone.points; index += 1) {
    await requestCode().expect(503);
  }
  sendSms.mockRestore();
  await requestCode().expect(204);
});

it("counts a timed-out message against the daily budget", async () => {
  await requestTimedOutCode();
  const [rows] = await server.pool.query("SELECT points FROM rate_limits WHERE `key` LIKE 'sms%'");
  expect(rows).toEqual([{ points: 1 }]);
});

it("accepts the code of a timed-out resend that arrives after all", async () => {
  await receiveCode(server, PHONE);
  await verifyCode(await requestTimedOutCode()).expect(200);
});

it("still accepts the earlier code after a timed-out resend", async () => {
  const earlierCode = await receiveCode(server, PHONE);
  await requestTimedOutCode();
  await verifyCode(earlierCode).expect(200);
});

it("accepts the code of a timed-out resend after a newer code is sent", async () => {
  await receiveCode(server, PHONE);
  const timedOutCode = await requestTimedOutCode();
  vi.mocked(server.smsGateway.sendSms).mockRestore();
  await receiveCode(server, PHONE);
  await verifyCode(timedOutCode).expect(200);
});

it("grants no new attempts for a timed-out resend", async () => {
  const wrongCode = getWrongCode(await receiveCode(server, PHONE));
  await verifyCode(wrongCode);
  await requestTimedOutCode();
  expect((await verifyCode(wrongCode)).body.error.attempts_left).toBe(3);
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
