import { executeStatement, type Database } from "../../database/queries.ts";

const PRIORITY_REPORT_COUNT = 3;

/** Locks the total's row until the transaction ends, also when `difference` is 0. */
async function addToTargetTotal(transaction: Database, difference: number): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO reported_target_total (id, target_count) VALUES (1, :difference)
     ON DUPLICATE KEY UPDATE target_count = target_count + :difference`,
    { difference },
  );
}

/**
 * Rebuilds the `reported_targets` rows of `targetIds` from their open reports. It must be the last
 * step of every transaction that changes reports, because its lock serializes those transactions
 * from here to their commit. Each therefore reads the reports of all earlier ones.
 */
export async function syncReportedTargets(
  transaction: Database,
  targetIds: string[],
): Promise<void> {
  if (targetIds.length === 0) return;
  await addToTargetTotal(transaction, 0);
  const deletedCount = await executeStatement(
    transaction,
    "DELETE FROM reported_targets WHERE target_id IN (:targetIds)",
    { targetIds },
  );
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO reported_targets
       (target_id, target_type, report_count, is_priority, first_reported_at, last_reported_at)
     SELECT target_id, target_type, COUNT(*), COUNT(*) >= :priorityCount,
       MIN(created_at), MAX(created_at)
     FROM reports WHERE target_id IN (:targetIds) AND open_flag = TRUE
     GROUP BY target_id, target_type`,
    { targetIds, priorityCount: PRIORITY_REPORT_COUNT },
  );
  if (insertedCount !== deletedCount) {
    await addToTargetTotal(transaction, insertedCount - deletedCount);
  }
}
