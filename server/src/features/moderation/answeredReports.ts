import { groupBy } from "../../domain/collections.ts";
import type { ReportReason } from "../../domain/reportReason.ts";
import { getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import type { ReportEntry, StoredReport } from "../reports/storedReport.ts";
import type { DecisionInput } from "./schemas.ts";

/** The reasons that can be about a reply, for a report that names no subject. */
const REPLY_REASONS: ReportReason[] = ["abusive", "spam"];

function isEntryAnswered(entry: ReportEntry, input: DecisionInput): boolean {
  const { subject, automatic_rule: rule } = entry;
  switch (input.action) {
    case "dismiss":
    case "remove_review":
    case "hide_shop":
    case "suspend_phone":
      return true;
    case "remove_reply":
      return subject ? subject === "reply" : REPLY_REASONS.includes(entry.reason);
    case "remove_photo":
      return entry.snapshot_photo_id === getPhotoIdFromUrl(input.photo_url ?? "");
    case "remove_reviews":
      return rule ? rule !== "returning_account" : !!input.review_ids?.includes(entry.target_id);
    case "require_edit":
      return rule === null;
    case "approve_profile":
      return rule === "returning_account";
    case "suspend_profile":
      return subject !== "client";
    case "suspend_account":
      return subject === "client";
    case "restore_account":
      return false;
  }
}

/** Those of `reports` of which the moderator saw, and the decision answers, every entry. */
export function filterAnsweredReports(
  reports: StoredReport[],
  input: DecisionInput,
): StoredReport[] {
  const seenUntil = input.last_reported_at ? new Date(input.last_reported_at) : null;
  const isSeen = (entry: ReportEntry) => seenUntil === null || entry.created_at <= seenUntil;
  return reports.filter(({ entries }) =>
    entries.every((entry) => isSeen(entry) && isEntryAnswered(entry, input)),
  );
}

export function findMostFrequentReason(reports: StoredReport[]): ReportReason {
  const groups = groupBy(
    reports.flatMap((report) => report.reasons),
    (reason) => reason,
  );
  return (
    [...groups.values()].sort((first, second) => second.length - first.length)[0]?.[0] ?? "other"
  );
}
