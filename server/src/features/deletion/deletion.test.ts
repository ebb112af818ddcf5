import { expect, it, vi } from "vitest";
import { deleteAccount, getWrongCode, receiveCode } from "../../../test/accountFactories.ts";
import { createImage, createUser, createWorker, searchPlumbers } from "../../../test/factories.ts";
import { postReport, toTarget } from "../../../test/moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  postOrder,
  uploadReviewPhoto,
} from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import { createSession } from "../auth/sessionService.ts";
import { purgePhotos } from "../photos/purgeService.ts";

const server = setUpTestServer();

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
  expect(server.photoStorage.countPhotoFiles()).toBe(2);
  await purgePhotos(server.context);
  expect(server.photoStorage.countPhotoFiles()).toBe(0);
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
    expect(server.photoStorage.countPhotoFiles()).toBe(0);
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
     UNION SELECT id FROM reports WHERE target_type <> 'deleted_account'
     UNION SELECT user_id FROM hides`,
    );
    expect(rows).toEqual([]);
  },
);
