import type { DecisionSubject } from "./decisionRepository.ts";
import type { Preview } from "./previewSchemas.ts";
import type { Action } from "./schemas.ts";

/** The people whom `action` on `preview` affects. `reviews` are those chosen for `remove_reviews`. */
export function listSubjects(
  action: Action,
  preview: Preview,
  reviews: Preview[],
): DecisionSubject[] {
  if (action === "dismiss") return [];
  if (action === "remove_reviews") {
    return reviews
      .filter((review) => review.is_visible)
      .flatMap((review) => listSubjects("remove_review", review, []));
  }
  switch (preview.type) {
    case "shop":
      return [];
    case "worker":
    case "user":
      return [{ user_id: preview.id, review_id: null }];
    case "deleted_account":
      return preview.successor_id ? [{ user_id: preview.successor_id, review_id: null }] : [];
    case "review": {
      const user = action === "remove_reply" ? preview.worker : preview.author;
      return [{ user_id: user?.id ?? null, review_id: preview.id }];
    }
    case "order": {
      const user = action === "suspend_account" ? preview.client : preview.worker;
      return [{ user_id: user.id, review_id: null }];
    }
  }
}
