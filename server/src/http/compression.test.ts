import { expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer.ts";

const server = setUpTestServer();

it.each([
  ["gzip", "gzip"],
  ["identity", undefined],
])("answers Accept-Encoding: %s with Content-Encoding: %s", async (accepted, expected) => {
  const response = await server.api.get("/places").set("Accept-Encoding", accepted);
  expect(response.headers["content-encoding"]).toBe(expected);
});
