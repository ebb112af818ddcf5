import { expect, it } from "vitest";
import { createUser } from "../../test/factories.ts";
import { setUpTestServer } from "../../test/testServer.ts";
import { connectSocket } from "../../test/testSocket.ts";
import { MAX_SOCKETS_PER_USER } from "./authenticateSockets.ts";

const ENGINE_CLOSE_PACKET = "1";

const server = setUpTestServer();

async function connectSockets(token: string, count: number) {
  const sockets = [];
  for (let index = 0; index < count; index += 1) {
    sockets.push((await connectSocket(server, token)).socket);
  }
  return sockets;
}

// socket.io-client closes a refused connection itself, so this test speaks the protocol directly.
it("closes the connection of a refused socket", async () => {
  const sendPoll = (query = "") => server.api.get(`/socket.io/?EIO=4&transport=polling${query}`);
  const { sid } = JSON.parse((await sendPoll()).text.slice(1));
  await server.api.post(`/socket.io/?EIO=4&transport=polling&sid=${sid}`).type("text").send("40");

  expect((await sendPoll(`&sid=${sid}`)).text).toContain("unauthenticated");
  const response = await sendPoll(`&sid=${sid}`).timeout(5000);
  expect(response.text).toMatch(new RegExp(`${ENGINE_CLOSE_PACKET}$|Session ID unknown`));
});

it("disconnects a user's oldest socket when they exceed the limit", async () => {
  const { token } = await createUser(server);
  const sockets = await connectSockets(token, MAX_SOCKETS_PER_USER + 1);
  await expect
    .poll(() => sockets.map((socket) => socket.connected))
    .toEqual([false, ...Array(MAX_SOCKETS_PER_USER).fill(true)]);
});
