import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { reopenReports } from "../reports/repository.ts";
import {
  markDecisionUndone,
  selectDecision,
  selectDecisionSubjects,
  type DecisionRecord,
  type DecisionRow,
} from "./decisionRepository.ts";
import { NO_EVENTS, publishDecisionEvents, setDecisionEffect } from "./effectService.ts";
import { getDecision } from "./historyService.ts";
import { canUndoDecision } from "./permissions.ts";
import type { Decision } from "./schemas.ts";
import { lockDecisionTarget } from "./targetService.ts";

async function requireDecision(
  database: Database,
  id: string,
): Promise<DecisionRow & DecisionRecord> {
  const row = await selectDecision(database, id);
  if (!row) throw new ApiError("not_found", "decision not found");
  return { ...row, subjects: await selectDecisionSubjects(database, id) };
}

/** Restores the target and reopens its reports. */
export async function undoDecision(
  context: Context,
  moderatorId: string,
  id: string,
): Promise<Decision> {
  const events = await runInTransaction(context.pool, async (transaction) => {
    const unlocked = await requireDecision(transaction, id);
    const reviewIds = unlocked.subjects.flatMap(({ review_id }) => review_id ?? []);
    const { preview } = await lockDecisionTarget(transaction, moderatorId, unlocked, {
      reviewIds,
      isApplied: false,
    });
    const decision = await requireDecision(transaction, id);
    if (decision.undone_at) return NO_EVENTS;
    if (!canUndoDecision(decision, preview, moderatorId)) {
      throw new ApiError("decision_conflict", "target was deleted or has changed since");
    }
    const now = context.clock.now();
    await markDecisionUndone(transaction, { id, moderatorId, now });
    await reopenReports(transaction, id);
    return setDecisionEffect(transaction, decision, { isApplied: false, now });
  });
  publishDecisionEvents(context, events);
  return getDecision(context.pool, id, moderatorId);
}
