import { describe, expect, it } from "vitest";
import { deleteAccount, signUpAgain } from "../../../test/accountFactories.ts";
import { createWorker, saveProfile, searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchQueue,
  fetchStanding,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { postOrder } from "../../../test/orderFactories.ts";
import { getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgeRetainedPhonesJob } from "./jobs.ts";

const server = setUpTestServer();

async function selectRetainedRows() {
  const [phones] = await server.pool.query("SELECT * FROM retained_phones");
  const [suspensions] = await server.pool.query("SELECT * FROM suspensions");
  return { phones, suspensions };
}

async function deleteSuspendedWorker() {
  const [worker, moderator] = [await createWorker(server), await createModerator(server)];
  await createDecision(
    moderator,
    { ...toTarget("worker", worker), reason: "fake" },
    "suspend_profile",
  );
  await deleteAccount(server, worker);
  return { worker, moderator };
}

async function returnAsWorker() {
  const { worker: deleted, moderator } = await deleteSuspendedWorker();
  const worker = await signUpAgain(server, deleted);
  await saveProfile(worker);
  return { worker, moderator };
}

describe("a suspended worker who deletes the account", () => {
  it("leaves only a keyed hash and the reason", async () => {
    const { worker } = await deleteSuspendedWorker();
    const rows = await selectRetainedRows();
    expect(rows).toMatchObject({ phones: [{}], suspensions: [{ reason: "fake" }] });
    expect(JSON.stringify(rows)).not.toContain(worker.phone.slice(4));
  });

  it("is not back in search with a new profile, even after an edit", async () => {
    const { worker, moderator } = await returnAsWorker();
    await saveProfile(worker, { description: "Another description of my work." });
    expect(await searchPlumbers(moderator)).toEqual([]);
  });

  it("is told that the profile waits, and why", async () => {
    const { worker } = await returnAsWorker();
    expect(await fetchStanding(worker)).toEqual({
      restrictions: [{ kind: "pending_approval", reason: "fake", comment: null }],
      decisions: [],
    });
  });

  it("can order as a client", async () => {
    const { worker: client } = await returnAsWorker();
    expect((await postOrder({ client, worker: await createWorker(server) })).status).toBe(201);
  });

  it("enters the queue, where the profile cannot be dismissed", async () => {
    const { moderator } = await returnAsWorker();
    expect((await fetchQueue(moderator)).items).toMatchObject([
      {
        reports: [{ automatic_rule: "returning_account" }],
        actions: ["approve_profile", "suspend_profile"],
      },
    ]);
  });

  it("is in search after approval", async () => {
    const { worker, moderator } = await returnAsWorker();
    await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    expect(getIds(await searchPlumbers(moderator))).toEqual([worker.id]);
  });

  it("waits in the queue again when the approval is undone", async () => {
    const { worker, moderator } = await returnAsWorker();
    const decision = await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    await postUndo(moderator, decision).expect(200);
    expect((await fetchQueue(moderator)).items).toMatchObject([
      { report_count: 1, preview: { profile_status: "pending_approval" } },
    ]);
  });

  it("leaves no suspension when the approved account is deleted", async () => {
    const { worker, moderator } = await returnAsWorker();
    await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    await deleteAccount(server, worker);
    expect((await selectRetainedRows()).suspensions).toEqual([]);
  });

  it("still waits after a second deletion", async () => {
    const { worker } = await returnAsWorker();
    await deleteAccount(server, worker);
    expect((await saveProfile(await signUpAgain(server, worker))).status).toBe("pending_approval");
  });

  it.each([
    [364, "pending_approval"],
    [365, "active"],
  ])("gets, after %i days, a profile that is %s", async (dayCount, expectedStatus) => {
    const { worker } = await deleteSuspendedWorker();
    server.clock.advanceBy(dayCount * DAY_MS);
    expect((await saveProfile(await signUpAgain(server, worker))).status).toBe(expectedStatus);
  });

  it("is purged after 12 months", async () => {
    await deleteSuspendedWorker();
    server.clock.advanceBy(365 * DAY_MS);
    await purgeRetainedPhonesJob.run(server.context, new AbortController().signal);
    expect(await selectRetainedRows()).toEqual({ phones: [], suspensions: [] });
  });
});

it("keeps nothing of a deleted worker in good standing", async () => {
  await deleteAccount(server, await createWorker(server));
  expect(await selectRetainedRows()).toEqual({ phones: [], suspensions: [] });
});
