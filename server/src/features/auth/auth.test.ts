import { describe, expect, it, vi } from "vitest";
import { getWrongCode, receiveCode } from "../../../test/accountFactories.ts";
import { createUser } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS, MINUTE_MS } from "../../domain/time.ts";

const PHONE = "+998901234567";
const server = setUpTestServer();

const requestCode = (phone = PHONE) => server.api.post("/auth/otp/request").send({ phone });
const verifyCode = (code?: string, phone = PHONE) =>
  server.api.post("/auth/otp/verify").send({ phone, code });

describe("requesting a code", () => {
  it.each(["90 123 45 67", "998901234567", "(+998) 90-123-45-67", "8 90 123 45 67"])(
    "accepts %s",
    async (phone) => {
      await requestCode(phone).expect(204);
      expect(server.smsGateway.listMessages(PHONE)).toHaveLength(1);
    },
  );

  it("accepts a national number that starts with 998", async () => {
    await requestCode("998123456").expect(204);
    expect(server.smsGateway.listMessages("+998998123456")).toHaveLength(1);
  });

  it.each([
    ["12345", "invalid_phone"],
    ["+447911123456", "country_not_supported"],
  ])("refuses %s with %s", async (phone, code) => {
    const response = await requestCode(phone).expect(422);
    expect(response.body.error.code).toBe(code);
  });

  it.each([
    ["uz", "OʻCHIRISH"],
    ["ru", "УДАЛИТ"],
    ["en", "DELETES"],
  ])("says in %s that a deletion code deletes the account", async (language, word) => {
    await server.api
      .post("/auth/otp/request")
      .set("Accept-Language", language)
      .send({ phone: PHONE, purpose: "account_deletion" });
    expect(server.smsGateway.listMessages(PHONE)[0]!.text).toContain(word);
  });

  it("writes the message in the caller's language", async () => {
    await requestCode().set("Accept-Language", "ru-RU,ru;q=0.9");
    expect(server.smsGateway.listMessages(PHONE)[0]!.text).toContain("Ваш код");
  });

  it("allows exactly 5 of 20 concurrent requests", async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => requestCode()));
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(15);
  });

  it("tells a limited caller when to retry", async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();
    const response = await requestCode().expect(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(3000);
  });

  it("does not count requests that the gateway failed to send", async () => {
    const sendSms = vi.spyOn(server.smsGateway, "sendSms").mockRejectedValue(new Error("down"));
    for (let index = 0; index < 6; index += 1) await requestCode().expect(503);
    sendSms.mockRestore();
    expect((await requestCode()).status).toBe(204);
  });
});

