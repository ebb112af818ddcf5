import { expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

it("returns the configured contact without a session", async () => {
  const { body } = await server.api.get("/support").expect(200);
  expect(body).toEqual({ contact: server.context.settings.supportContact });
});
