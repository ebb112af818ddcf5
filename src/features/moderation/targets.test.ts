import { getHideTarget } from "./targets";

const author = { id: "author-1", display_name: "Rustam" };

it("hides a review through its author", () => {
  expect(getHideTarget({ type: "review", id: "review-1", author }, "client-1")).toEqual({
    target_type: "review_author",
    target_id: "author-1",
    display_name: "Rustam",
  });
});

it("has no hide target for the viewer's own review", () => {
  expect(getHideTarget({ type: "review", id: "review-1", author }, author.id)).toBeNull();
});

it("has no hide target for a deleted user's review", () => {
  expect(getHideTarget({ type: "review", id: "review-1", author: null }, "client-1")).toBeNull();
});
