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
import { decisionSchema, type Action, type DecisionInput } from "./schemas.ts";

const decisionRowSchema = decisionSchema
  .omit({ moderator: true, can_undo: true, preview: true })
  .extend({ moderator_id: z.string(), moderator_name: z.string().nullable() });
export type DecisionRow = z.infer<typeof decisionRowSchema>;

const SELECT_DECISION_SQL = `
  SELECT decisions.*, users.display_name AS moderator_name
  FROM moderation_decisions AS decisions STRAIGHT_JOIN users ON users.id = decisions.moderator_id`;

const UPDATE_STATUS_SQL: Record<Exclude<Action, "dismiss">, string> = {
  remove_review: "UPDATE reviews SET status = IF(:isVisible, 'visible', 'removed') WHERE id = :id",
  remove_reply:
    "UPDATE review_replies SET status = IF(:isVisible, 'visible', 'removed') WHERE review_id = :id",
  suspend_profile:
    "UPDATE worker_profiles SET status = IF(:isVisible, 'active', 'suspended') WHERE user_id = :id",
  hide_shop: "UPDATE shops SET status = IF(:isVisible, 'visible', 'hidden') WHERE id = :id",
};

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

/** Sets the status column that `action` controls. */
export async function updateTargetStatus(
  transaction: Database,
  action: Exclude<Action, "dismiss">,
  target: { id: string; isVisible: boolean },
): Promise<void> {
  await executeStatement(transaction, UPDATE_STATUS_SQL[action], target);
}
