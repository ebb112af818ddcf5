import { z } from "zod";
import {
  selectOptionalRow,
  selectRows,
  type Database,
  type SqlParameters,
} from "../../database/queries.ts";
import { entryRowSchema, groupEntries, type StoredReport } from "./storedReport.ts";

const MAX_LISTED_REPORTS = 20;

/**
 * The keys of other people's reports on the user's profile, reviews and orders, and on deleted
 * accounts with the user's phone number.
 */
const USER_REPORTS_SQL = [
  "reports WHERE client_id = :userId",
  "reports WHERE worker_id = :userId",
  "retained_phones STRAIGHT_JOIN reports ON target_id = user_id WHERE holder_id = :userId",
]
  .map((rows) => `SELECT id, open_flag, created_at FROM ${rows} AND NOT reporter_id <=> :userId`)
  .join(" UNION ALL ");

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
  const sql = `SELECT reports.* FROM (${USER_REPORTS_SQL}) AS found
    STRAIGHT_JOIN reports ON reports.id = found.id WHERE found.open_flag = TRUE`;
  return selectReports(database, sql, { userId });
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
