import { expect, it } from "vitest";
import { createUser } from "../../test/factories.ts";
import { createModerator } from "../../test/moderationFactories.ts";
import { setUpTestServer } from "../../test/testServer.ts";
import { changeRole } from "./changeRole.ts";

const server = setUpTestServer();

it("grants the role for a number typed with spaces", async () => {
  const { api, phone } = await createUser(server);
  await changeRole(server.pool, [phone.slice(4, 6), phone.slice(6)], "moderator");
  expect((await api.get("/moderation/reports")).status).toBe(200);
});

it("revokes the role from a session that is already open", async () => {
  const { api, phone } = await createModerator(server);
  await changeRole(server.pool, [phone], "user");
  expect((await api.get("/moderation/reports")).status).toBe(403);
});

it.each([
  [[], "valid phone number"],
  [["+998911234567"], "No account"],
])("refuses the arguments %j", async (phoneArguments, expected) => {
  await expect(changeRole(server.pool, phoneArguments, "moderator")).rejects.toThrow(expected);
});
