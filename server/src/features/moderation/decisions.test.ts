import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { buildWorkerProfile, createUser, searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  createReport,
  fetchQueue,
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
  fetchReviews,
  postOrder,
} from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import type { Action } from "./schemas.ts";

const server = setUpTestServer();

/** A worker with one review and its reply. The client has reported the profile or the review. */
async function createCase(type: "worker" | "review") {
  const parties = await createParties(server);
  const review = await createReview(server, parties, { stars: 1 });
  const postReply = (text: string) =>
    parties.worker.api.post(`/reviews/${review.id}/reply`).send({ text });
  await postReply("Not true").expect(201);
  const target = toTarget(type, type === "review" ? review : parties.worker);
  await postReport(parties.client, target).expect(201);
  const moderator = await createModerator(server);
  return {
    ...parties,
    review,
    target,
    moderator,
    postReply,
    decideCase: (action: Action) => createDecision(moderator, target, action),
    undoDecision: (decision: { id: string }) => postUndo(moderator, decision),
  };
}

describe("any decision", () => {
  it("resolves every report on the target", async () => {
    const { moderator, target, decideCase } = await createCase("review");
    await createReport(server, target);
    await decideCase("dismiss");
    expect(await fetchQueue(moderator)).toEqual({ items: [], next_page: null, open_count: 0 });
  });

  it("is listed with who decided what and when", async () => {
    const { moderator, decideCase } = await createCase("review");
    await decideCase("remove_review");
    expect((await moderator.api.get("/moderation/decisions")).body.items).toMatchObject([
      {
        action: "remove_review",
        moderator: { id: moderator.id },
        created_at: server.clock.now().toISOString(),
        can_undo: true,
        preview: { is_visible: false, photo_url: null },
      },
    ]);
  });

  it("is returned unchanged on a retry", async () => {
    const { decideCase } = await createCase("worker");
    const expected = await decideCase("suspend_profile");
    expect(await decideCase("suspend_profile")).toEqual(expected);
  });

  it("has one winner when two moderators race", async () => {
    const { moderator, target } = await createCase("review");
    const otherModerator = await createModerator(server);
    const responses = await Promise.all([
      postDecision(moderator, target, "dismiss"),
      postDecision(otherModerator, target, "remove_review"),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it("must fit the target type", async () => {
    const { moderator, target } = await createCase("review");
    const response = await postDecision(moderator, target, "hide_shop");
    expect(getFailure(response)).toEqual([422, "invalid_value"]);
  });

  it.each([
    ["worker", "worker"],
    ["review", "worker"],
    ["review", "client"],
  ] as const)("on a %s is refused to a moderator who is its %s", async (type, role) => {
    const reportCase = await createCase(type);
    const moderator = await createModerator(server, reportCase[role]);
    const response = await postDecision(moderator, reportCase.target, "dismiss");
    expect(getFailure(response)).toEqual([403, "own_content"]);
  });
});

describe("removing a review", () => {
  it("recomputes the rating and job photos", async () => {
    const { client, worker, decideCase } = await createCase("review");
    const { thumbnail_url } = await createReview(server, { client, worker }, { stars: 4 });
    await decideCase("remove_review");
    expect(await searchPlumbers(client)).toMatchObject([
      { rating_avg: 4, rating_count: 1, job_photo_urls: [thumbnail_url] },
    ]);
  });

  it("stops serving the review and its photo", async () => {
    const { client, worker, review, decideCase } = await createCase("review");
    await decideCase("remove_review");
    expect(await fetchReviews(client, worker)).toEqual([]);
    expect((await server.api.get(review.photo_url)).status).toBe(404);
  });

  it("is reverted by undo", async () => {
    const { client, review, decideCase, undoDecision } = await createCase("review");
    await undoDecision(await decideCase("remove_review")).expect(200);
    expect(await searchPlumbers(client)).toMatchObject([{ rating_avg: 1, rating_count: 1 }]);
    expect((await server.api.get(review.photo_url)).status).toBe(200);
  });
});

describe("removing a reply", () => {
  it("leaves the review", async () => {
    const { client, worker, decideCase } = await createCase("review");
    await decideCase("remove_reply");
    expect(await fetchReviews(client, worker)).toMatchObject([{ stars: 1, reply: null }]);
  });

  it("does not allow a new reply", async () => {
    const { decideCase, postReply } = await createCase("review");
    await decideCase("remove_reply");
    expect(getFailure(await postReply("Again"))).toEqual([409, "reply_already_exists"]);
  });
});

describe("suspending a profile", () => {
  it("removes it from search, even after an edit", async () => {
    const { client, worker, decideCase } = await createCase("worker");
    await decideCase("suspend_profile");
    await worker.api.put("/account/worker-profile").send(buildWorkerProfile()).expect(200);
    expect(await searchPlumbers(client)).toEqual([]);
  });

  it("shows the reviews to the worker only", async () => {
    const { client, worker, decideCase } = await createCase("worker");
    await decideCase("suspend_profile");
    expect(await fetchReviews(worker, worker)).toHaveLength(1);
    expect((await client.api.get(`/workers/${worker.id}/reviews`)).status).toBe(404);
  });

  it("tells the client of the cancelled order", async () => {
    const { client, worker, decideCase } = await createCase("worker");
    await createOrder({ client, worker }, "accepted");
    const { getEventNames } = await connectSocket(server, client.token);
    await decideCase("suspend_profile");
    await expect.poll(getEventNames).toEqual(["order:cancelled"]);
  });

  it("leaves no open order when it races new orders", async () => {
    const { worker, decideCase } = await createCase("worker");
    const clients = await Promise.all(Array.from({ length: 8 }, () => createUser(server)));
    await Promise.all([
      decideCase("suspend_profile"),
      ...clients.map((client) => postOrder({ client, worker })),
    ]);
    expect((await worker.api.get("/orders/summary")).body.worker_requested_count).toBe(0);
  });

  it("returns the profile to search on undo", async () => {
    const { client, worker, decideCase, undoDecision } = await createCase("worker");
    await undoDecision(await decideCase("suspend_profile")).expect(200);
    expect(getIds(await searchPlumbers(client))).toEqual([worker.id]);
  });

  it("leaves the orders cancelled on undo", async () => {
    const { client, worker, decideCase, undoDecision } = await createCase("worker");
    const orderId = await createOrder({ client, worker });
    await undoDecision(await decideCase("suspend_profile")).expect(200);
    expect((await fetchOrder(client, orderId)).state).toBe("cancelled");
  });
});

it("stops serving a hidden shop", async () => {
  const shop = await createShop(server);
  const moderator = await createModerator(server);
  await createReport(server, toTarget("shop", shop));
  await postDecision(moderator, toTarget("shop", shop), "hide_shop").expect(201);
  expect((await moderator.api.get(`/shops/${shop.id}`)).status).toBe(404);
});

describe("undo", () => {
  it("reopens the reports", async () => {
    const { moderator, decideCase, undoDecision } = await createCase("review");
    await undoDecision(await decideCase("dismiss"));
    expect((await fetchQueue(moderator)).items).toMatchObject([{ report_count: 1 }]);
  });

  it("keeps one open report of a user who has reported again", async () => {
    const { client, moderator, target, decideCase, undoDecision } = await createCase("review");
    const decision = await decideCase("dismiss");
    await postReport(client, target).expect(201);
    await undoDecision(decision).expect(200);
    expect((await fetchQueue(moderator)).items).toMatchObject([{ report_count: 1 }]);
  });

  it("does not revert a later decision on a retry", async () => {
    const { client, decideCase, undoDecision } = await createCase("worker");
    const decision = await decideCase("suspend_profile");
    await undoDecision(decision);
    await decideCase("suspend_profile");
    await undoDecision(decision).expect(200);
    expect(await searchPlumbers(client)).toEqual([]);
  });

  it("is refused once a later decision has removed the target", async () => {
    const { target, decideCase, undoDecision } = await createCase("review");
    const decision = await decideCase("dismiss");
    await createReport(server, target);
    await decideCase("remove_review");
    expect(getFailure(await undoDecision(decision))).toEqual([409, "decision_conflict"]);
  });

  it("is refused once the worker has deleted their account", async () => {
    const { worker, decideCase, undoDecision } = await createCase("worker");
    const decision = await decideCase("suspend_profile");
    await deleteAccount(server, worker);
    expect(getFailure(await undoDecision(decision))).toEqual([409, "decision_conflict"]);
  });
});
