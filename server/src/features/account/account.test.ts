import { expect, it } from "vitest";
import { createUser } from "../../../test/factories.ts";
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
])("refuses the name %j", async (name) => {
  const user = await createUser(server);
  const response = await user.api.patch("/account").send({ display_name: name }).expect(422);
  expect(response.body.error.code).toBe("name_reserved");
});
