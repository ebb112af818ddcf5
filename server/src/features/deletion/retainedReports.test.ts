import { describe, expect, it } from "vitest";
import { deleteAccount, signUpAgain } from "../../../test/accountFactories.ts";
import { createWorker, saveProfile, searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  createReport,
  fetchQueue,
  fetchStanding,
  postDecision,
  postReport,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import {
  createOrder,
  createParties,
  createReview,
  fetchOrder,
  postOrder,
} from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgeRetainedPhonesJob } from "./jobs.ts";

const server = setUpTestServer();

async function fetchRetainedItems() {
  const { items } = await fetchQueue(await createModerator(server));
  return items.filter((item: { target_type: string }) => item.target_type === "deleted_account");
}

async function deleteReportedWorker() {
  const [deleted, moderator] = [await createWorker(server), await createModerator(server)];
  await createReport(server, { ...toTarget("worker", deleted), reason: "fake" });
  await deleteAccount(server, deleted);
  return { deleted, moderator, target: toTarget("deleted_account", deleted) };
}

describe("the open reports about a deleted account", () => {
  it("stay in the queue without a snapshot", async () => {
    const { deleted } = await deleteReportedWorker();
    expect(await fetchRetainedItems()).toMatchObject([
      {
        target_id: deleted.id,
        reports: [{ reason: "fake", subjects: ["worker"] }],
        snapshots: [],
        actions: ["dismiss", "suspend_phone"],
      },
    ]);
  });

  it("lose their text, which can hold a nickname", async () => {
    const worker = await createWorker(server);
    await createReport(server, { ...toTarget("worker", worker), text: "Baxa from flat 12 lied" });
    await deleteAccount(server, worker);
    expect(await fetchRetainedItems()).toMatchObject([{ reports: [{ text: null }] }]);
  });

  it("include those on an order, joined to the reporter's other report", async () => {
    const { client, worker } = await createParties(server);
    const order = { id: await createOrder({ client, worker }) };
    await postReport(client, { ...toTarget("order", order), reason: "abusive" }).expect(201);
    await postReport(client, { ...toTarget("worker", worker), reason: "fake" }).expect(201);
    await deleteAccount(server, worker);
    expect(await fetchRetainedItems()).toMatchObject([
      { report_count: 1, reports: [{ reasons: ["abusive", "fake"] }] },
    ]);
  });

  it.each([
    ["review", "client", 1],
    ["review", "worker", 0],
    ["reply", "worker", 1],
    ["reply", "client", 0],
  ] as const)("for a %s and a deleted %s number %i", async (subject, role, expectedCount) => {
    const parties = await createParties(server);
    const review = await createReview(server, parties);
    await parties.worker.api.post(`/reviews/${review.id}/reply`).send({ text: "No" }).expect(201);
    await createReport(server, { ...toTarget("review", review), subject });
    await deleteAccount(server, parties[role]);
    expect(await fetchRetainedItems()).toHaveLength(expectedCount);
  });

  it("exclude a dismissed one", async () => {
    const worker = await createWorker(server);
    await createReport(server, toTarget("worker", worker));
    await createDecision(await createModerator(server), toTarget("worker", worker), "dismiss");
    await deleteAccount(server, worker);
    expect(await fetchRetainedItems()).toEqual([]);
  });

  it("restrict nothing before a decision", async () => {
    const { deleted } = await deleteReportedWorker();
    expect((await saveProfile(await signUpAgain(server, deleted))).status).toBe("active");
  });

  it("can be dismissed", async () => {
    const { moderator, target } = await deleteReportedWorker();
    await createDecision(moderator, target, "dismiss");
    expect(await fetchRetainedItems()).toEqual([]);
  });

  it("are shown to moderators with the number's new account", async () => {
    const { deleted, moderator } = await deleteReportedWorker();
    const { id } = await signUpAgain(server, deleted);
    expect((await moderator.api.get(`/moderation/users/${id}`)).body.open_report_count).toBe(1);
  });

  it("cannot be decided by the number's new account", async () => {
    const { deleted, target } = await deleteReportedWorker();
    const moderator = await createModerator(server, await signUpAgain(server, deleted));
    const response = await postDecision(moderator, target, "dismiss");
    expect(response.body.error.code).toBe("own_content");
  });

  it("are purged after 12 months", async () => {
    await deleteReportedWorker();
    server.clock.advanceBy(365 * DAY_MS);
    await purgeRetainedPhonesJob.run(server.context, new AbortController().signal);
    expect(await fetchRetainedItems()).toEqual([]);
  });
});

