import type { Database } from "../../database/queries.ts";
import { groupBy } from "../../domain/collections.ts";
import {
  deleteUserReports,
  selectUndecidedEntries,
  type UndecidedEntry,
} from "./erasureRepository.ts";
import { insertReport, insertReportEntry, type NewEntry } from "./repository.ts";
import { EMPTY_SNAPSHOT } from "./storedReport.ts";

/** Drops the text, because no filter finds every way in which it can identify the user. */
function anonymizeEntry(entry: UndecidedEntry): NewEntry {
  return {
    ...EMPTY_SNAPSHOT,
    reason: entry.reason,
    text: null,
    subject: entry.role,
    review_count: entry.review_count,
  };
}

/**
 * Deletes the user's reports. Those about the user that are still open are filed again on the
 * deleted account, one for each reporter, so that a deletion escapes no decision. Returns whether
 * there were any.
 */
export async function eraseUserReports(transaction: Database, userId: string): Promise<boolean> {
  const allEntries = await selectUndecidedEntries(transaction, userId);
  await deleteUserReports(transaction, userId);

  const target = { target_type: "deleted_account", target_id: userId } as const;
  const groups = groupBy(allEntries, (entry) => entry.reporter_id ?? entry.automatic_rule);
  for (const entries of groups.values()) {
    let reportId: string | undefined;
    for (const entry of entries) {
      reportId ??= await insertReport(transaction, target, entry, entry.created_at);
      await insertReportEntry(transaction, reportId, anonymizeEntry(entry), entry.created_at);
    }
  }
  return allEntries.length > 0;
}
