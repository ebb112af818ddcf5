import { expect, it } from "vitest";
import { deleteAccount, receiveCode } from "../../../test/accountFactories.ts";
import { createUser, createWorker } from "../../../test/factories.ts";
import {
  createModerator,
  createReport,
  fetchQueue,
  postDecision,
  postReport,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createParties, createReview } from "../../../test/orderFactories.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

const EMPTY_QUEUE = { items: [], open_count: 0 };

async function createReportedShop(reporterCount: number) {
  const target = toTarget("shop", await createShop(server));
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => createUser(server)),
  );
  await Promise.all(reporters.map((reporter) => postReport(reporter, target).expect(201)));
  return { target, reporters, moderator: await createModerator(server) };
}

it("counts every one of concurrent reports on a target", async () => {
  const { moderator } = await createReportedShop(8);
  expect(await fetchQueue(moderator)).toMatchObject({
    open_count: 1,
    items: [{ report_count: 8 }],
  });
});

it("removes a target from the queue after a decision", async () => {
  const { target, moderator } = await createReportedShop(2);
  await postDecision(moderator, target, "dismiss").expect(201);
  expect(await fetchQueue(moderator)).toMatchObject(EMPTY_QUEUE);
});

it("adds the reports that an undo reopens to those filed since", async () => {
  const { target, moderator } = await createReportedShop(2);
  const { body: decision } = await postDecision(moderator, target, "dismiss").expect(201);
  await createReport(server, target);
  await moderator.api.post(`/moderation/decisions/${decision.id}/undo`).expect(200);
  expect(await fetchQueue(moderator)).toMatchObject({
    open_count: 1,
    items: [{ report_count: 3, is_priority: true }],
  });
});

it("ends a target's priority when one of its three reporters is deleted", async () => {
  const { reporters, moderator } = await createReportedShop(3);
  await deleteAccount(server, reporters[0]!);
  expect((await fetchQueue(moderator)).items).toMatchObject([
    { report_count: 2, is_priority: false },
  ]);
});

it("replaces a deleted worker's profile and reviews with the deleted account", async () => {
  const parties = await createParties(server);
  await createReport(server, toTarget("review", await createReview(server, parties)));
  await createReport(server, toTarget("worker", parties.worker));
  await deleteAccount(server, parties.worker);
  expect((await fetchQueue(await createModerator(server))).items).toMatchObject([
    { ...toTarget("deleted_account", parties.worker), report_count: 1 },
  ]);
});

it("answers every request when reports, a decision, an undo and deletions race", async () => {
  for (let round = 0; round < 5; round += 1) {
    const { target, reporters, moderator } = await createReportedShop(4);
    const { body: decision } = await postDecision(moderator, target, "dismiss").expect(201);
    const worker = toTarget("worker", await createWorker(server));
    const newReporter = await createUser(server);
    const deletions = [];
    for (const reporter of reporters.slice(1)) {
      await postReport(reporter, worker).expect(201);
      const code = await receiveCode(server, reporter.phone);
      deletions.push(reporter.api.delete("/account").send({ code }));
    }
    const responses = await Promise.all([
      ...deletions,
      moderator.api.post(`/moderation/decisions/${decision.id}/undo`),
      postDecision(await createModerator(server), worker, "dismiss"),
      postReport(newReporter, target),
      postReport(reporters[0]!, worker),
    ]);
    expect(responses.filter((response) => !response.ok)).toEqual([]);
  }
});

it("shows a reported review as open, with its reply", async () => {
  const parties = await createParties(server);
  const review = await createReview(server, parties);
  await parties.worker.api.post(`/reviews/${review.id}/reply`).send({ text: "Rahmat!" });
  await createReport(server, { ...toTarget("review", review), text: "An advert" });
  expect((await fetchQueue(await createModerator(server))).items).toMatchObject([
    {
      reports: [{ state: "open", text: "An advert" }],
      preview: { type: "review", photo_url: review.photo_url, reply: { text: "Rahmat!" } },
      actions: ["dismiss", "remove_reply", "remove_review"],
    },
  ]);
});

it("puts a target with three reports before an older one with two", async () => {
  const shop = toTarget("shop", await createShop(server));
  const worker = toTarget("worker", await createWorker(server));
  for (const target of [shop, shop, worker, worker, worker]) {
    await createReport(server, target);
    server.clock.advanceBy(MINUTE_MS);
  }
  expect(await fetchQueue(await createModerator(server))).toMatchObject({
    open_count: 2,
    items: [
      { is_priority: true, report_count: 3, preview: { display_name: "Bahodir Karimov" } },
      { is_priority: false, report_count: 2, preview: { name: "Rang Olami" } },
    ],
  });
});

it("counts the reasons, most frequent first", async () => {
  const target = toTarget("worker", await createWorker(server));
  for (const reason of ["fake", "spam", "spam"] as const) {
    await createReport(server, { ...target, reason });
  }
  expect((await fetchQueue(await createModerator(server))).items[0].reason_counts).toEqual([
    { reason: "spam", count: 2 },
    { reason: "fake", count: 1 },
  ]);
});

it("offers a moderator no action on their own profile", async () => {
  const moderator = await createModerator(server, await createWorker(server));
  await createReport(server, toTarget("worker", moderator));
  expect((await fetchQueue(moderator)).items).toMatchObject([{ actions: [] }]);
});
