import { describe, expect, it, vi } from "vitest";
import { deleteAccount, getWrongCode, receiveCode } from "../../../test/accountFactories.ts";
import {
  buildWorkerProfile,
  createImage,
  createUser,
  createWorker,
  searchPlumbers,
} from "../../../test/factories.ts";
import {
  createModerator,
  createReport,
  postDecision,
  postReport,
  toTarget,
} from "../../../test/moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  fetchOrder,
  fetchReviews,
  postOrder,
  uploadReviewPhoto,
} from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { listTableNames } from "../../../test/testDatabase.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import { createSession } from "../auth/sessionService.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";
import { getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import { purgePhotos } from "../photos/service.ts";

const server = setUpTestServer(() => ({
  translator: { translateText: async () => "Translation about Zafarbek" },
}));

/** Every text that this user writes, and that others write about them, contains the name. */
const NAME = "Zafarbek";
const AREA = { area_lat: 41.318765, area_lng: 69.274321 };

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
  const placedOrderId = await createOrder(asClient, "requested", { note: `Ask for ${NAME}` });
  const receivedOrderId = await createOrder(asWorker, "accepted");

  for (const { client, worker } of [asClient, asWorker]) {
    await client.api.put(`/saved-workers/${worker.id}`).expect(204);
    await client.api.post("/hides").send(toTarget("review_author", worker)).expect(201);
    await postReport(client, { ...toTarget("worker", worker), text: NAME }).expect(201);
  }
  await createReport(server, { ...toTarget("review", receivedReview), text: NAME });
  await postDecision(user, toTarget("worker", other), "dismiss").expect(201);

  const photoIds = [profilePhoto, writtenReview, receivedReview, unusedPhoto].map(({ photo_url }) =>
    getPhotoIdFromUrl(photo_url)!,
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
    expect([...server.photoStorage.files.keys()]).toEqual([]);
  });

  it("keeps the id only in the anonymous user row, orders and decisions", async () => {
    const { user } = await createUserOfEveryFeature();
    expect(await findTablesContaining([user.id])).toContain("reports");
    await deleteAccount(server, user);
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

it("keeps the account after a wrong code", async () => {
  const worker = await createWorker(server);
  const code = getWrongCode(await receiveCode(server, worker.phone));
  expect(getFailure(await worker.api.delete("/account").send({ code }))).toEqual([
    422,
    "wrong_code",
  ]);
  expect(getIds(await searchPlumbers(worker))).toEqual([worker.id]);
});

it("ends the sessions and sockets of other devices", async () => {
  const user = await createUser(server);
  const token = await createSession(server.pool, user.id, server.clock.now());
  const { socket } = await connectSocket(server, token);
  await deleteAccount(server, user);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await server.api.get("/account").auth(token, { type: "bearer" })).status).toBe(401);
});

it("starts a new empty account for the same number", async () => {
  const worker = await createWorker(server);
  await deleteAccount(server, worker);
  const code = await receiveCode(server, worker.phone);
  const { body } = await server.api.post("/auth/otp/verify").send({ phone: worker.phone, code });
  expect(body.user).toMatchObject({ display_name: null, has_worker_profile: false });
  expect(body.user.id).not.toBe(worker.id);
});

it("refuses a review of a deleted worker", async () => {
  const { client, worker } = await createParties(server);
  const review = await buildReview(
    server,
    client,
    await createOrder({ client, worker }, "completed"),
  );
  await deleteAccount(server, worker);
  const response = await client.api.post("/reviews").send(review);
  expect(getFailure(response)).toEqual([409, "worker_deleted"]);
});

it("leaves a failed file removal to the purge job", async () => {
  const user = await createUser(server);
  await uploadReviewPhoto(user, server.clock.now());
  vi.spyOn(server.photoStorage, "deleteFile").mockRejectedValueOnce(new Error("storage failure"));
  await deleteAccount(server, user);
  expect(server.photoStorage.files.size).toBe(2);
  await purgePhotos(server.context);
  expect(server.photoStorage.files.size).toBe(0);
});

it.each(["/reviews/photo", "/account/worker-profile/photo"])(
  "removes a photo that %s writes after the deletion",
  async (path) => {
    const user = await createUser(server);
    const { writeFile } = server.photoStorage;
    let deletion: Promise<void> | undefined;
    vi.spyOn(server.photoStorage, "writeFile").mockImplementation(async (fileName, content) => {
      await (deletion ??= deleteAccount(server, user));
      await writeFile(fileName, content);
    });
    await user.api
      .post(path)
      .field("captured_at", server.clock.now().toISOString())
      .attach("photo", await createImage().toBuffer(), "photo.jpg")
      .expect(401);
    expect(server.photoStorage.files.size).toBe(0);
  },
);

it.each(["client", "worker"] as const)(
  "leaves nothing from writes that race the %s's deletion",
  async (role) => {
    for (let round = 0; round < 5; round += 1) {
      const parties = await createParties(server);
      const { client, worker } = parties;
      const review = await buildReview(server, client, await createOrder(parties, "completed"));
      const code = await receiveCode(server, parties[role].phone);
      const responses = await Promise.all([
        parties[role].api.delete("/account").send({ code }).expect(204),
        postOrder(parties),
        client.api.post("/reviews").send(review),
        client.api.post("/hides").send(toTarget("worker", worker)),
        postReport(client, toTarget("worker", worker)),
      ]);
      expect(responses.filter((response) => response.serverError)).toEqual([]);
    }
    const [rows] = await server.pool.query(
      `SELECT id FROM orders WHERE state = 'requested'
     UNION SELECT id FROM reviews WHERE author_id IS NOT NULL
     UNION SELECT id FROM reports
     UNION SELECT user_id FROM hides`,
    );
    expect(rows).toEqual([]);
  },
);
