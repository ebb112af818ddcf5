import { expect, it, vi } from "vitest";
import { DAY_MS } from "../../src/domain/time.ts";
import { purgePhotos } from "../../src/features/photos/purgeService.ts";
import { receiveCode } from "../accountFactories.ts";
import { createUser, type TestUser } from "../factories.ts";
import { createParties, createReview, uploadReviewPhoto } from "../orderFactories.ts";
import { getFailure } from "../responses.ts";
import { setUpTestServer } from "../testServer.ts";

const STORAGE_FAILURE = [503, "photo_storage_unavailable"];

const server = setUpTestServer();

const createSystemError = (code: string) => Object.assign(new Error(code), { code });
const uploadPhoto = (user: TestUser) => uploadReviewPhoto(user, server.clock.now());

/** The upload's first file fails, and its second is written. */
function failNextWrite() {
  vi.spyOn(server.photoStorage, "writeFile").mockRejectedValueOnce(createSystemError("ENOSPC"));
}

it("answers 503 to an upload when the store is full", async () => {
  failNextWrite();
  expect(getFailure(await uploadPhoto(await createUser(server)))).toEqual(STORAGE_FAILURE);
});

it("accepts the retry of a failed upload", async () => {
  const user = await createUser(server);
  failNextWrite();
  await uploadPhoto(user);
  const { body } = await uploadPhoto(user);
  await server.api.get(body.photo_url).expect(200);
});

it("purges the file that a partly failed upload left", async () => {
  failNextWrite();
  await uploadPhoto(await createUser(server));
  expect(server.photoStorage.countPhotoFiles()).toBe(1);

  server.clock.advanceBy(DAY_MS);
  await purgePhotos(server.context);
  expect(server.photoStorage.countPhotoFiles()).toBe(0);
});

it("reports a failed read as a storage failure, not as a missing photo", async () => {
  const { body } = await uploadPhoto(await createUser(server));
  vi.spyOn(server.photoStorage, "readFile").mockRejectedValue(createSystemError("ECONNRESET"));
  expect(getFailure(await server.api.get(body.photo_url))).toEqual(STORAGE_FAILURE);
});

it("deletes an account while the store fails, and its photos afterwards", async () => {
  const parties = await createParties(server);
  const { client } = parties;
  await createReview(server, parties);
  const code = await receiveCode(server, client.phone);
  const deleteFile = vi.spyOn(server.photoStorage, "deleteFile");
  deleteFile.mockRejectedValue(createSystemError("EIO"));

  await client.api.delete("/account").send({ code }).expect(204);
  deleteFile.mockRestore();
  await purgePhotos(server.context);
  expect(server.photoStorage.countPhotoFiles()).toBe(0);
});