describe("verifying a code", () => {
  it("creates an account without a name and a working session", async () => {
    const { body } = await verifyCode(await receiveCode(server, PHONE)).expect(200);
    const account = await server.api.get("/account").auth(body.token, { type: "bearer" });
    expect(account.body).toMatchObject({ id: body.user.id, phone: PHONE, display_name: null });
  });

  it("returns the same account on the next sign-in", async () => {
    const first = await verifyCode(await receiveCode(server, PHONE));
    const second = await verifyCode(await receiveCode(server, PHONE));
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it("reports the attempts left after a wrong code", async () => {
    const response = await verifyCode(getWrongCode(await receiveCode(server, PHONE))).expect(422);
    expect(response.body.error).toMatchObject({ code: "wrong_code", attempts_left: 4 });
  });

  it("evaluates only 5 of 20 concurrent guesses", async () => {
    const wrongCode = getWrongCode(await receiveCode(server, PHONE));
    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(wrongCode)));
    expect(responses.filter(({ body }) => body.error.code === "wrong_code")).toHaveLength(5);
  });

  it("refuses the right code after 5 wrong ones", async () => {
    const code = await receiveCode(server, PHONE);
    for (let index = 0; index < 5; index += 1) await verifyCode(getWrongCode(code));
    expect((await verifyCode(code)).body.error.code).toBe("code_attempts_exhausted");
  });

  it("opens one session for a code that arrives concurrently", async () => {
    const code = await receiveCode(server, PHONE);
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    const [rows] = await server.pool.query("SELECT token_hash FROM sessions");
    expect(rows).toHaveLength(1);
    expect(new Set(responses.map(({ body }) => body.token)).size).toBe(1);
  });

  it("returns the same session to a retry after a lost response", async () => {
    const code = await receiveCode(server, PHONE);
    const lost = await verifyCode(code);
    expect((await verifyCode(code).expect(200)).body).toEqual(lost.body);
  });

  it("refuses a code whose session has been used", async () => {
    const code = await receiveCode(server, PHONE);
    const { body } = await verifyCode(code);
    await server.api.get("/account").auth(body.token, { type: "bearer" });
    expect((await verifyCode(code)).body.error.code).toBe("code_expired");
  });

  it("does not delete an account with the code that signed in", async () => {
    const code = await receiveCode(server, PHONE);
    const { body } = await verifyCode(code);
    const deletion = server.api.delete("/account").auth(body.token, { type: "bearer" });
    expect((await deletion.send({ code })).body.error.code).toBe("code_expired");
  });

  it("refuses a code after 10 minutes", async () => {
    const code = await receiveCode(server, PHONE);
    server.clock.advanceBy(10 * MINUTE_MS);
    expect((await verifyCode(code)).body.error.code).toBe("code_expired");
  });

  it("accepts the code before a resend", async () => {
    const firstCode = await receiveCode(server, PHONE);
    await receiveCode(server, PHONE);
    await verifyCode(firstCode).expect(200);
  });

  it("refuses the other code once one of the two is used", async () => {
    const firstCode = await receiveCode(server, PHONE);
    await verifyCode(await receiveCode(server, PHONE));
    expect((await verifyCode(firstCode)).body.error.code).toBe("code_expired");
  });

  it("does not revive a used code with a resend", async () => {
    const firstCode = await receiveCode(server, PHONE);
    await verifyCode(firstCode);
    await receiveCode(server, PHONE);
    expect((await verifyCode(firstCode)).body.error.code).toBe("wrong_code");
  });

  it("does not extend a code's 10 minutes with a resend", async () => {
    const firstCode = await receiveCode(server, PHONE);
    server.clock.advanceBy(9 * MINUTE_MS);
    await receiveCode(server, PHONE);
    server.clock.advanceBy(MINUTE_MS);
    await verifyCode(firstCode).expect(422);
  });

  it("refuses the code before two resends", async () => {
    const firstCode = await receiveCode(server, PHONE);
    await receiveCode(server, PHONE);
    await receiveCode(server, PHONE);
    expect((await verifyCode(firstCode)).body.error.code).toBe("wrong_code");
  });

  it("accepts a first code that arrives after a gateway timeout", async () => {
    const timeout = new DOMException("timed out", "TimeoutError");
    const sendSms = vi.spyOn(server.smsGateway, "sendSms").mockRejectedValue(timeout);
    await requestCode().expect(503);
    await verifyCode(sendSms.mock.lastCall?.[1].match(/\d{6}/)?.[0]).expect(200);
  });

  it("logs no phone number, code or token", async () => {
    const code = await receiveCode(server, PHONE);
    const { body } = await verifyCode(code);
    await server.api.get("/account").auth(body.token, { type: "bearer" });
    expect(server.logLines.join()).not.toMatch(new RegExp(`901234567|"${code}"|${body.token}`));
  });
});

describe("a session", () => {
  it("ends on sign-out", async () => {
    const user = await createUser(server);
    await user.api.post("/auth/sign-out").expect(204);
    expect((await user.api.get("/account")).status).toBe(401);
  });

  it("expires after 90 idle days", async () => {
    const user = await createUser(server);
    server.clock.advanceBy(90 * DAY_MS);
    expect((await user.api.get("/account")).status).toBe(401);
  });

  it("is extended by use", async () => {
    const user = await createUser(server);
    server.clock.advanceBy(80 * DAY_MS);
    await user.api.get("/account");
    server.clock.advanceBy(80 * DAY_MS);
    expect((await user.api.get("/account")).status).toBe(200);
  });
});
