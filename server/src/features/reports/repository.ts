import { randomBytes, randomUUID } from "node:crypto";
import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import type { RecentReview } from "./paddingRules.ts";
import type { AutomaticRule, Report } from "./schemas.ts";
import { EMPTY_SNAPSHOT, type ReportEntry, type Snapshot } from "./storedReport.ts";

export type NewEntry = Pick<ReportEntry, "reason" | "text" | "subject" | "review_count"> & Snapshot;

/** A user or a rule. The other field is null. */
interface ReportSource {
  reporter_id: string | null;
  automatic_rule: AutomaticRule | null;
}

const NO_PARTIES_SQL = "SELECT NULL AS client_id, NULL AS worker_id";

/** A report stores its target's parties, so that an index finds the reports about a user. */
const PARTIES_SQL: Record<Report["target_type"], string> = {
  worker: "SELECT NULL AS client_id, :target_id AS worker_id",
  review: "SELECT author_id AS client_id, worker_id FROM reviews WHERE id = :target_id",
  order: "SELECT client_id, worker_id FROM orders WHERE id = :target_id",
  shop: NO_PARTIES_SQL,
  deleted_account: NO_PARTIES_SQL,
};

/** Returns the id of the new report, which needs an entry. */
export async function insertReport(
  transaction: Database,
  { target_type, target_id }: Pick<Report, "target_type" | "target_id">,
  { reporter_id, automatic_rule }: ReportSource,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO reports (id, reporter_id, automatic_rule, target_type, target_id, client_id,
       worker_id, created_at)
     SELECT :id, :reporter_id, :automatic_rule, :target_type, :target_id, client_id, worker_id, :now
     FROM (${PARTIES_SQL[target_type]}) AS parties`,
    { id, reporter_id, automatic_rule, target_type, target_id, now },
  );
  return id;
}

export async function insertReportEntry(
  transaction: Database,
  reportId: string,
  entry: NewEntry,
  now: Date,
): Promise<void> {
  const photoToken = entry.snapshot_photo_id && randomBytes(16).toString("hex");
  await executeStatement(
    transaction,
    `INSERT INTO report_entries (report_id, reason, text, subject, review_count, snapshot_name,
       snapshot_text, snapshot_photo_id, photo_token, created_at)
     VALUES (:reportId, :reason, :text, :subject, :review_count, :snapshot_name,
       :snapshot_text, :snapshot_photo_id, :photoToken, :now)`,
    { ...entry, reportId, photoToken, now },
  );
}

/** A rule has one open report on a worker, with the latest count. The caller locks the worker. */
export async function upsertAutomaticReport(
  transaction: Database,
  report: { workerId: string; rule: AutomaticRule; reviewCount: number | null; now: Date },
): Promise<void> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE report_entries SET review_count = :reviewCount, created_at = :now
     WHERE report_id = (
       SELECT id FROM reports
       WHERE target_id = :workerId AND automatic_rule = :rule AND open_flag = TRUE
     )`,
    report,
  );
  if (rowCount > 0) return;

  const { workerId, rule, reviewCount, now } = report;
  const target = { target_type: "worker", target_id: workerId } as const;
  const id = await insertReport(
    transaction,
    target,
    { reporter_id: null, automatic_rule: rule },
    now,
  );
  const reason = rule === "returning_account" ? "other" : "fake";
  await insertReportEntry(
    transaction,
    id,
    { ...EMPTY_SNAPSHOT, reason, text: null, subject: null, review_count: reviewCount },
    now,
  );
}

/** Includes removed reviews and those of deleted authors, so that neither resets a count. */
export function selectRecentReviews(
  database: Database,
  workerId: string,
  cutoff: Date,
): Promise<RecentReview[]> {
  return selectRows(
    database,
    z.object({ client_id: z.string(), client_created_at: z.date(), created_at: z.date() }),
    `SELECT orders.client_id, users.created_at AS client_created_at, reviews.created_at
     FROM reviews FORCE INDEX (reviews_by_worker)
     STRAIGHT_JOIN orders ON orders.id = reviews.order_id
     STRAIGHT_JOIN users ON users.id = orders.client_id
     WHERE reviews.worker_id = :workerId AND reviews.status IN ('visible', 'removed')
       AND reviews.created_at > :cutoff`,
    { workerId, cutoff },
  );
}

export async function resolveReports(
  transaction: Database,
  resolution: { reportIds: string[]; decisionId: string; state: "dismissed" | "actioned" },
): Promise<void> {
  if (resolution.reportIds.length === 0) return;
  await executeStatement(
    transaction,
    `UPDATE reports FORCE INDEX (PRIMARY) SET state = :state, decision_id = :decisionId
     WHERE id IN (:reportIds) AND state = 'open'`,
    resolution,
  );
}

/** IGNORE skips a report whose reporter or rule has since opened another on the same target. */
export async function reopenReports(transaction: Database, decisionId: string): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE IGNORE reports SET state = 'open', decision_id = NULL WHERE decision_id = :decisionId",
    { decisionId },
  );
}
