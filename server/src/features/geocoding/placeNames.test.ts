import { expect, it } from "vitest";
import cases from "../../../../test-cases/placeNames.json" with { type: "json" };
import { setUpTestServer } from "../../../test/testServer.ts";
import { geocodeAddress } from "./service.ts";

const server = setUpTestServer();

it.each(cases)("matches $query to the place $expected", async ({ query, expected }) => {
  const [result] = await geocodeAddress(server.context, query, null, "uz");
  expect(result?.name ?? null).toBe(expected);
});
