import { describe, expect, it } from "vitest";
import { createUser, searchPlumbers } from "../../../test/factories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  createReview,
  fetchOrder,
  fetchReviews,
} from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS, MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

async function prepareReview(state: "accepted" | "completed" = "completed") {
  const parties = await createParties(server);
  const review = await buildReview(server, parties.client, await createOrder(parties, state));
  const postReview = (overrides = {}, user = parties.client) =>
    user.api.post("/reviews").send({ ...review, ...overrides });
  return { ...parties, review, postReview };
}

async function createReviews(starValues: number[]) {
  const parties = await createParties(server);
  const reviews = [];
  for (const stars of starValues) {
    reviews.unshift(await createReview(server, parties, { stars }));
    server.clock.advanceBy(MINUTE_MS);
  }
  return { ...parties, newestFirst: reviews };
}

describe("creating a review", () => {
  it("moves the order to reviewed", async () => {
    const { client, review, postReview } = await prepareReview();
    await postReview().expect(201);
    expect((await fetchOrder(client, review.order_id)).state).toBe("reviewed");
  });

  it("refuses an accepted order before checking the photo", async () => {
    const { postReview } = await prepareReview("accepted");
    const { body } = await postReview({ photo_url: "unknown" }).expect(409);
    expect(body.error).toEqual({ code: "order_not_completed", message: "order not completed" });
  });

  it.each([
    [30 * DAY_MS, [201, undefined]],
    [30 * DAY_MS + 1, [409, "review_window_closed"]],
  ])("answers %i ms after completion with %j", async (elapsedMs, expected) => {
    const { postReview } = await prepareReview();
    server.clock.advanceBy(elapsedMs);
    expect(getFailure(await postReview())).toEqual(expected);
  });

  it("refuses the order's worker", async () => {
    const { worker, postReview } = await prepareReview();
    expect(getFailure(await postReview({}, worker))).toEqual([403, "forbidden"]);
  });

  it.each([{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { photo_url: undefined }])(
    "refuses %o",
    async (overrides) => {
      const { postReview } = await prepareReview();
      expect(getFailure(await postReview(overrides))).toEqual([422, "invalid_value"]);
    },
  );

  it("refuses someone else's photo", async () => {
    const { review, postReview } = await prepareReview();
    const { photo_url } = await buildReview(server, await createUser(server), review.order_id);
    expect(getFailure(await postReview({ photo_url }))).toEqual([422, "photo_not_available"]);
  });

  it("refuses the photo of another review", async () => {
    const { client, worker, postReview } = await prepareReview();
    const { photo_url } = await createReview(server, { client, worker });
    expect(getFailure(await postReview({ photo_url }))).toEqual([422, "photo_not_available"]);
  });

  it("returns the stored review on a retry", async () => {
    const { postReview } = await prepareReview();
    const { body: expected } = await postReview();
    expect((await postReview().expect(201)).body).toEqual(expected);
  });

  it("refuses a different second review", async () => {
    const { postReview } = await prepareReview();
    await postReview();
    expect(getFailure(await postReview({ stars: 1 }))).toEqual([409, "order_already_reviewed"]);
  });

  it("has one winner when two reviews of one order race", async () => {
    const { client, worker, review, postReview } = await prepareReview();
    const otherReview = await buildReview(server, client, review.order_id);
    const responses = await Promise.all([postReview(), postReview(otherReview)]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
    expect(await fetchReviews(client, worker)).toHaveLength(1);
  });
});

describe("rating", () => {
  it("is the mean of 20 concurrent reviews", async () => {
    const { worker } = await createParties(server);
    const requests = [];
    for (let index = 0; index < 20; index += 1) {
      const client = await createUser(server);
      const orderId = await createOrder({ client, worker }, "completed");
      const review = { ...(await buildReview(server, client, orderId)), stars: index < 7 ? 2 : 5 };
      requests.push(client.api.post("/reviews").send(review).expect(201));
    }
    await Promise.all(requests);
    expect((await searchPlumbers(worker))[0]).toMatchObject({ rating_avg: 4, rating_count: 20 });
  });

  it("has a count for every star value", async () => {
    const { worker } = await createReviews([5, 5, 5, 2]);
    expect((await worker.api.get("/account/rating")).body).toEqual({
      average: 4.3,
      count: 4,
      distribution: [3, 0, 0, 1, 0].map((count, index) => ({ stars: 5 - index, count })),
    });
  });

  it("has no average without reviews", async () => {
    const { worker } = await createParties(server);
    expect((await worker.api.get("/account/rating")).body).toMatchObject({ average: null });
  });
});

describe("showing reviews", () => {
  it("lists them newest first", async () => {
    const { client, worker, newestFirst } = await createReviews([3, 5, 4]);
    expect(getIds(await fetchReviews(client, worker))).toEqual(getIds(newestFirst));
  });

  it("puts the latest three thumbnails on the search card", async () => {
    const { client, newestFirst } = await createReviews([5, 5, 5, 5]);
    expect((await searchPlumbers(client))[0].job_photo_urls).toEqual(
      newestFirst.slice(0, 3).map((review) => review.thumbnail_url),
    );
  });
});

describe("replies", () => {
  async function prepareReply() {
    const parties = await createParties(server);
    const { id } = await createReview(server, parties);
    const postReply = (text: string, user = parties.worker) =>
      user.api.post(`/reviews/${id}/reply`).send({ text });
    return { ...parties, postReply };
  }

  it("shows the reply with the review", async () => {
    const { client, worker, postReply } = await prepareReply();
    await postReply("Rahmat!").expect(201);
    expect(await fetchReviews(client, worker)).toMatchObject([{ reply: { text: "Rahmat!" } }]);
  });

  it("offers a reply only to the worker", async () => {
    const { client, worker } = await prepareReply();
    expect(await fetchReviews(worker, worker)).toMatchObject([{ can_reply: true }]);
    expect(await fetchReviews(client, worker)).toMatchObject([{ can_reply: false }]);
  });

  it.each([
    ["Rahmat!", [201, undefined]],
    ["Another reply", [409, "reply_already_exists"]],
  ])("answers the second reply %j with %j", async (text, expected) => {
    const { postReply } = await prepareReply();
    await postReply("Rahmat!");
    expect(getFailure(await postReply(text))).toEqual(expected);
  });

  it("refuses anyone but the reviewed worker", async () => {
    const { client, postReply } = await prepareReply();
    expect(getFailure(await postReply("Rahmat!", client))).toEqual([403, "forbidden"]);
  });
});
