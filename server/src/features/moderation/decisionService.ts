import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { buildPage, type Page } from "../../domain/paging.ts";
import { selectOpenOrders } from "../orders/repository.ts";
import type { OrderReference } from "../orders/schemas.ts";
import { cancelOpenOrders } from "../orders/service.ts";
import { selectPreviews } from "../reports/previewRepository.ts";
import type { Preview } from "../reports/previewSchemas.ts";
import { hasOpenReports, reopenReports, resolveOpenReports } from "../reports/repository.ts";
import type { Target } from "../reports/schemas.ts";
import { lockTarget } from "../reports/service.ts";
import { setReviewVisibility } from "../reviews/removalService.ts";
import { updateReplyStatus } from "../reviews/repository.ts";
import { updateShopStatus } from "../shops/recordRepository.ts";
import { updateWorkerProfile } from "../workers/repository.ts";
import {
  insertDecision,
  markDecisionUndone,
  selectCurrentDecision,
  selectDecision,
  selectDecisions,
  type DecisionRow,
} from "./decisionRepository.ts";
import { canUndoDecision, isOwnContent, listAllowedActions } from "./permissions.ts";
import type { Decision, DecisionInput } from "./schemas.ts";

function toDecision(row: DecisionRow, previews: Preview[], viewerId: string): Decision {
  const preview = previews.find(({ id }) => id === row.target_id) ?? null;
  const { moderator_id: id, moderator_name: name } = row;
  return {
    ...row,
    moderator: name === null ? null : { id, display_name: name },
    can_undo: canUndoDecision(row, preview, viewerId),
    preview,
  };
}

async function getDecision(database: Database, id: string, viewerId: string): Promise<Decision> {
  const row = await selectDecision(database, id);
  if (!row) throw new ApiError("not_found", "decision not found");
  return toDecision(row, await selectPreviews(database, [row]), viewerId);
}

export async function listDecisions(
  { pool }: Context,
  viewerId: string,
  page: number,
): Promise<Page<Decision>> {
  const rows = await selectDecisions(pool, page);
  const previews = await selectPreviews(pool, rows);
  return buildPage(
    rows.map((row) => toDecision(row, previews, viewerId)),
    page,
  );
}

/** Also locks the clients whose orders a suspension would cancel. */
async function lockDecisionTarget(
  transaction: Database,
  moderatorId: string,
  target: Target,
): Promise<Preview | null> {
  const openOrders = await selectOpenOrders(transaction, "worker", target.target_id);
  const clientIds = openOrders.map((order) => order.client_id);
  const preview = await lockTarget(transaction, moderatorId, target, clientIds);
  if (isOwnContent(preview, moderatorId)) {
    throw new ApiError("own_content", "moderators cannot decide on their own profile or reviews");
  }
  return preview;
}

/** Applies or reverts `action`. */
async function setTargetVisibility(
  transaction: Database,
  { action, target_id: id }: DecisionInput,
  isVisible: boolean,
): Promise<void> {
  switch (action) {
    case "dismiss":
      return;
    case "remove_review":
      return setReviewVisibility(transaction, id, isVisible);
    case "remove_reply":
      return updateReplyStatus(transaction, id, isVisible ? "visible" : "removed");
    case "suspend_profile":
      return updateWorkerProfile(transaction, id, { status: isVisible ? "active" : "suspended" });
    case "hide_shop":
      return updateShopStatus(transaction, id, isVisible ? "visible" : "hidden");
  }
}

/** Once a target's reports are resolved, the same action returns that decision and another is 409. */
async function findRepeatedDecision(
  transaction: Database,
  input: DecisionInput,
  preview: Preview | null,
): Promise<DecisionRow | null> {
  if (await hasOpenReports(transaction, input)) return null;
  if (!preview) throw new ApiError("not_found", `${input.target_type} not found`);
  const current = await selectCurrentDecision(transaction, input);
  if (current && current.action !== input.action) {
    throw new ApiError("decision_conflict", `reports were resolved with "${current.action}"`);
  }
  return current;
}

async function recordDecision(
  transaction: Database,
  request: DecisionInput & { moderatorId: string; now: Date },
): Promise<{ id: string; cancelledOrders: OrderReference[] }> {
  const { action, moderatorId, now } = request;
  const preview = await lockDecisionTarget(transaction, moderatorId, request);
  const repeated = await findRepeatedDecision(transaction, request, preview);
  if (repeated) return { id: repeated.id, cancelledOrders: [] };
  if (!listAllowedActions(preview, moderatorId).includes(action)) {
    throw new ApiError("decision_conflict", `"${action}" does not apply to the target's state`);
  }

  const id = await insertDecision(transaction, request);
  const state = action === "dismiss" ? "dismissed" : "actioned";
  await resolveOpenReports(transaction, { ...request, decisionId: id, state });
  await setTargetVisibility(transaction, request, false);
  const cancelledOrders =
    action === "suspend_profile"
      ? await cancelOpenOrders(transaction, {
          role: "worker",
          userId: request.target_id,
          reason: "suspension",
          now,
        })
      : [];
  return { id, cancelledOrders };
}

export async function createDecision(
  { pool, clock, realtime }: Context,
  moderatorId: string,
  input: DecisionInput,
): Promise<Decision> {
  const { id, cancelledOrders } = await runInTransaction(pool, (transaction) =>
    recordDecision(transaction, { ...input, moderatorId, now: clock.now() }),
  );
  for (const order of cancelledOrders) realtime.publishOrderEvent("order:cancelled", order);
  return getDecision(pool, id, moderatorId);
}

/** Restores the target and reopens its reports. Orders that a suspension cancelled stay cancelled. */
export async function undoDecision(
  { pool, clock }: Context,
  moderatorId: string,
  id: string,
): Promise<Decision> {
  const target = await getDecision(pool, id, moderatorId);
  await runInTransaction(pool, async (transaction) => {
    await lockDecisionTarget(transaction, moderatorId, target);
    const decision = await getDecision(transaction, id, moderatorId);
    if (decision.undone_at) return;
    if (!decision.can_undo) {
      throw new ApiError("decision_conflict", "target was deleted, or removed by a later decision");
    }
    await markDecisionUndone(transaction, { id, moderatorId, now: clock.now() });
    await reopenReports(transaction, id);
    await setTargetVisibility(transaction, decision, true);
  });
  return getDecision(pool, id, moderatorId);
}
