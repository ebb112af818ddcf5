import supertest from "supertest";
import type { TestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

/** Requests a code and returns it from the SMS. */
export async function receiveCode(server: TestServer, phone: string) {
  await server.api.post("/auth/otp/request").send({ phone }).expect(204);
  return server.smsGateway.listMessages(phone)[0]?.text.match(/\d{6}/)?.[0];
}

export function getWrongCode(code?: string) {
  return code === "000000" ? "000001" : "000000";
}

export async function deleteAccount(server: TestServer, user: TestUser) {
  const code = await receiveCode(server, user.phone);
  await user.api.delete("/account").send({ code }).expect(204);
}

/** The new account of a deleted user's phone number. */
export async function signUpAgain(server: TestServer, { phone }: { phone: string }) {
  const code = await receiveCode(server, phone);
  const { token, user } = (await server.api.post("/auth/otp/verify").send({ phone, code })).body;
  const api = supertest.agent(server.url).auth(token, { type: "bearer" });
  await api.patch("/account").send({ display_name: "New name" }).expect(200);
  return { id: user.id, phone, token, api };
}
