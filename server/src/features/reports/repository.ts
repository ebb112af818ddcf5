import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectRow,
  type Database,
} from "../../database/queries.ts";
import { reportSchema, type Report, type ReportInput, type Target } from "./schemas.ts";

const IS_OPEN_ON_TARGET_SQL =
  "target_id = :target_id AND target_type = :target_type AND open_flag = TRUE";

/** Returns the reporter's open report on the target, which is the new one unless one existed. */
export async function upsertOpenReport(
  transaction: Database,
  reporterId: string,
  input: ReportInput,
  now: Date,
): Promise<Report> {
  const parameters = { ...input, text: input.text || null, id: randomUUID(), reporterId, now };
  await executeStatement(
    transaction,
    `INSERT INTO reports (id, reporter_id, target_type, target_id, reason, text, created_at)
     VALUES (:id, :reporterId, :target_type, :target_id, :reason, :text, :now)
     ON DUPLICATE KEY UPDATE id = id`,
    parameters,
  );
  return selectRow(
    transaction,
    reportSchema,
    `SELECT * FROM reports WHERE ${IS_OPEN_ON_TARGET_SQL} AND reporter_id = :reporterId`,
    parameters,
  );
}

export async function hasOpenReports(database: Database, target: Target): Promise<boolean> {
  const row = await selectRow(
    database,
    z.object({ has_reports: booleanColumn }),
    `SELECT EXISTS (SELECT 1 FROM reports WHERE ${IS_OPEN_ON_TARGET_SQL}) AS has_reports`,
    target,
  );
  return row.has_reports;
}

export async function resolveOpenReports(
  transaction: Database,
  resolution: Target & { decisionId: string; state: "dismissed" | "actioned" },
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE reports SET state = :state, decision_id = :decisionId WHERE ${IS_OPEN_ON_TARGET_SQL}`,
    resolution,
  );
}

/** IGNORE skips a report whose reporter has since opened another on the same target. */
export async function reopenReports(transaction: Database, decisionId: string): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE IGNORE reports SET state = 'open', decision_id = NULL WHERE decision_id = :decisionId",
    { decisionId },
  );
}

/** Deletes the reports by the user, on the user, and on reviews of the user's work. */
export async function deleteUserReports(transaction: Database, userId: string): Promise<void> {
  for (const sql of [
    "DELETE FROM reports WHERE reporter_id = :userId",
    "DELETE FROM reports WHERE target_id = :userId",
    `DELETE reports FROM reviews JOIN reports ON reports.target_id = reviews.id
     WHERE reviews.worker_id = :userId`,
  ]) {
    await executeStatement(transaction, sql, { userId });
  }
}
