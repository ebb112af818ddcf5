import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import { entryRowSchema } from "./storedReport.ts";

const undecidedEntrySchema = entryRowSchema
  .pick({
    automatic_rule: true,
    reason: true,
    review_count: true,
    created_at: true,
  })
  .extend({ reporter_id: z.string().nullable(), role: z.enum(["client", "worker"]) });
export type UndecidedEntry = z.infer<typeof undecidedEntrySchema>;

/**
 * The entries of open reports about the user's own conduct, oldest first. A report on a review is
 * about its author, unless it names the reply.
 */
export function selectUndecidedEntries(
  database: Database,
  userId: string,
): Promise<UndecidedEntry[]> {
  return selectRows(
    database,
    undecidedEntrySchema,
    `SELECT entries.*, reporter_id, automatic_rule, role FROM (
       SELECT reports.*, 'client' AS role FROM reports WHERE client_id = :userId
       UNION ALL SELECT reports.*, 'worker' FROM reports WHERE worker_id = :userId
     ) AS found STRAIGHT_JOIN report_entries AS entries ON entries.report_id = found.id
     WHERE open_flag = TRUE AND NOT reporter_id <=> :userId
       AND NOT automatic_rule <=> 'returning_account'
       AND (target_type <> 'review' OR (subject <=> 'reply') = (role = 'worker'))
     ORDER BY entries.sequence_number`,
    { userId },
  );
}

/**
 * Deletes the reports by the user, on the user, on their orders and on reviews of their work.
 * A review that they wrote stays without its photo, and so do the snapshots of it. The reports on
 * that review lose their text, unless they are about the worker's reply.
 */
export async function deleteUserReports(transaction: Database, userId: string): Promise<void> {
  for (const sql of [
    "DELETE FROM reports WHERE reporter_id = :userId",
    "DELETE FROM reports WHERE target_id = :userId",
    "DELETE FROM reports WHERE worker_id = :userId",
    "DELETE FROM reports WHERE client_id = :userId AND target_type = 'order'",
    `UPDATE reports STRAIGHT_JOIN report_entries ON report_entries.report_id = reports.id
     SET report_entries.text = NULL WHERE client_id = :userId AND NOT subject <=> 'reply'`,
    "UPDATE reports SET client_id = NULL WHERE client_id = :userId",
    // Most entries have no photo. Without IS NOT NULL, MySQL scans and locks them all.
    `UPDATE report_entries FORCE INDEX (report_entries_by_photo)
     JOIN photos ON photos.id = snapshot_photo_id
     SET snapshot_photo_id = NULL, photo_token = NULL
     WHERE photos.owner_id = :userId AND snapshot_photo_id IS NOT NULL`,
  ]) {
    await executeStatement(transaction, sql, { userId });
  }
}
