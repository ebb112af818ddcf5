import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createUser, createWorker } from "../../../test/factories.ts";
import {
  createModerator,
  createReport,
  fetchQueue,
  postReport,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createParties, createReview } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

describe("reporting", () => {
  it("keeps one open report from concurrent requests", async () => {
    const { client, worker } = await createParties(server);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postReport(client, toTarget("worker", worker)).expect(201)),
    );
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it.each(["worker", "shop", "review"] as const)("refuses an unknown %s", async (type) => {
    const response = await postReport(
      await createUser(server),
      toTarget(type, { id: randomUUID() }),
    );
    expect(getFailure(response)).toEqual([404, "not_found"]);
  });

  it("refuses the caller's own profile", async () => {
    const worker = await createWorker(server);
    const response = await postReport(worker, toTarget("worker", worker));
    expect(getFailure(response)).toEqual([422, "own_profile"]);
  });

  it("refuses a text of 501 characters", async () => {
    const { client, worker } = await createParties(server);
    const input = { ...toTarget("worker", worker), text: "a".repeat(501) };
    expect(getFailure(await postReport(client, input))).toEqual([422, "invalid_value"]);
  });
});

describe("the moderation queue", () => {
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
});
