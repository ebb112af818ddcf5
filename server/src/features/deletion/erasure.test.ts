import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import {
  buildWorkerProfile,
  createImage,
  createUser,
  createWorker,
  postWorkPhoto,
  searchPlumbers,
  type TestUser,
} from "../../../test/factories.ts";
import {
  createModerator,
  createReport,
  postBlock,
  postDecision,
  postReport,
  toTarget,
} from "../../../test/moderationFactories.ts";
import {
  createOrder,
  createReview,
  fetchOrder,
  fetchReviews,
  uploadReviewPhoto,
} from "../../../test/orderFactories.ts";
import { NEW_SHOP, suggestShop } from "../../../test/shopSuggestionFactories.ts";
import { listTableNames } from "../../../test/testDatabase.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";
import { getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import { purgeRetainedPhonesJob } from "./jobs.ts";

const server = setUpTestServer(() => ({
  translator: { translateText: async () => "Translation about Zafarbek" },
}));

/** Every text that this user writes, and that others write about them, contains the name. */
const NAME = "Zafarbek";
const AREA = { area_lat: 41.318765, area_lng: 69.274321 };

/** A third user reports the user's work photo, blocks them and is blocked. Returns that photo. */
async function createDispute(user: TestUser) {
  const [client, moderator] = [await createUser(server), await createModerator(server)];
  const { body: photo } = await postWorkPhoto(user, server.clock.now());
  const target = { ...toTarget("worker", user), photo_url: photo.photo_url };
  await createOrder({ client, worker: user });
  await postReport(client, target).expect(201);
  await postBlock(client, user).expect(201);
  await postBlock(user, client).expect(201);
  await moderator.api.post("/moderation/user-lookups").send({ phone: user.phone }).expect(200);
  await postDecision(moderator, { ...target, comment: NAME }, "remove_photo").expect(201);
  return photo;
}

async function createUserOfEveryFeature() {
  const user = await createModerator(server, await createUser(server, NAME));
  const other = await createWorker(server);
  const [asClient, asWorker] = [
    { client: user, worker: other },
    { client: other, worker: user },
  ];

  const { body: profilePhoto } = await user.api
    .post("/account/worker-profile/photo")
    .attach("photo", await createImage().toBuffer(), "photo.jpg");
  const profile = buildWorkerProfile({
    ...AREA,
    ...profilePhoto,
    description: `${NAME} repairs every kind of pipe.`,
    working_hours: buildWeeklyHours(() => [{ opens_at: "09:00", closes_at: "18:00" }]),
  });
  await user.api.put("/account/worker-profile").send(profile).expect(200);
  await other.api.get(`/workers/${user.id}`).set("Accept-Language", "ru").expect(200);

  const writtenReview = await createReview(server, asClient);
  const receivedReview = await createReview(server, asWorker, { comment: `${NAME} was quick` });
  await user.api.post(`/reviews/${receivedReview.id}/reply`).send({ text: NAME }).expect(201);
  const { body: unusedPhoto } = await uploadReviewPhoto(user, server.clock.now());
  const placedOrderId = await createOrder(asClient, "requested", {
    note: `Ask for ${NAME}`,
    address: `${NAME}'s flat`,
    address_lat: AREA.area_lat,
    address_lng: AREA.area_lng,
  });
  const receivedOrderId = await createOrder(asWorker, "accepted");

  for (const { client, worker } of [asClient, asWorker]) {
    await client.api.put(`/saved-workers/${worker.id}`).expect(204);
    await client.api.post("/hides").send(toTarget("review_author", worker)).expect(201);
    await client.api.post(`/workers/${worker.id}/interactions`).send({ kind: "view" }).expect(204);
    await postReport(client, { ...toTarget("worker", worker), text: NAME }).expect(201);
  }
  for (const review of [writtenReview, receivedReview]) {
    await createReport(server, { ...toTarget("review", review), text: NAME });
  }
  await postDecision(user, toTarget("worker", other), "dismiss").expect(201);

  const workPhoto = await createDispute(user);
  await postReport(other, { ...toTarget("order", { id: placedOrderId }), text: NAME }).expect(201);
  await suggestShop(user, { ...NEW_SHOP, name: `${NAME} Elektr` });

  const photoIds = [profilePhoto, workPhoto, writtenReview, receivedReview, unusedPhoto].map(
    ({ photo_url }) => getPhotoIdFromUrl(photo_url)!,
  );
  return { user, other, placedOrderId, receivedOrderId, photoIds };
}

/** The tables in which any column contains any of `values`. */
async function findTablesContaining(values: unknown[]) {
  const matches = [];
  for (const tableName of await listTableNames(server.pool)) {
    const content = JSON.stringify((await server.pool.query(`SELECT * FROM ${tableName}`))[0]);
    if (values.some((value) => content.includes(String(value)))) matches.push(tableName);
  }
  return matches;
}

describe("deleting an account that has used every feature", () => {
  it("leaves no phone, name, description, coordinates or photos", async () => {
    const { user, photoIds } = await createUserOfEveryFeature();
    const traces = [user.phone.slice(4), NAME, ...Object.values(AREA), ...photoIds];
    expect(await findTablesContaining(traces)).toContain("description_translations");
    await deleteAccount(server, user);
    await expect.poll(() => findTablesContaining(traces)).toEqual([]);
    expect(server.photoStorage.countPhotoFiles()).toBe(0);
  });

  it("keeps the id only in the anonymous user row, orders, decisions and what is retained", async () => {
    const { user } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    await expect
      .poll(() => findTablesContaining([user.id]))
      .toEqual(["blocks", "moderation_decisions", "orders", "reports", "retained_phones", "users"]);
  });

  it("erases the user's own blocks and reports", async () => {
    const { user } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    const [rows] = await server.pool.query(
      `SELECT blocker_id FROM blocks WHERE blocker_id = :id
       UNION SELECT reporter_id FROM reports WHERE reporter_id = :id`,
      { id: user.id },
    );
    expect(rows).toEqual([]);
  });

  it("retains nothing after 12 months", async () => {
    const { user } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    server.clock.advanceBy(365 * DAY_MS);
    await purgeRetainedPhonesJob.run(server.context, new AbortController().signal);
    await expect
      .poll(() => findTablesContaining([user.id]))
      .toEqual(["moderation_decisions", "orders", "users"]);
  });

  it("shows the other party cancelled orders with a deleted user", async () => {
    const { user, other, placedOrderId, receivedOrderId } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    expect([
      await fetchOrder(other, placedOrderId),
      await fetchOrder(other, receivedOrderId),
    ]).toMatchObject([
      { state: "cancelled", client: null, note: "" },
      { state: "cancelled", worker: null },
    ]);
  });

  it("keeps the stars and text of a written review, without author or photo", async () => {
    const { user, other } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    expect(await fetchReviews(other, other)).toMatchObject([
      { stars: 5, comment: "Clean work", author: null, photo_url: null },
    ]);
  });

  it("keeps the order that the other party reviewed", async () => {
    const { user, other } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    const { body } = await other.api.get("/orders?participant_role=client&state=reviewed");
    expect(body.items).toMatchObject([{ worker: null, review_deadline: null }]);
  });

  it("removes the profile and the review's photo from search", async () => {
    const { user, other } = await createUserOfEveryFeature();
    await deleteAccount(server, user);
    expect(await searchPlumbers(other)).toMatchObject([
      { id: other.id, rating_count: 1, job_photo_urls: [] },
    ]);
  });
});
