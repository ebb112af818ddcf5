import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, createWorker, searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchQueue,
  fetchStanding,
  postDecision,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createParties, createReview } from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

async function padRating(reviewCount = 3) {
  const parties = await createParties(server);
  const reviews = [];
  while (reviews.length < reviewCount) reviews.push(await createReview(server, parties));
  const moderator = await createModerator(server);
  const removal = { ...toTarget("user", parties.worker), review_ids: getIds(reviews) };
  const fetchUser = async ({ id }: { id: string }) =>
    (await moderator.api.get(`/moderation/users/${id}`).expect(200)).body;
  return { ...parties, moderator, removal, fetchUser };
}

async function selectLookups() {
  const sql = "SELECT moderator_id, user_id, method FROM user_lookups ORDER BY id";
  return (await server.pool.query(sql))[0];
}

describe("an automatic report", () => {
  it("is not filed for a client's second review", async () => {
    expect((await fetchQueue((await padRating(2)).moderator)).items).toEqual([]);
  });

  it("is filed once for a repeat client, with the latest count", async () => {
    expect((await fetchQueue((await padRating(4)).moderator)).items).toMatchObject([
      { report_count: 1, reports: [{ automatic_rule: "repeat_client", review_count: 4 }] },
    ]);
  });

  it("is filed for five concurrent reviews from new accounts", async () => {
    const worker = await createWorker(server);
    const clients = await Promise.all(Array.from({ length: 5 }, () => createUser(server)));
    await Promise.all(clients.map((client) => createReview(server, { client, worker })));
    expect((await fetchQueue(await createModerator(server))).items).toMatchObject([
      { reports: [{ automatic_rule: "new_accounts", review_count: 5 }] },
    ]);
  });

  it("removes nothing", async () => {
    expect(await searchPlumbers((await padRating()).client)).toMatchObject([{ rating_count: 3 }]);
  });
});

describe("an account", () => {
  it("shows a worker's standing, figures and reports", async () => {
    const { client, worker, fetchUser } = await padRating();
    const user = await fetchUser(worker);
    expect(user).toMatchObject({
      profile_status: "active",
      received_review_count: 3,
      reviewer_count: 1,
      open_report_count: 1,
      profile_actions: ["require_edit", "suspend_profile"],
      account_actions: ["remove_reviews", "suspend_account"],
    });
    expect(user.received_reviews[0]).toMatchObject({
      other_party: { id: client.id },
      ordered_at: server.clock.now().toISOString(),
    });
  });

  it("shows a client's reviews and the decisions that affected them", async () => {
    const { client, moderator, removal, fetchUser } = await padRating(1);
    await createDecision(moderator, removal, "remove_reviews");
    expect(await fetchUser(client)).toMatchObject({
      given_reviews: [{ is_removed: true, photo_url: null }],
      decisions: [{ action: "remove_reviews" }],
    });
  });

  it("is found by its phone number as people type it", async () => {
    const [user, moderator] = [await createUser(server), await createModerator(server)];
    const phone = user.phone.replace("+99890", "8 (90) ");
    const { body } = await moderator.api.post("/moderation/user-lookups").send({ phone });
    expect(body.id).toBe(user.id);
  });

  it("has each lookup recorded, also of an unknown number", async () => {
    const { client, moderator, fetchUser } = await padRating(0);
    await fetchUser(client);
    const postLookup = (phone: string) =>
      moderator.api.post("/moderation/user-lookups").send({ phone });
    await postLookup(client.phone).expect(200);
    await postLookup("+998911234567").expect(404);
    expect(await selectLookups()).toEqual([
      { moderator_id: moderator.id, user_id: client.id, method: "id" },
      { moderator_id: moderator.id, user_id: client.id, method: "phone" },
      { moderator_id: moderator.id, user_id: null, method: "phone" },
    ]);
  });

  it("lists visible reviews before removed ones, then the newest first", async () => {
    const { client, worker, moderator, fetchUser } = await padRating(0);
    const reviews = [];
    while (reviews.length < 3) {
      reviews.push(await createReview(server, { client, worker }));
      server.clock.advanceBy(MINUTE_MS);
    }
    const [oldest, middle, newest] = reviews;
    await createDecision(moderator, toTarget("review", newest), "remove_review");
    expect(getIds((await fetchUser(worker)).received_reviews)).toEqual(
      getIds([middle, oldest, newest]),
    );
  });

  it("has its lookups erased on deletion", async () => {
    const { client, fetchUser } = await padRating(0);
    await fetchUser(client);
    await deleteAccount(server, client);
    expect(await selectLookups()).toEqual([]);
  });

  it("has the moderators' comments to it erased on deletion", async () => {
    const { client, moderator, removal } = await padRating(1);
    await createDecision(moderator, { ...removal, comment: "Madina lied" }, "remove_reviews");
    await deleteAccount(server, client);
    expect((await moderator.api.get("/moderation/decisions")).body.items).toMatchObject([
      { comment: null },
    ]);
  });
});

describe("removing several reviews", () => {
  it("recomputes the rating", async () => {
    const { client, moderator, removal } = await padRating();
    await createDecision(moderator, removal, "remove_reviews");
    expect(await searchPlumbers(client)).toMatchObject([{ rating_count: 0 }]);
  });

  it("resolves the automatic report", async () => {
    const { moderator, removal } = await padRating();
    await createDecision(moderator, removal, "remove_reviews");
    expect((await fetchQueue(moderator)).items).toEqual([]);
  });

  it("tells the author about each", async () => {
    const { client, moderator, removal } = await padRating();
    await createDecision(moderator, removal, "remove_reviews");
    expect((await fetchStanding(client)).decisions).toHaveLength(3);
  });

  it("is reverted by one undo, except for a review that was removed before", async () => {
    const { client, moderator, removal } = await padRating();
    await createDecision(
      moderator,
      toTarget("review", { id: removal.review_ids[0]! }),
      "remove_review",
    );
    await postUndo(moderator, await createDecision(moderator, removal, "remove_reviews")).expect(
      200,
    );
    expect(await searchPlumbers(client)).toMatchObject([{ rating_count: 2 }]);
  });

  it("is returned unchanged on a retry", async () => {
    const { moderator, removal } = await padRating();
    const expected = await createDecision(moderator, removal, "remove_reviews");
    expect(await createDecision(moderator, removal, "remove_reviews")).toEqual(expected);
  });

  it("refuses a review that is neither by nor of the user", async () => {
    const { moderator, removal } = await padRating(1);
    const fields = { ...removal, target_id: (await createUser(server)).id };
    const response = await postDecision(moderator, fields, "remove_reviews");
    expect(getFailure(response)).toEqual([404, "not_found"]);
  });

  it("is refused to a moderator who wrote one of them", async () => {
    const { client, removal } = await padRating(1);
    const response = await postDecision(
      await createModerator(server, client),
      removal,
      "remove_reviews",
    );
    expect(getFailure(response)).toEqual([403, "own_content"]);
  });
});
