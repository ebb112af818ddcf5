import { z } from "zod";
import { booleanColumn, selectRow, selectRows, type Database } from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { queueItemSchema, reasonCountSchema } from "./schemas.ts";

const PRIORITY_REPORT_COUNT = 3;

const queueRowSchema = queueItemSchema
  .pick({ target_type: true, target_id: true, report_count: true })
  .extend({ is_priority: booleanColumn });

const reasonRowSchema = reasonCountSchema.extend({
  target_id: z.string(),
  last_reported_at: z.date(),
});

/** Targets with open reports: priority first, then the longest waiting. */
export function selectReportedTargets(
  database: Database,
  page: number,
): Promise<z.infer<typeof queueRowSchema>[]> {
  return selectRows(
    database,
    queueRowSchema,
    `SELECT target_type, target_id, COUNT(*) AS report_count,
       COUNT(*) >= ${PRIORITY_REPORT_COUNT} AS is_priority
     FROM reports WHERE open_flag = TRUE GROUP BY target_id, target_type
     ORDER BY is_priority DESC, MIN(created_at), target_id LIMIT :limit OFFSET :offset`,
    getPageBounds(page),
  );
}

/** For COUNT(DISTINCT), MySQL chooses an index in which it also scans the resolved reports. */
export async function countReportedTargets(database: Database): Promise<number> {
  const row = await selectRow(
    database,
    z.object({ target_count: z.int() }),
    `SELECT COUNT(*) AS target_count FROM (
       SELECT 1 FROM reports FORCE INDEX (open_reports_by_target)
       WHERE open_flag = TRUE GROUP BY target_id, target_type
     ) AS targets`,
  );
  return row.target_count;
}

/** A report counts once for each of its reasons. */
export function selectReasonCounts(
  database: Database,
  targetIds: string[],
): Promise<z.infer<typeof reasonRowSchema>[]> {
  return selectRows(
    database,
    reasonRowSchema,
    `SELECT target_id, reason, COUNT(DISTINCT report_id) AS count,
       MAX(entries.created_at) AS last_reported_at
     FROM reports STRAIGHT_JOIN report_entries AS entries ON entries.report_id = reports.id
     WHERE target_id IN (:targetIds) AND open_flag = TRUE
     GROUP BY target_id, reason ORDER BY count DESC, reason`,
    { targetIds },
  );
}
