import { expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, type TestUser } from "../../../test/factories.ts";
import {
  createOrder,
  createParties,
  createReview,
  fetchReviews,
  type Parties,
} from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

async function createReviews(parties: Parties, starValues: number[]) {
  for (const stars of starValues) {
    server.clock.advanceBy(MINUTE_MS);
    await createReview(server, parties, { stars });
  }
}

async function fetchProfile(viewer: TestUser, worker: TestUser) {
  return (await viewer.api.get(`/workers/${worker.id}`).expect(200)).body;
}

it("counts a repeat client once", async () => {
  const parties = await createParties(server);
  await createReviews(parties, [5, 5]);
  await createReviews({ ...parties, client: await createUser(server) }, [3]);
  expect(await fetchProfile(parties.client, parties.worker)).toMatchObject({
    rating_count: 3,
    reviewer_count: 2,
  });
});

it("counts a repeat client once after their account is deleted", async () => {
  const { client, worker } = await createParties(server);
  await createReviews({ client, worker }, [5, 5]);
  await deleteAccount(server, client);
  expect((await fetchProfile(worker, worker)).reviewer_count).toBe(1);
});

it("gives the distribution of stars", async () => {
  const parties = await createParties(server);
  await createReviews(parties, [5, 2, 5]);
  const { rating_distribution } = await fetchProfile(parties.client, parties.worker);
  expect(rating_distribution.map((row: { count: number }) => row.count)).toEqual([2, 0, 0, 1, 0]);
});

it("says since when the worker is here", async () => {
  const createdAt = server.clock.now().toISOString();
  const { client, worker } = await createParties(server);
  server.clock.advanceBy(MINUTE_MS);
  expect((await fetchProfile(client, worker)).created_at).toBe(createdAt);
});

it("numbers a client's completed orders, reviewed or not", async () => {
  const parties = await createParties(server);
  await createReviews(parties, [5]);
  server.clock.advanceBy(MINUTE_MS);
  await createOrder(parties, "completed");
  await createOrder(parties, "declined");
  await createReviews(parties, [4]);
  expect(await fetchReviews(parties.client, parties.worker)).toMatchObject([
    { order_number: 3 },
    { order_number: 1 },
  ]);
});

it("lists only the reviews within max_stars", async () => {
  const parties = await createParties(server);
  await createReviews(parties, [3, 4, 1]);
  const { body } = await parties.client.api.get(
    `/workers/${parties.worker.id}/reviews?max_stars=3`,
  );
  expect(body.items).toMatchObject([{ stars: 1 }, { stars: 3 }]);
});

it("does not count the photos of a hidden author", async () => {
  const parties = await createParties(server);
  await createReviews(parties, [1, 2]);
  const viewer = await createUser(server);
  await createReviews({ ...parties, client: viewer }, [5]);
  const hide = { target_type: "review_author", target_id: parties.client.id };
  await viewer.api.post("/hides").send(hide);
  expect((await fetchProfile(viewer, parties.worker)).review_photo_count).toBe(1);
});

it("tells a viewer that they have hidden the worker", async () => {
  const { client, worker } = await createParties(server);
  await client.api.post("/hides").send({ target_type: "worker", target_id: worker.id });
  expect((await fetchProfile(client, worker)).is_hidden).toBe(true);
});
