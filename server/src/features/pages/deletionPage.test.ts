import { expect, it, vi } from "vitest";
import { getWrongCode } from "../../../test/accountFactories.ts";
import { createUser } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const UNKNOWN_PHONE = "+998935550101";

const server = setUpTestServer();

const submitForm = (path: string, fields: object) =>
  server.api.post(path).query({ lang: "en" }).type("form").send(fields);
const submitPhone = (phone: string) => submitForm("/delete-account", { phone });
const submitCode = (phone: string, code: string) =>
  submitForm("/delete-account/confirm", { phone, code });
const getLastSms = (phone: string) => server.smsGateway.listMessages(phone).at(0)!.text;
const getLastCode = (phone: string) => /\d{6}/.exec(getLastSms(phone))![0];

/** The status and markup of every step for `phone`, with the number masked. */
async function recordSteps(phone: string) {
  const responses = [await submitPhone(phone)];
  const code = getLastCode(phone);
  for (const input of [getWrongCode(code), code, code])
    responses.push(await submitCode(phone, input));
  return responses.map(({ status, text }) => [status, text.replace(/\+998[\d ]+/g, "")]);
}

it("deletes the account of a number with its code", async () => {
  const user = await createUser(server);
  await submitPhone(user.phone).expect(200);
  await submitCode(user.phone, getLastCode(user.phone)).expect(200, /has been deleted/);
  await user.api.get("/account").expect(401);
});

it("says in the SMS that the code deletes the account", async () => {
  await submitPhone(UNKNOWN_PHONE);
  expect(getLastSms(UNKNOWN_PHONE)).toContain("DELETES");
});

it("sends the SMS in the script of the page", async () => {
  await server.api.post("/delete-account?lang=uz-Cyrl").type("form").send({ phone: UNKNOWN_PHONE });
  expect(getLastSms(UNKNOWN_PHONE)).toMatch(/[ЎўҚқҲҳ]/);
});

it("keeps the account after a wrong code", async () => {
  const user = await createUser(server);
  await submitPhone(user.phone);
  await submitCode(user.phone, getWrongCode(getLastCode(user.phone))).expect(
    422,
    /Attempts left: 4/,
  );
  await user.api.get("/account").expect(200);
});

it("answers a number with an account and one without alike", async () => {
  const user = await createUser(server);
  expect(await recordSteps(user.phone)).toEqual(await recordSteps(UNKNOWN_PHONE));
});

it("creates no account for an unknown number", async () => {
  await recordSteps(UNKNOWN_PHONE);
  expect((await server.pool.query("SELECT id FROM users"))[0]).toEqual([]);
});

it("accepts a local number and the whole SMS as the code", async () => {
  await submitPhone("(93) 555-01-01").expect(200, /\+998 93 555 01 01/);
  await submitCode("+998 93 555 01 01", getLastSms(UNKNOWN_PHONE)).expect(200);
});

it("asks again for a code that is too short", async () => {
  await submitPhone(UNKNOWN_PHONE);
  await submitCode(UNKNOWN_PHONE, "123").expect(422, /Enter the 6 digits/);
});

it("shares the number's request limit with the app", async () => {
  for (let index = 0; index < 5; index += 1) {
    await server.api.post("/auth/otp/request").send({ phone: UNKNOWN_PHONE });
  }
  await submitPhone(UNKNOWN_PHONE).expect(429, /Try again in 60 min/);
});

it("refuses the right code after five wrong ones", async () => {
  await submitPhone(UNKNOWN_PHONE);
  const code = getLastCode(UNKNOWN_PHONE);
  for (let index = 0; index < 5; index += 1) await submitCode(UNKNOWN_PHONE, getWrongCode(code));
  await submitCode(UNKNOWN_PHONE, code).expect(/No attempts left/);
});

it("keeps an invalid number in its field, as text", async () => {
  await submitPhone('90"><b>').expect(422, /value="90&quot;&gt;&lt;b&gt;"/);
});

it("says when the SMS cannot be sent", async () => {
  vi.spyOn(server.smsGateway, "sendSms").mockRejectedValue(new Error("connection refused"));
  await submitPhone(UNKNOWN_PHONE).expect(503, /couldn’t send the SMS/);
});

it("sends no SMS for a form that another site submitted", async () => {
  await submitPhone(UNKNOWN_PHONE).set("Sec-Fetch-Site", "cross-site").expect(403);
  expect(server.smsGateway.listMessages()).toEqual([]);
});
