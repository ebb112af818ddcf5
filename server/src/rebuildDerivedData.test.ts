import { expect, it } from "vitest";
import { createUser, createWorker, searchPlumbers, TASHKENT } from "../test/factories.ts";
import { createParties, createReview } from "../test/orderFactories.ts";
import { getIds } from "../test/responses.ts";
import { buildDailyHours, createShop } from "../test/shopFactories.ts";
import { setUpTestServer } from "../test/testServer.ts";
import { rebuildDerivedData } from "./rebuildDerivedData.ts";

const server = setUpTestServer();

it("restores a rating and job photos", async () => {
  const parties = await createParties(server);
  const review = await createReview(server, parties, { stars: 4 });
  await server.pool.query(
    "UPDATE worker_profiles SET rating_avg = 1, rating_count = 9, job_photo_ids = '[]'",
  );
  await rebuildDerivedData(server.pool);
  expect(await searchPlumbers(parties.client)).toMatchObject([
    { rating_avg: 4, rating_count: 1, job_photo_urls: [review.thumbnail_url] },
  ]);
});

it("restores missing search rows", async () => {
  const { client, worker } = await createParties(server);
  await server.pool.query("DELETE FROM worker_search_entries");
  await rebuildDerivedData(server.pool);
  expect(getIds(await searchPlumbers(client))).toEqual([worker.id]);
});

it("removes search rows that have no profile", async () => {
  await createWorker(server);
  await server.pool.query("DELETE FROM worker_profiles");
  await rebuildDerivedData(server.pool);
  expect((await server.pool.query("SELECT * FROM worker_search_entries"))[0]).toEqual([]);
});

it("restores the opening intervals of shops", async () => {
  const shop = await createShop(server, { hours: buildDailyHours("09:00-18:00") });
  await server.pool.query("DELETE FROM opening_intervals");
  await rebuildDerivedData(server.pool);
  const { api } = await createUser(server);
  const { body } = await api.get("/shops").query({ ...TASHKENT, open_now: true });
  expect(getIds(body.items)).toEqual([shop.id]);
});
