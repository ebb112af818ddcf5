import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createUser, searchPlumbers, TASHKENT } from "../../../test/factories.ts";
import { toTarget } from "../../../test/moderationFactories.ts";
import { createParties, createReview, fetchReviews } from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

async function createHiddenWorker() {
  const parties = await createParties(server);
  await parties.client.api.post("/hides").send(toTarget("worker", parties.worker)).expect(201);
  return parties;
}

it("removes a worker from the hiding user's results", async () => {
  const { client } = await createHiddenWorker();
  expect(await searchPlumbers(client)).toEqual([]);
});

it("keeps a hidden worker in other users' results", async () => {
  const { worker } = await createHiddenWorker();
  expect(getIds(await searchPlumbers(await createUser(server)))).toEqual([worker.id]);
});

it("restores a worker on unhide", async () => {
  const { client, worker } = await createHiddenWorker();
  await client.api.delete(`/hides/worker/${worker.id}`).expect(204);
  expect(getIds(await searchPlumbers(client))).toEqual([worker.id]);
});

it("lists a hide under its target's name", async () => {
  const { client } = await createHiddenWorker();
  expect((await client.api.get("/hides")).body.items).toMatchObject([
    { display_name: "Bahodir Karimov" },
  ]);
});

it("lists a hidden shop with its type", async () => {
  const { api } = await createUser(server);
  await api.post("/hides").send(toTarget("shop", await createShop(server)));
  expect((await api.get("/hides")).body.items).toMatchObject([
    { display_name: "Rang Olami", shop_type: "paint" },
  ]);
});

it("lists the newest hide first", async () => {
  const { client } = await createHiddenWorker();
  server.clock.advanceBy(MINUTE_MS);
  await client.api.post("/hides").send(toTarget("shop", await createShop(server)));
  expect((await client.api.get("/hides")).body.items).toMatchObject([
    { target_type: "shop" },
    { target_type: "worker" },
  ]);
});

it("keeps one hide on a retry", async () => {
  const { client, worker } = await createHiddenWorker();
  await client.api.post("/hides").send(toTarget("worker", worker)).expect(201);
  expect((await client.api.get("/hides")).body.items).toHaveLength(1);
});

it("filters every review of a hidden author", async () => {
  const { client: author, worker } = await createParties(server);
  const viewer = await createUser(server);
  await createReview(server, { client: author, worker });
  await createReview(server, { client: author, worker });
  const otherReview = await createReview(server, { client: viewer, worker });
  await viewer.api.post("/hides").send(toTarget("review_author", author)).expect(201);
  expect(getIds(await fetchReviews(viewer, worker))).toEqual([otherReview.id]);
});

it.each(["/workers", "/saved-workers"])(
  "omits a hidden author's photos from the cards of %s",
  async (path) => {
    const { client: author, worker } = await createParties(server);
    const viewer = await createUser(server);
    await createReview(server, { client: author, worker });
    const otherReview = await createReview(server, { client: viewer, worker });
    await viewer.api.put(`/saved-workers/${worker.id}`).expect(204);
    await viewer.api.post("/hides").send(toTarget("review_author", author)).expect(201);
    const { body } = await viewer.api.get(path).query({ trade: "plumber", ...TASHKENT });
    expect(body.items[0].job_photo_urls).toEqual([otherReview.thumbnail_url]);
  },
);

it.each(["worker", "shop", "review_author"])("refuses an unknown %s", async (type) => {
  const { api } = await createUser(server);
  const response = await api.post("/hides").send(toTarget(type, { id: randomUUID() }));
  expect(getFailure(response)).toEqual([404, "not_found"]);
});

it("refuses the caller's own profile", async () => {
  const { worker } = await createParties(server);
  const response = await worker.api.post("/hides").send(toTarget("worker", worker));
  expect(getFailure(response)).toEqual([422, "own_profile"]);
});
