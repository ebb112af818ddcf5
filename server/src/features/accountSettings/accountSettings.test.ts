import { expect, it } from "vitest";
import { createUser } from "../../../test/factories.ts";
import { postBlock } from "../../../test/moderationFactories.ts";
import { createOrder, createParties } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

it("changes only the given fields", async () => {
  const user = await createUser(server, "Madina");
  const response = await user.api.patch("/account").send({ ui_lang: "ru", role: "moderator" });
  expect(response.body).toMatchObject({ display_name: "Madina", ui_lang: "ru", role: "user" });
});

it.each(["Oʻtkir'); DROP TABLE users; --", ":userId ? \\", "😀".repeat(40)])(
  "stores the name %s unchanged",
  async (name) => {
    const user = await createUser(server);
    const response = await user.api.patch("/account").send({ display_name: name });
    expect(response.body.display_name).toBe(name);
  },
);

it.each(["M", "  M  ", "M".repeat(41), "Ma\u0000dina", "Ma\ndina", "Madina\ud800"])(
  "refuses the name %j",
  async (name) => {
    const user = await createUser(server);
    const response = await user.api.patch("/account").send({ display_name: name }).expect(422);
    expect(response.body.error.code).toBe("invalid_value");
  },
);

it.each([
  ["zero-width spaces", "\u200b\u200b"],
  ["filler characters", "\u3164 \u3164"],
])("refuses a name of only %s", async (_name, name) => {
  const user = await createUser(server);
  expect((await user.api.patch("/account").send({ display_name: name })).status).toBe(422);
});

it.each([
  "Deleted user",
  " DELETED  USER.",
  "удаленный пользователь",
  "O'chirilgan foydalanuvchi",
  "Ўчирилган фойдаланувчи",
])("refuses the reserved name %j", async (name) => {
  const user = await createUser(server);
  const response = await user.api.patch("/account").send({ display_name: name }).expect(422);
  expect(response.body.error.code).toBe("name_reserved");
});

it("counts the user's saved workers, hides and blocks", async () => {
  const { client, worker } = await createParties(server);
  const { worker: hiddenWorker } = await createParties(server);
  await createOrder({ client, worker });
  for (const { id } of [worker, hiddenWorker]) await client.api.put(`/saved-workers/${id}`);
  await client.api.post("/hides").send({ target_type: "worker", target_id: hiddenWorker.id });
  await postBlock(client, worker).expect(201);
  expect((await client.api.get("/account/list-counts")).body).toEqual({
    saved_worker_count: 1,
    hide_count: 1,
    block_count: 1,
  });
});
