import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccount } from "../account/repository.ts";
import { deleteShop } from "../shops/recordRepository.ts";
import { getShopId, isInEffect, normalizeChanges, requireDifferences } from "./changes.ts";
import { lockSuggestion, recordUndo, updateDecision, type SuggestionRow } from "./repository.ts";
import type { ShopChanges, Suggestion } from "./schemas.ts";
import { addShop, changeShop, lockShopWithStatus, revertShop } from "./shopWriter.ts";

interface Decider {
  decided_by: string;
  decided_at: Date;
}

type Decide = (
  transaction: Database,
  row: SuggestionRow,
  decider: Decider,
) => Promise<SuggestionRow>;

function createConflict(row: SuggestionRow): ApiError {
  return new ApiError(
    "decision_conflict",
    `the suggestion is ${row.state}, or its shop has changed`,
  );
}

/** Runs `decide` under the suggestion's lock. */
function runDecision(
  { pool, clock }: Context,
  moderatorId: string,
  id: string,
  decide: Decide,
): Promise<Suggestion> {
  return runInTransaction(pool, async (transaction) => {
    await lockAccount(transaction, moderatorId);
    const row = await lockSuggestion(transaction, id);
    if (!row) throw new ApiError("not_found", "suggestion not found");
    return decide(transaction, row, { decided_by: moderatorId, decided_at: clock.now() });
  });
}

async function saveDecision(transaction: Database, row: SuggestionRow): Promise<SuggestionRow> {
  await updateDecision(transaction, row);
  return row;
}

/** Writes `changes` to the shop of an open suggestion, and records what an undo needs. */
export async function applyChanges(
  transaction: Database,
  row: SuggestionRow,
  changes: ShopChanges,
  decider: Decider,
): Promise<SuggestionRow> {
  const applied = { ...row, ...decider, state: "applied" as const };
  if (!row.shop_id) {
    await addShop(transaction, row.id, changes, decider.decided_at);
    return saveDecision(transaction, { ...applied, applied_changes: changes });
  }

  const shop = await lockShopWithStatus(transaction, row.shop_id);
  if (shop?.status !== "visible") throw createConflict(row);
  const applied_changes = requireDifferences(changes, shop);
  await changeShop(transaction, shop, applied_changes, decider.decided_at);
  return saveDecision(transaction, { ...applied, applied_changes, previous_shop: shop });
}

/** `editedChanges` replaces the suggested changes. */
export function applySuggestion(
  context: Context,
  moderatorId: string,
  id: string,
  editedChanges: ShopChanges | undefined,
): Promise<Suggestion> {
  return runDecision(context, moderatorId, id, async (transaction, row, decider) => {
    const changes = editedChanges ? normalizeChanges(editedChanges) : row.changes;
    if (row.state === "open") return applyChanges(transaction, row, changes, decider);

    const shop = await lockShopWithStatus(transaction, getShopId(row));
    const isRepeat =
      row.decided_by === moderatorId && isInEffect({ ...row, applied_changes: changes }, shop);
    if (!isRepeat) throw createConflict(row);
    return row;
  });
}

export function rejectSuggestion(
  context: Context,
  moderatorId: string,
  id: string,
): Promise<Suggestion> {
  return runDecision(context, moderatorId, id, async (transaction, row, decider) => {
    if (row.state === "rejected") return row;
    if (row.state !== "open") throw createConflict(row);
    return saveDecision(transaction, { ...row, ...decider, state: "rejected" });
  });
}

/** Restores the shop. A user's suggestion returns to the queue, and a direct edit does not. */
export function undoSuggestion(
  context: Context,
  moderatorId: string,
  id: string,
): Promise<Suggestion> {
  return runDecision(context, moderatorId, id, async (transaction, row, { decided_at: now }) => {
    if (row.state === "open" || row.state === "undone") return row;

    if (row.applied_changes) {
      const shop = await lockShopWithStatus(transaction, getShopId(row));
      if (!shop || !isInEffect(row, shop)) throw createConflict(row);
      const previous = row.previous_shop;
      if (previous) await revertShop(transaction, { shop, previous }, row.applied_changes, now);
      else await deleteShop(transaction, shop.id);
    }

    await recordUndo(transaction, id, moderatorId, now);
    const reverted = { ...row, applied_changes: null, previous_shop: null };
    return saveDecision(
      transaction,
      row.is_direct_edit
        ? { ...reverted, state: "undone" }
        : { ...reverted, state: "open", decided_by: null, decided_at: null },
    );
  });
}
