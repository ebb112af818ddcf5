import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import { selectOpenReports, selectOpenUserReports } from "../reports/readRepository.ts";
import { resolveReports } from "../reports/repository.ts";
import type { StoredReport } from "../reports/storedReport.ts";
import { filterAnsweredReports, findMostFrequentReason } from "./answeredReports.ts";
import {
  insertDecision,
  selectCurrentDecision,
  selectDecisionSubjects,
  type DecisionRecord,
  type DecisionRow,
} from "./decisionRepository.ts";
import {
  NO_EVENTS,
  publishDecisionEvents,
  setDecisionEffect,
  type DecisionEvents,
} from "./effectService.ts";
import { getDecision } from "./historyService.ts";
import { getConcernedUserIds, isApplicable } from "./permissions.ts";
import type { Decision, DecisionInput } from "./schemas.ts";
import { listSubjects } from "./subjects.ts";
import { lockDecisionTarget, type LockedTarget } from "./targetService.ts";

/** The open reports on the target that the moderator saw. */
async function selectSeenReports(
  transaction: Database,
  { target_type, target_id, report_ids }: DecisionInput,
): Promise<StoredReport[]> {
  const selectReports = target_type === "user" ? selectOpenUserReports : selectOpenReports;
  return (await selectReports(transaction, target_id)).filter(
    ({ id }) => report_ids?.includes(id) ?? true,
  );
}

function hasEffect(input: DecisionInput, { preview, reviews }: LockedTarget): boolean {
  if (input.review_ids) return reviews.some((review) => review.is_visible);
  if (!input.photo_url) return isApplicable(input.action, preview);
  return preview?.type === "worker" && preview.work_photo_urls.includes(input.photo_url);
}

/** Whether the reports that the moderator decided on were resolved in the meantime. */
function isOutdated(
  input: DecisionInput,
  seenReports: StoredReport[],
  current: DecisionRow | null,
): boolean {
  if (seenReports.length > 0) return false;
  if (input.action === "dismiss") return true;
  return input.report_ids ? input.report_ids.length > 0 : current?.action === "dismiss";
}

async function isRetry(
  transaction: Database,
  input: DecisionInput,
  current: DecisionRow,
): Promise<boolean> {
  if (current.action !== input.action) return false;
  if (input.photo_url) return current.photo_id === getPhotoIdFromUrl(input.photo_url);
  const subjects = await selectDecisionSubjects(transaction, current.id);
  return subjects.every(({ review_id }) => input.review_ids?.includes(review_id ?? "") ?? true);
}

function requireTarget(input: DecisionInput, { preview, reviews }: LockedTarget): void {
  if (!preview) throw new ApiError("not_found", `${input.target_type} not found`);
  const userReviews = reviews.filter((review) => getConcernedUserIds(review).includes(preview.id));
  if (userReviews.length !== new Set(input.review_ids).size) {
    throw new ApiError("not_found", "review_ids must name reviews by or of the user");
  }
}

function buildRecord(
  input: DecisionInput,
  { preview, reviews }: LockedTarget,
  answeredReports: StoredReport[],
): DecisionRecord {
  return {
    target_type: input.target_type,
    target_id: input.target_id,
    action: input.action,
    reason: input.reason ?? findMostFrequentReason(answeredReports),
    comment: input.comment || null,
    photo_id: input.photo_url ? getPhotoIdFromUrl(input.photo_url) : null,
    previous_status: preview && "profile_status" in preview ? preview.profile_status : null,
    subjects: preview ? listSubjects(input.action, preview, reviews) : [],
  };
}

async function recordDecision(
  transaction: Database,
  { clock }: Context,
  moderatorId: string,
  input: DecisionInput,
): Promise<DecisionEvents & { id: string }> {
  const target = await lockDecisionTarget(transaction, moderatorId, input, {
    reviewIds: input.review_ids ?? [],
    isApplied: true,
  });
  const seenReports = await selectSeenReports(transaction, input);
  if (target.preview || seenReports.length === 0) requireTarget(input, target);

  const current = await selectCurrentDecision(transaction, input);
  if (!hasEffect(input, target) || isOutdated(input, seenReports, current)) {
    if (current && (await isRetry(transaction, input, current))) {
      return { id: current.id, ...NO_EVENTS };
    }
    throw new ApiError("decision_conflict", `"${input.action}" does not fit the target's state`);
  }

  const now = clock.now();
  const answeredReports = filterAnsweredReports(seenReports, input);
  if (input.action === "dismiss" && answeredReports.length === 0) {
    throw new ApiError("reports_changed", "the reports were added to after last_reported_at");
  }
  const record = buildRecord(input, target, answeredReports);
  const id = await insertDecision(transaction, record, moderatorId, now);
  await resolveReports(transaction, {
    reportIds: answeredReports.map((report) => report.id),
    decisionId: id,
    state: input.action === "dismiss" ? "dismissed" : "actioned",
  });
  return { id, ...(await setDecisionEffect(transaction, record, { isApplied: true, now })) };
}

/** A decision that is already in effect is returned unchanged, so a retry succeeds. */
export async function createDecision(
  context: Context,
  moderatorId: string,
  input: DecisionInput,
): Promise<Decision> {
  const { id, ...events } = await runInTransaction(context.pool, (transaction) =>
    recordDecision(transaction, context, moderatorId, input),
  );
  publishDecisionEvents(context, events);
  return getDecision(context.pool, id, moderatorId);
}
