import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createUser, createWorker } from "../../../test/factories.ts";
import { postReport, toTarget } from "../../../test/moderationFactories.ts";
import { createParties } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

it("keeps one open report from concurrent requests", async () => {
  const { client, worker } = await createParties(server);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => postReport(client, toTarget("worker", worker)).expect(201)),
  );
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it.each(["worker", "shop", "review"] as const)("refuses an unknown %s", async (type) => {
  const response = await postReport(await createUser(server), toTarget(type, { id: randomUUID() }));
  expect(getFailure(response)).toEqual([404, "not_found"]);
});

it("refuses the caller's own profile", async () => {
  const worker = await createWorker(server);
  const response = await postReport(worker, toTarget("worker", worker));
  expect(getFailure(response)).toEqual([422, "own_profile"]);
});

it("refuses a text of 501 characters", async () => {
  const { client, worker } = await createParties(server);
  const input = { ...toTarget("worker", worker), text: "a".repeat(501) };
  expect(getFailure(await postReport(client, input))).toEqual([422, "invalid_value"]);
});
