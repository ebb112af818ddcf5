import { expect, it } from "vitest";
import { createUser, type TestUser } from "../../../test/factories.ts";
import { createParties } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DEFAULT_RATE_LIMITS } from "../../rateLimits.ts";
import { updateWorkerProfile } from "../workers/repository.ts";

const UNKNOWN_PHONE = "+998931234567";

const server = setUpTestServer();

async function lookUpPhone(viewer: TestUser, phone: string) {
  const { status, body } = await viewer.api.post("/workers/lookup").send({ phone });
  return { status, body };
}

it("finds a worker by a number typed without its country code", async () => {
  const { client, worker } = await createParties(server);
  const typedPhone = worker.phone.replace(/^\+998(\d\d)(\d{3})/, "($1) $2-");
  expect((await lookUpPhone(client, typedPhone)).body).toMatchObject({ id: worker.id });
});

it("answers a private number as it answers an unknown one", async () => {
  const { client, worker } = await createParties(server, { show_phone: false });
  const answer = await lookUpPhone(client, worker.phone);
  expect(answer.status).toBe(404);
  expect(answer).toEqual(await lookUpPhone(client, UNKNOWN_PHONE));
});

it("does not find a client", async () => {
  const { client, worker } = await createParties(server);
  expect((await lookUpPhone(worker, client.phone)).status).toBe(404);
});

it("does not find a suspended worker", async () => {
  const { client, worker } = await createParties(server);
  await updateWorkerProfile(server.pool, worker.id, { status: "suspended" });
  expect((await lookUpPhone(client, worker.phone)).status).toBe(404);
});

it("does not find a worker whom the viewer has hidden", async () => {
  const { client, worker } = await createParties(server);
  await client.api.post("/hides").send({ target_type: "worker", target_id: worker.id });
  expect((await lookUpPhone(client, worker.phone)).status).toBe(404);
});

it("limits the rate of one user", async () => {
  const viewer = await createUser(server);
  for (let index = 0; index < DEFAULT_RATE_LIMITS.phoneLookups.points; index += 1) {
    await lookUpPhone(viewer, UNKNOWN_PHONE);
  }
  expect((await lookUpPhone(viewer, UNKNOWN_PHONE)).status).toBe(429);
});
