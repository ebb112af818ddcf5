import type { Database } from "../../database/queries.ts";
import { groupBy } from "../../domain/collections.ts";
import {
  deleteUserReports,
  selectUndecidedEntries,
  type UndecidedEntry,
} from "./erasureRepository.ts";
import { omitIdentity } from "./omitIdentity.ts";
import { insertReport, insertReportEntry, type NewEntry } from "./repository.ts";
import { EMPTY_SNAPSHOT } from "./storedReport.ts";

function anonymizeEntry(entry: UndecidedEntry, names: string[]): NewEntry {
  return {
    ...EMPTY_SNAPSHOT,
    reason: entry.reason,
    text: entry.text && omitIdentity(entry.text, names),
    subject: entry.role,
    review_count: entry.review_count,
  };
}

/**
 * Deletes the user's reports. Those about the user that are still open are filed again on the
 * deleted account, one for each reporter, so that a deletion escapes no decision. Returns whether
 * there were any.
 */
export async function eraseUserReports(
  transaction: Database,
  user: { id: string; display_name: string | null },
): Promise<boolean> {
  const allEntries = await selectUndecidedEntries(transaction, user.id);
  await deleteUserReports(transaction, user.id);

  const names = [user.display_name, ...allEntries.map((entry) => entry.snapshot_name)].filter(
    (name) => name !== null,
  );
  const target = { target_type: "deleted_account", target_id: user.id } as const;
  const groups = groupBy(allEntries, (entry) => entry.reporter_id ?? entry.automatic_rule);
  for (const entries of groups.values()) {
    let reportId: string | undefined;
    for (const entry of entries) {
      reportId ??= await insertReport(transaction, target, entry, entry.created_at);
      await insertReportEntry(
        transaction,
        reportId,
        anonymizeEntry(entry, names),
        entry.created_at,
      );
    }
  }
  return allEntries.length > 0;
}
