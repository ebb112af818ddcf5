import { describe, expect, it } from "vitest";
import { deleteAccount, signUpAgain } from "../../../test/accountFactories.ts";
import { createWorker, saveProfile } from "../../../test/factories.ts";
import { postBlock } from "../../../test/moderationFactories.ts";
import { createOrder, createParties, postOrder } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgeRetainedPhonesJob } from "./jobs.ts";

const UNAVAILABLE = [409, "order_unavailable"];

const server = setUpTestServer();

async function deleteBlockedClient() {
  const { client, worker } = await createParties(server);
  await createOrder({ client, worker });
  await postBlock(worker, client).expect(201);
  await deleteAccount(server, client);
  return { deleted: client, worker };
}

async function returnBlockedClient() {
  const { deleted, worker } = await deleteBlockedClient();
  return { deleted, worker, client: await signUpAgain(server, deleted) };
}

describe("a blocked client who deletes the account and signs up again", () => {
  it("cannot order from the blocker", async () => {
    expect(getFailure(await postOrder(await returnBlockedClient()))).toEqual(UNAVAILABLE);
  });

  it("can order from another worker", async () => {
    const { client } = await returnBlockedClient();
    expect((await postOrder({ client, worker: await createWorker(server) })).status).toBe(201);
  });

  it("is still blocked after a second deletion", async () => {
    const { client: second, worker } = await returnBlockedClient();
    await deleteAccount(server, second);
    const client = await signUpAgain(server, second);
    expect(getFailure(await postOrder({ client, worker }))).toEqual(UNAVAILABLE);
  });

  it("is listed for the blocker only as the deleted account", async () => {
    const { deleted, client, worker } = await returnBlockedClient();
    await saveProfile(client);
    expect((await worker.api.get("/blocks")).body.items).toMatchObject([
      { user_id: deleted.id, display_name: null, photo_url: null },
    ]);
  });

  it("is not revealed as blocked when the blocker orders from the new profile", async () => {
    const { client, worker } = await returnBlockedClient();
    await saveProfile(client);
    expect(getFailure(await postOrder({ client: worker, worker: client }))).toEqual(UNAVAILABLE);
  });

  it("can order once the blocker lifts the block", async () => {
    const { deleted, client, worker } = await returnBlockedClient();
    await worker.api.delete(`/blocks/${deleted.id}`).expect(204);
    expect((await postOrder({ client, worker })).status).toBe(201);
  });
});

it.each([
  [364, 1],
  [365, 0],
])("%i days after a deletion, keeps %i blocks of that account", async (dayCount, expectedCount) => {
  await deleteBlockedClient();
  server.clock.advanceBy(dayCount * DAY_MS);
  await purgeRetainedPhonesJob.run(server.context, new AbortController().signal);
  expect((await server.pool.query("SELECT * FROM blocks"))[0]).toHaveLength(expectedCount);
});
