import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import type { Target } from "../reports/schemas.ts";
import { decisionSchema, type DecisionInput } from "./schemas.ts";

const decisionRowSchema = decisionSchema
  .omit({ moderator: true, can_undo: true, preview: true })
  .extend({ moderator_id: z.string(), moderator_name: z.string().nullable() });
export type DecisionRow = z.infer<typeof decisionRowSchema>;

const SELECT_DECISION_SQL = `
  SELECT decisions.*, users.display_name AS moderator_name
  FROM moderation_decisions AS decisions STRAIGHT_JOIN users ON users.id = decisions.moderator_id`;

export function selectDecision(database: Database, id: string): Promise<DecisionRow | null> {
  return selectOptionalRow(
    database,
    decisionRowSchema,
    `${SELECT_DECISION_SQL} WHERE decisions.id = :id`,
    { id },
  );
}

/** The latest decision on `target` that was not undone. */
export function selectCurrentDecision(
  database: Database,
  target: Target,
): Promise<DecisionRow | null> {
  return selectOptionalRow(
    database,
    decisionRowSchema,
    `${SELECT_DECISION_SQL}
     WHERE target_id = :target_id AND target_type = :target_type AND undone_at IS NULL
     ORDER BY sequence_number DESC LIMIT 1`,
    target,
  );
}

export function selectDecisions(database: Database, page: number): Promise<DecisionRow[]> {
  return selectRows(
    database,
    decisionRowSchema,
    `${SELECT_DECISION_SQL} ORDER BY sequence_number DESC LIMIT :limit OFFSET :offset`,
    getPageBounds(page),
  );
}

/** Returns the id of the new decision. */
export async function insertDecision(
  transaction: Database,
  decision: DecisionInput & { moderatorId: string; now: Date },
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO moderation_decisions (id, moderator_id, target_type, target_id, action, created_at)
     VALUES (:id, :moderatorId, :target_type, :target_id, :action, :now)`,
    { id, ...decision },
  );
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
