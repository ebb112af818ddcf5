import { expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, createWorker, postWorkPhoto, type TestUser } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/time.ts";
import { updateWorkerProfile } from "../workers/repository.ts";

const server = setUpTestServer();

function postPhoto(worker: TestUser, ageMs = 0) {
  return postWorkPhoto(worker, addMilliseconds(server.clock.now(), -ageMs));
}

async function fetchWorkPhotos(worker: TestUser) {
  return (await worker.api.get("/account/work-photos").expect(200)).body.items;
}

it("shows a worker's photos on the profile, oldest first", async () => {
  const worker = await createWorker(server);
  const first = await postPhoto(worker, 2).expect(201);
  const second = await postPhoto(worker, 1).expect(201);
  const { body } = await (await createUser(server)).api.get(`/workers/${worker.id}`);
  expect(body.work_photos).toMatchObject([first.body, second.body]);
});

it("accepts six of eight concurrent photos", async () => {
  const worker = await createWorker(server);
  const responses = await Promise.all([...Array(8).keys()].map((age) => postPhoto(worker, age)));
  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
    "work_photo_limit_reached",
    "work_photo_limit_reached",
  ]);
  expect(await fetchWorkPhotos(worker)).toHaveLength(6);
});

it("stores a retried photo once", async () => {
  const worker = await createWorker(server);
  const [first, second] = await Promise.all([postPhoto(worker), postPhoto(worker)]);
  expect(second.body).toEqual(first.body);
  expect(await fetchWorkPhotos(worker)).toHaveLength(1);
});

it("refuses a photo captured over 10 minutes ago", async () => {
  const { body } = await postPhoto(await createWorker(server), 10 * MINUTE_MS + 1);
  expect(body.error.code).toBe("photo_stale");
});

it("refuses a user without a worker profile", async () => {
  expect((await postPhoto(await createUser(server))).status).toBe(404);
});

it("stops serving a deleted photo", async () => {
  const worker = await createWorker(server);
  await postPhoto(worker);
  const [photo] = await fetchWorkPhotos(worker);
  await worker.api.delete(`/account/work-photos/${photo.id}`).expect(204);
  expect((await server.api.get(photo.photo_url)).status).toBe(404);
});

it("stops serving the photos of a suspended worker", async () => {
  const worker = await createWorker(server);
  const { body } = await postPhoto(worker).expect(201);
  await updateWorkerProfile(server.pool, worker.id, { status: "suspended" });
  expect((await server.api.get(body.photo_url)).status).toBe(404);
});

it("keeps a photo that another worker tries to delete", async () => {
  const worker = await createWorker(server);
  await postPhoto(worker);
  const [photo] = await fetchWorkPhotos(worker);
  await (await createWorker(server)).api.delete(`/account/work-photos/${photo.id}`);
  expect(await fetchWorkPhotos(worker)).toEqual([photo]);
});

it("erases the files with the account", async () => {
  const worker = await createWorker(server);
  await postPhoto(worker).expect(201);
  await deleteAccount(server, worker);
  expect(server.photoStorage.countPhotoFiles()).toBe(0);
});
