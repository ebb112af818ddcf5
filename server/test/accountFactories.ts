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
