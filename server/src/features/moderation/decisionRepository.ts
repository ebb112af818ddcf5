import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds, PAGE_SIZE } from "../../domain/paging.ts";
import { profileStatusSchema } from "../workers/schemas.ts";
import type { PreviewTarget } from "./previewSchemas.ts";
import { decisionSchema } from "./schemas.ts";

const decisionRowSchema = decisionSchema
  .omit({ moderator: true, can_undo: true, preview: true, reports: true, snapshots: true })
  .extend({
    moderator_id: z.string(),
    moderator_name: z.string().nullable(),
    photo_id: z.string().nullable(),
    previous_status: profileStatusSchema.nullable(),
    /** A later decision with the same action affects the same person. */
    is_superseded: booleanColumn,
  });
export type DecisionRow = z.infer<typeof decisionRowSchema>;

const subjectSchema = z.object({
  user_id: z.string().nullable(),
  review_id: z.string().nullable(),
});
export type DecisionSubject = z.infer<typeof subjectSchema>;

/** What applying and reverting a decision need to know. */
export type DecisionRecord = Pick<
  DecisionRow,
  "target_type" | "target_id" | "action" | "reason" | "comment" | "photo_id" | "previous_status"
> & { subjects: DecisionSubject[] };

/** Sorts and pages on the decisions alone, so the subqueries run only for the selected rows. */
function formatSelectDecisionsSql(clauses: string): string {
  return `
    SELECT decisions.*, users.display_name AS moderator_name,
      (SELECT COUNT(review_id) FROM decision_subjects WHERE decision_id = decisions.id) AS review_count,
      EXISTS (
        SELECT 1 FROM decision_subjects AS own
        STRAIGHT_JOIN decision_subjects AS other ON other.user_id = own.user_id
        STRAIGHT_JOIN moderation_decisions AS later ON later.id = other.decision_id
        WHERE own.decision_id = decisions.id AND later.action = decisions.action
          AND later.sequence_number > decisions.sequence_number AND later.undone_at IS NULL
      ) AS is_superseded
    FROM (SELECT moderation_decisions.* FROM moderation_decisions ${clauses}) AS decisions
    STRAIGHT_JOIN users ON users.id = decisions.moderator_id
    ORDER BY decisions.sequence_number DESC`;
}

export function selectDecision(database: Database, id: string): Promise<DecisionRow | null> {
  const sql = formatSelectDecisionsSql("WHERE id = :id");
  return selectOptionalRow(database, decisionRowSchema, sql, { id });
}

/** The latest decision on `target` that was not undone. */
export function selectCurrentDecision(
  database: Database,
  { target_type, target_id }: PreviewTarget,
): Promise<DecisionRow | null> {
  const sql = formatSelectDecisionsSql(
    `WHERE target_id = :target_id AND target_type = :target_type AND undone_at IS NULL
     ORDER BY sequence_number DESC LIMIT 1`,
  );
  return selectOptionalRow(database, decisionRowSchema, sql, { target_type, target_id });
}

export function selectDecisions(database: Database, page: number): Promise<DecisionRow[]> {
  const sql = formatSelectDecisionsSql("ORDER BY sequence_number DESC LIMIT :limit OFFSET :offset");
  return selectRows(database, decisionRowSchema, sql, getPageBounds(page));
}

/** The latest decisions on the user's profile or account, or that affect the user. */
export function selectUserDecisions(database: Database, userId: string): Promise<DecisionRow[]> {
  const sql = formatSelectDecisionsSql(
    `JOIN (
       SELECT id FROM moderation_decisions WHERE target_id = :userId
       UNION SELECT decision_id FROM decision_subjects WHERE user_id = :userId
     ) AS related USING (id)
     ORDER BY sequence_number DESC LIMIT ${PAGE_SIZE}`,
  );
  return selectRows(database, decisionRowSchema, sql, { userId });
}

export function selectDecisionSubjects(database: Database, id: string): Promise<DecisionSubject[]> {
  return selectRows(
    database,
    subjectSchema,
    "SELECT user_id, review_id FROM decision_subjects WHERE decision_id = :id",
    { id },
  );
}

/** Returns the id of the new decision. */
export async function insertDecision(
  transaction: Database,
  { subjects, ...decision }: DecisionRecord,
  moderatorId: string,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO moderation_decisions (id, moderator_id, target_type, target_id, action, reason,
       comment, photo_id, previous_status, created_at)
     VALUES (:id, :moderatorId, :target_type, :target_id, :action, :reason,
       :comment, :photo_id, :previous_status, :now)`,
    { ...decision, id, moderatorId, now },
  );
  if (subjects.length > 0) {
    await executeStatement(
      transaction,
      "INSERT INTO decision_subjects (decision_id, user_id, review_id) VALUES :rows",
      { rows: subjects.map(({ user_id, review_id }) => [id, user_id, review_id]) },
    );
  }
  return id;
}

export async function markDecisionUndone(
  transaction: Database,
  undo: { id: string; moderatorId: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE moderation_decisions SET undone_by = :moderatorId, undone_at = :now WHERE id = :id",
    undo,
  );
}

/** The decisions stay, without the user, their photos and the comments that were addressed to them. */
export async function anonymizeUserDecisions(transaction: Database, userId: string): Promise<void> {
  for (const sql of [
    `UPDATE moderation_decisions JOIN decision_subjects ON decision_id = moderation_decisions.id
     SET comment = NULL WHERE user_id = :userId`,
    "UPDATE moderation_decisions SET comment = NULL, photo_id = NULL WHERE target_id = :userId",
    "UPDATE decision_subjects SET user_id = NULL WHERE user_id = :userId",
  ]) {
    await executeStatement(transaction, sql, { userId });
  }
}
