import { expect, it } from "vitest";
import { createUser } from "../../../test/factories.ts";
import { startProcess } from "../../../test/faults/serverProcess.ts";
import { createParties, createReview, uploadReviewPhoto } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { acquirePurgeLock, releasePurgeLock, selectAllPhotos } from "./backupRepository.ts";
import { reconcilePhotos } from "./reconcileService.ts";
import { purgePhotos } from "./purgeService.ts";

const ORPHAN_NAME = `${"0".repeat(32)}.jpg`;

const server = setUpTestServer();

const runReconciliation = () => reconcilePhotos(server.pool, server.photoStorage);
const uploadPhoto = async () => uploadReviewPhoto(await createUser(server), server.clock.now());

async function pausePurge() {
  const connection = await server.pool.getConnection();
  await acquirePurgeLock(connection);
  return async () => {
    await releasePurgeLock(connection);
    connection.release();
  };
}

const runPauseCommand = (script: string) =>
  startProcess(
    process.execPath,
    ["--import", "tsx", "src/cli/pausePurge.ts", process.execPath, "--eval", script],
    { DATABASE_URL: server.context.settings.databaseUrl },
  );

it("keeps a discarded photo's files until the purge resumes", async () => {
  await uploadPhoto();
  const resumePurge = await pausePurge();
  server.clock.advanceBy(DAY_MS);
  await purgePhotos(server.context);
  expect(server.photoStorage.files.size).toBe(2);

  await resumePurge();
  await purgePhotos(server.context);
  expect(server.photoStorage.files.size).toBe(0);
});

it("fails pause:purge when its command fails", async () => {
  expect(await runPauseCommand("process.exit(3)").exitCode).toBe(1);
});

it("refuses a second pause:purge", async () => {
  const resumePurge = await pausePurge();
  const command = runPauseCommand("");
  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toContain("Another backup is running");
  await resumePurge();
});

it("deletes the photo files that have no row, and no other file", async () => {
  await uploadPhoto();
  await server.photoStorage.writeFile("notes.txt", Buffer.from("notes"));
  const expectedNames = await server.photoStorage.listFileNames();
  await server.photoStorage.writeFile(ORPHAN_NAME, Buffer.from("orphan"));

  expect(await runReconciliation()).toEqual({ orphanFileCount: 1, missingPhotoIds: [] });
  expect(await server.photoStorage.listFileNames()).toEqual(expectedNames);
});

it("deletes nothing when no file has a row", async () => {
  await server.photoStorage.writeFile(ORPHAN_NAME, Buffer.from("orphan"));
  expect(await runReconciliation()).toBeNull();
  expect(server.photoStorage.files.size).toBe(1);
});

it("discards an upload whose files are missing", async () => {
  await uploadPhoto();
  server.photoStorage.files.clear();
  await runReconciliation();
  expect(await selectAllPhotos(server.pool)).toMatchObject([{ state: "discarded" }]);
});

it("names a review's photo whose files are missing", async () => {
  await createReview(server, await createParties(server));
  server.photoStorage.files.clear();
  const [photo] = await selectAllPhotos(server.pool);
  expect((await runReconciliation())?.missingPhotoIds).toEqual([photo!.id]);
});
