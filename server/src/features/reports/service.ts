import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { addMilliseconds } from "../../domain/time.ts";
import { detectRatingPadding, LONGEST_WINDOW_MS } from "./paddingRules.ts";
import { selectOwnOpenReport } from "./readRepository.ts";
import {
  insertReport,
  insertReportEntry,
  selectRecentReviews,
  upsertAutomaticReport,
  type NewEntry,
} from "./repository.ts";
import type { Report, Target } from "./schemas.ts";

const MAX_ENTRY_COUNT = 10;

/**
 * Adds `entry` to the reporter's open report on `target`, or opens one. An entry that the report
 * already has is not added again, so a retry succeeds. The caller holds the lock on `reporterId`.
 */
export async function fileReport(
  transaction: Database,
  request: { target: Target; reporterId: string; entry: NewEntry; now: Date },
): Promise<Report> {
  const { target, reporterId, entry, now } = request;
  const ids = { targetId: target.target_id, reporterId };
  const existing = await selectOwnOpenReport(transaction, ids);
  const fields = Object.keys(entry) as (keyof NewEntry)[];
  if (existing?.entries.some((stored) => fields.every((name) => stored[name] === entry[name]))) {
    return existing;
  }
  if (existing && existing.entries.length >= MAX_ENTRY_COUNT) {
    throw new ApiError("report_limit_reached", `an open report takes ${MAX_ENTRY_COUNT} entries`);
  }

  const source = { reporter_id: reporterId, automatic_rule: null };
  const reportId = existing?.id ?? (await insertReport(transaction, target, source, now));
  await insertReportEntry(transaction, reportId, entry, now);
  const report = await selectOwnOpenReport(transaction, ids);
  if (!report) throw new Error(`Report ${reportId} is not open after its entry was added`);
  return report;
}

/** Call it in the transaction that inserted the review of `authorId` at `now`. It removes nothing. */
export async function reportRatingPadding(
  transaction: Database,
  { workerId, authorId, now }: { workerId: string; authorId: string; now: Date },
): Promise<void> {
  const cutoff = addMilliseconds(now, -LONGEST_WINDOW_MS);
  const reviews = await selectRecentReviews(transaction, workerId, cutoff);
  const newReview = reviews.find(
    (review) => review.client_id === authorId && review.created_at.getTime() === now.getTime(),
  );
  if (!newReview) return;
  for (const finding of detectRatingPadding(reviews, newReview)) {
    await upsertAutomaticReport(transaction, { ...finding, workerId, now });
  }
}

/** Puts a profile that waits for approval in the moderation queue. */
export function reportReturningAccount(
  transaction: Database,
  workerId: string,
  now: Date,
): Promise<void> {
  const rule = "returning_account";
  return upsertAutomaticReport(transaction, { workerId, rule, reviewCount: null, now });
}
