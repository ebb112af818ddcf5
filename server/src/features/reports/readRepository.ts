import { z } from "zod";
import {
  selectOptionalRow,
  selectRows,
  type Database,
  type SqlParameters,
} from "../../database/queries.ts";
import { entryRowSchema, groupEntries, type StoredReport } from "./storedReport.ts";

const MAX_LISTED_REPORTS = 20;

/** The ids of the user's profile, reviews and orders, each with the user's role in it. */
export const USER_TARGETS_SQL = `
  SELECT user_id AS id, 'worker' AS role FROM worker_profiles WHERE user_id = :userId
  UNION ALL SELECT id, 'client' FROM reviews WHERE author_id = :userId
  UNION ALL SELECT id, 'worker' FROM reviews WHERE worker_id = :userId
  UNION ALL SELECT id, 'client' FROM orders WHERE client_id = :userId
  UNION ALL SELECT id, 'worker' FROM orders WHERE worker_id = :userId`;

/** Other people's reports on those targets, and on deleted accounts with the user's number. */
const USER_REPORTS_SQL = `
  SELECT reports.* FROM (
    ${USER_TARGETS_SQL}
    UNION ALL SELECT user_id, NULL FROM retained_phones WHERE holder_id = :userId
  ) AS targets STRAIGHT_JOIN reports ON reports.target_id = targets.id
  WHERE NOT reports.reporter_id <=> :userId`;

/** The reports that `reportsSql` selects, open ones first, then newest first. */
async function selectReports(
  database: Database,
  reportsSql: string,
  parameters: SqlParameters,
): Promise<StoredReport[]> {
  const rows = await selectRows(
    database,
    entryRowSchema,
    `SELECT entries.*, target_type, target_id, automatic_rule, state, decision_id
     FROM (${reportsSql}) AS selected
     STRAIGHT_JOIN report_entries AS entries ON entries.report_id = selected.id
     ORDER BY open_flag DESC, selected.created_at DESC, selected.id, entries.sequence_number`,
    parameters,
  );
  return groupEntries(rows);
}

function formatLatestReportsSql(groupColumn: string, condition: string): string {
  return `SELECT * FROM (
    SELECT reports.*,
      ROW_NUMBER() OVER (PARTITION BY ${groupColumn} ORDER BY created_at DESC, id) AS report_number
    FROM reports WHERE ${condition}
  ) AS numbered WHERE report_number <= ${MAX_LISTED_REPORTS}`;
}

export function selectOpenReports(database: Database, targetId: string): Promise<StoredReport[]> {
  const sql = "SELECT * FROM reports WHERE target_id = :targetId AND open_flag = TRUE";
  return selectReports(database, sql, { targetId });
}

export async function selectOwnOpenReport(
  database: Database,
  ids: { targetId: string; reporterId: string },
): Promise<StoredReport | null> {
  const sql = `SELECT * FROM reports
    WHERE target_id = :targetId AND open_flag = TRUE AND reporter_id = :reporterId`;
  return (await selectReports(database, sql, ids))[0] ?? null;
}

/** The latest 20 of each target. */
export function selectLatestOpenReports(
  database: Database,
  targetIds: string[],
): Promise<StoredReport[]> {
  const sql = formatLatestReportsSql("target_id", "target_id IN (:targetIds) AND open_flag = TRUE");
  return selectReports(database, sql, { targetIds });
}

/** The latest 20 of each decision. */
export function selectResolvedReports(
  database: Database,
  decisionIds: string[],
): Promise<StoredReport[]> {
  const sql = formatLatestReportsSql("decision_id", "decision_id IN (:decisionIds)");
  return selectReports(database, sql, { decisionIds });
}

export function selectOpenUserReports(database: Database, userId: string): Promise<StoredReport[]> {
  return selectReports(database, `${USER_REPORTS_SQL} AND open_flag = TRUE`, { userId });
}

/** The first 20 reports about the user, and the number of all their open ones. */
export async function selectLatestUserReports(
  database: Database,
  userId: string,
): Promise<{ reports: StoredReport[]; openCount: number }> {
  const rows = await selectRows(
    database,
    z.object({ id: z.string(), open_count: z.int() }),
    `SELECT id, COUNT(open_flag) OVER () AS open_count FROM (${USER_REPORTS_SQL}) AS found
     ORDER BY open_flag DESC, created_at DESC, id LIMIT ${MAX_LISTED_REPORTS}`,
    { userId },
  );
  if (!rows[0]) return { reports: [], openCount: 0 };
  const sql = "SELECT * FROM reports WHERE id IN (:ids)";
  const reports = await selectReports(database, sql, { ids: rows.map((row) => row.id) });
  return { reports, openCount: rows[0].open_count };
}

export async function selectSnapshotPhotoId(
  database: Database,
  photoToken: string,
): Promise<string | null> {
  const row = await selectOptionalRow(
    database,
    z.object({ snapshot_photo_id: z.string() }),
    "SELECT snapshot_photo_id FROM report_entries WHERE photo_token = :photoToken",
    { photoToken },
  );
  return row?.snapshot_photo_id ?? null;
}
