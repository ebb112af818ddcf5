import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import { selectUserIdByPhone } from "../account/repository.ts";
import { selectLatestUserReports } from "../reports/readRepository.ts";
import { selectSuspensions } from "../suspensions/repository.ts";
import { selectUserDecisions } from "./decisionRepository.ts";
import { expandDecisions } from "./historyService.ts";
import { isApplicable, listAllowedActions } from "./permissions.ts";
import { selectPreview } from "./previewRepository.ts";
import type { Action } from "./schemas.ts";
import { insertUserLookup, selectReviewCounts, selectUserReviews } from "./userRepository.ts";
import type { ModeratedUser } from "./userSchemas.ts";

const PROFILE_ACTIONS: Action[] = ["approve_profile", "require_edit", "suspend_profile"];

/** Records the lookup before it reads anything about the user, also when there is no such user. */
async function readUser(
  { pool, clock }: Context,
  lookup: { moderatorId: string; userId: string | null; method: "id" | "phone" },
): Promise<ModeratedUser> {
  const { moderatorId } = lookup;
  const user = lookup.userId
    ? await selectPreview(pool, { target_type: "user", target_id: lookup.userId })
    : null;
  await insertUserLookup(pool, { ...lookup, userId: user?.id ?? null, now: clock.now() });
  if (user?.type !== "user") throw new ApiError("not_found", "user not found");

  const [counts, receivedReviews, givenReviews, { reports, openCount }, decisionRows, suspensions] =
    await Promise.all([
      selectReviewCounts(pool, user.id),
      selectUserReviews(pool, user.id, "worker"),
      selectUserReviews(pool, user.id, "author"),
      selectLatestUserReports(pool, user.id),
      selectUserDecisions(pool, user.id),
      selectSuspensions(pool, user.id),
    ]);
  const openReports = reports.filter((report) => report.state === "open");
  const times = openReports.flatMap(({ entries }) =>
    entries.map((entry) => entry.created_at.getTime()),
  );
  return {
    ...user,
    ...counts,
    earlier_suspension_reason: suspensions.find(({ expires_at }) => expires_at)?.reason ?? null,
    received_reviews: receivedReviews,
    given_reviews: givenReviews,
    open_report_count: openCount,
    last_reported_at: times.length > 0 ? new Date(Math.max(...times)) : null,
    reports,
    decisions: await expandDecisions(pool, decisionRows, moderatorId),
    profile_actions: PROFILE_ACTIONS.filter(
      (action) => user.id !== moderatorId && isApplicable(action, user),
    ),
    account_actions: listAllowedActions(user, [], moderatorId),
  };
}

export function getModeratedUser(
  context: Context,
  moderatorId: string,
  userId: string,
): Promise<ModeratedUser> {
  return readUser(context, { moderatorId, userId, method: "id" });
}

export async function lookUpUser(
  context: Context,
  moderatorId: string,
  phone: string,
): Promise<ModeratedUser> {
  const userId = await selectUserIdByPhone(context.pool, requireValidPhone(phone).number);
  return readUser(context, { moderatorId, userId, method: "phone" });
}
