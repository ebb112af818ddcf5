import { randomUUID } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { computeHash } from "../../domain/hashing.ts";
import { lockAccount } from "../account/repository.ts";
import { requireServingCity } from "../places/service.ts";
import { selectShopsByIds } from "../shops/recordRepository.ts";
import { requireActiveAccount } from "../suspensions/service.ts";
import {
  getShopId,
  isInEffect,
  normalizeChanges,
  requireDifferences,
  toNewShopFields,
} from "./changes.ts";
import { applyChanges } from "./decisionService.ts";
import { insertSuggestion, selectSuggestionByRequest, type SuggestionRow } from "./repository.ts";
import type { ShopChanges, Suggestion, SuggestionInput } from "./schemas.ts";

/** The stored result of an identical request, while it is open or in effect. */
async function findRepeatedSuggestion(
  database: Database,
  authorId: string,
  requestHash: string,
): Promise<SuggestionRow | null> {
  const row = await selectSuggestionByRequest(database, authorId, requestHash);
  if (!row || row.state === "open") return row;
  const [shop] = await selectShopsByIds(database, [getShopId(row)]);
  return isInEffect(row, shop) ? row : null;
}

/** Returns the `changes` that would have an effect, and throws when they cannot be applied. */
async function validateChanges(
  database: Database,
  shopId: string | null,
  changes: ShopChanges,
): Promise<ShopChanges> {
  if (!shopId) {
    await requireServingCity(database, toNewShopFields(changes));
    return changes;
  }

  const [shop] = await selectShopsByIds(database, [shopId]);
  if (shop?.status !== "visible") throw new ApiError("not_found", "shop not found");
  const differences = requireDifferences(changes, shop);
  if (differences.lat !== undefined)
    await requireServingCity(database, { ...shop, ...differences });
  return differences;
}

/** With `isDirectEdit`, the author is a moderator and the suggestion is applied at once. */
export function createSuggestion(
  { pool, clock }: Context,
  authorId: string,
  { shop_id: shopId, ...input }: SuggestionInput,
  { isDirectEdit }: { isDirectEdit: boolean },
): Promise<Suggestion> {
  const requestedChanges = normalizeChanges(input);
  const requestHash = computeHash(JSON.stringify([shopId, requestedChanges, isDirectEdit]));

  return runInTransaction(pool, async (transaction) => {
    await lockAccount(transaction, authorId);
    await requireActiveAccount(transaction, authorId);
    const repeated = await findRepeatedSuggestion(transaction, authorId, requestHash);
    if (repeated) return repeated;

    const [id, now] = [randomUUID(), clock.now()];
    const changes = await validateChanges(transaction, shopId ?? null, requestedChanges);
    const row = await insertSuggestion(transaction, {
      id,
      author_id: authorId,
      shop_id: shopId ?? null,
      changes,
      request_hash: requestHash,
      is_direct_edit: isDirectEdit,
      created_at: now,
    });
    if (!isDirectEdit) return row;
    return applyChanges(transaction, row, changes, { decided_by: authorId, decided_at: now });
  });
}
