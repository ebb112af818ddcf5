import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../domain/time.ts";
import { detectRatingPadding, type RecentReview } from "./paddingRules.ts";

const NOW = new Date("2027-02-08T07:00:00Z");

function buildReview(clientId: string, ageMs = 0, accountAgeMs = 30 * DAY_MS): RecentReview {
  const createdAt = addMilliseconds(NOW, -ageMs);
  return {
    client_id: clientId,
    client_created_at: addMilliseconds(createdAt, -accountAgeMs),
    created_at: createdAt,
  };
}

function detectForLast(reviews: RecentReview[]) {
  return detectRatingPadding(reviews, reviews.at(-1)!);
}

describe("the repeat client rule", () => {
  it("finds a third review within 7 days", () => {
    const reviews = [7 * DAY_MS - 1, DAY_MS, 0].map((ageMs) => buildReview("a", ageMs));
    expect(detectForLast(reviews)).toEqual([{ rule: "repeat_client", reviewCount: 3 }]);
  });

  it("ignores a review that is 7 days old", () => {
    const reviews = [7 * DAY_MS, DAY_MS, 0].map((ageMs) => buildReview("a", ageMs));
    expect(detectForLast(reviews)).toEqual([]);
  });

  it("is not triggered by another client's review", () => {
    expect(detectForLast(["a", "a", "a", "b"].map((id) => buildReview(id)))).toEqual([]);
  });
});

describe("the new accounts rule", () => {
  const fourReviews = ["a", "b", "c", "d"].map((id) => buildReview(id, 0, HOUR_MS));

  it("allows four reviews", () => {
    expect(detectForLast(fourReviews)).toEqual([]);
  });

  it("finds a fifth review in a day", () => {
    expect(detectForLast([...fourReviews, buildReview("e", 0, DAY_MS - 1)])).toEqual([
      { rule: "new_accounts", reviewCount: 5 },
    ]);
  });

  it("ignores a review that is a day old", () => {
    expect(detectForLast([buildReview("e", DAY_MS, HOUR_MS), ...fourReviews])).toEqual([]);
  });

  it("is not triggered by an account that is a day old", () => {
    const reviews = [...fourReviews, buildReview("e", HOUR_MS, 0), buildReview("f", 0, DAY_MS)];
    expect(detectForLast(reviews)).toEqual([]);
  });
});