it.each([
  ["review", null],
  ["reply", "Rude"],
] as const)(
  "leaves a report on the %s with the text %s when the review's author is deleted",
  async (subject, expectedText) => {
    const parties = await createParties(server);
    const review = await createReview(server, parties);
    await parties.worker.api.post(`/reviews/${review.id}/reply`).send({ text: "No" }).expect(201);
    await createReport(server, { ...toTarget("review", review), subject, text: "Rude" });
    await deleteAccount(server, parties.client);
    const { items } = await fetchQueue(await createModerator(server));
    expect(items.find((item: { target_id: string }) => item.target_id === review.id)).toMatchObject(
      {
        reports: [{ text: expectedText }],
      },
    );
  },
);

describe("suspending the number of a deleted account", () => {
  it("restricts the next account", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    await createDecision(moderator, target, "suspend_phone");
    const user = await signUpAgain(server, deleted);
    await saveProfile(user);
    expect((await fetchStanding(user)).restrictions).toMatchObject([
      { kind: "account_suspended", reason: "fake" },
      { kind: "pending_approval", reason: "fake" },
    ]);
  });

  it("takes out of search a profile that has already returned", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    await saveProfile(await signUpAgain(server, deleted));
    await createDecision(moderator, target, "suspend_phone");
    expect(await searchPlumbers(moderator)).toEqual([]);
  });

  it("queues that profile for approval", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    await saveProfile(await signUpAgain(server, deleted));
    await createDecision(moderator, target, "suspend_phone");
    expect((await fetchQueue(moderator)).items).toMatchObject([
      { actions: ["approve_profile", "suspend_profile"] },
    ]);
  });

  it("cancels the orders that the new account has placed", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    const client = await signUpAgain(server, deleted);
    const orderId = await createOrder({ client, worker: await createWorker(server) });
    await createDecision(moderator, target, "suspend_phone");
    expect((await fetchOrder(client, orderId)).state).toBe("cancelled");
  });

  it("holds when it races the sign-up", async () => {
    const worker = await createWorker(server);
    for (let round = 0; round < 5; round += 1) {
      const { deleted, moderator, target } = await deleteReportedWorker();
      const [client] = await Promise.all([
        signUpAgain(server, deleted),
        createDecision(moderator, target, "suspend_phone"),
      ]);
      expect(getFailure(await postOrder({ client, worker }))).toEqual([403, "account_suspended"]);
    }
  });

  it("returns the same decision for a retry", async () => {
    const { moderator, target } = await deleteReportedWorker();
    const { id } = await createDecision(moderator, target, "suspend_phone");
    expect((await createDecision(moderator, target, "suspend_phone")).id).toBe(id);
  });

  it("can be undone while the number has no account", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    await postUndo(moderator, await createDecision(moderator, target, "suspend_phone")).expect(200);
    expect((await fetchStanding(await signUpAgain(server, deleted))).restrictions).toEqual([]);
  });

  it("is lifted on the new account once there is one", async () => {
    const { deleted, moderator, target } = await deleteReportedWorker();
    await createDecision(moderator, target, "suspend_phone");
    const user = await signUpAgain(server, deleted);
    await createDecision(moderator, toTarget("user", user), "restore_account");
    expect((await fetchStanding(user)).restrictions).toEqual([]);
  });
});
