import { expect, it, vi } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, createWorker, searchPlumbers } from "../../../test/factories.ts";
import { getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { logDeletionsJob } from "./jobs.ts";
import { getLogFileName, logDeletion, replayDeletions } from "./logService.ts";

const server = setUpTestServer();

function runReplay() {
  const { settings, clock } = server.context;
  return replayDeletions(server.context, { secret: settings.secret, now: clock.now() });
}

it("logs a deletion before it responds", async () => {
  const user = await createUser(server);
  await deleteAccount(server, user);
  expect(await server.photoStorage.listFileNames()).toEqual([getLogFileName(user.id)]);
});

it("leaves a failed write to the job", async () => {
  const user = await createUser(server);
  vi.spyOn(server.photoStorage, "writeFile").mockRejectedValueOnce(new Error("storage failure"));
  await deleteAccount(server, user);
  expect(await server.photoStorage.listFileNames()).toEqual([]);
  await logDeletionsJob.run(server.context, new AbortController().signal);
  expect(await server.photoStorage.listFileNames()).toEqual([getLogFileName(user.id)]);
});

it("erases a logged account that the database still has, and no other", async () => {
  const [restored, other] = [await createWorker(server), await createWorker(server)];
  await logDeletion(server.context, restored.id);
  await runReplay();
  expect(getIds(await searchPlumbers(other))).toEqual([other.id]);
});

it("rewrites from the database an entry that the photo store lost", async () => {
  const user = await createUser(server);
  await deleteAccount(server, user);
  await server.photoStorage.deleteFile(getLogFileName(user.id));
  await runReplay();
  await logDeletionsJob.run(server.context, new AbortController().signal);
  expect(await server.photoStorage.listFileNames()).toEqual([getLogFileName(user.id)]);
});

it("skips a logged account that is already deleted", async () => {
  await deleteAccount(server, await createUser(server));
  expect(await runReplay()).toBe(0);
});
