import { z } from "zod";
import {
  booleanColumn,
  createJsonColumn,
  executeStatement,
  selectOptionalRow,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { storedShopSchema, type StoredShop } from "../shops/recordRepository.ts";
import { shopChangesSchema, suggestionSchema } from "./schemas.ts";

const suggestionRowSchema = suggestionSchema.extend({
  changes: createJsonColumn(shopChangesSchema),
  is_direct_edit: booleanColumn,
  applied_changes: createJsonColumn(shopChangesSchema.nullable()),
  previous_shop: createJsonColumn(storedShopSchema.nullable()),
  decided_by: z.string().nullable(),
  decided_at: z.date().nullable(),
});
export type SuggestionRow = z.infer<typeof suggestionRowSchema>;

interface Bounds {
  limit: number;
  offset: number;
}

type NewSuggestion = Pick<
  SuggestionRow,
  "id" | "shop_id" | "changes" | "is_direct_edit" | "created_at"
> & {
  author_id: string;
  request_hash: string;
};

export async function insertSuggestion(
  transaction: Database,
  suggestion: NewSuggestion,
): Promise<SuggestionRow> {
  await executeStatement(
    transaction,
    `INSERT INTO shop_suggestions
       (id, author_id, shop_id, changes, request_hash, is_direct_edit, created_at)
     VALUES (:id, :author_id, :shop_id, :changes, :request_hash, :is_direct_edit, :created_at)`,
    { ...suggestion, changes: JSON.stringify(suggestion.changes) },
  );
  return {
    ...suggestion,
    state: "open",
    applied_changes: null,
    previous_shop: null,
    decided_by: null,
    decided_at: null,
  };
}

export function lockSuggestion(transaction: Database, id: string): Promise<SuggestionRow | null> {
  return selectOptionalRow(
    transaction,
    suggestionRowSchema,
    "SELECT * FROM shop_suggestions WHERE id = :id FOR UPDATE",
    { id },
  );
}

/** The author's latest suggestion from the same request. */
export function selectSuggestionByRequest(
  database: Database,
  authorId: string,
  requestHash: string,
): Promise<SuggestionRow | null> {
  return selectOptionalRow(
    database,
    suggestionRowSchema,
    `SELECT * FROM shop_suggestions WHERE author_id = :authorId AND request_hash = :requestHash
     ORDER BY state = 'open' DESC, created_at DESC LIMIT 1`,
    { authorId, requestHash },
  );
}

export async function countOpenSuggestions(database: Database): Promise<number> {
  const row = await selectRow(
    database,
    z.object({ open_count: z.int() }),
    "SELECT COUNT(*) AS open_count FROM shop_suggestions WHERE decided_at IS NULL",
  );
  return row.open_count;
}

export function selectOpenSuggestions(
  database: Database,
  bounds: Bounds,
): Promise<SuggestionRow[]> {
  return selectRows(
    database,
    suggestionRowSchema,
    `SELECT * FROM shop_suggestions WHERE decided_at IS NULL
     ORDER BY decided_at, created_at, id LIMIT :limit OFFSET :offset`,
    { ...bounds },
  );
}

export function selectDecidedSuggestions(
  database: Database,
  bounds: Bounds,
): Promise<SuggestionRow[]> {
  return selectRows(
    database,
    suggestionRowSchema,
    `SELECT * FROM shop_suggestions WHERE decided_at IS NOT NULL
     ORDER BY decided_at DESC, created_at DESC, id DESC LIMIT :limit OFFSET :offset`,
    { ...bounds },
  );
}

/** Each corrected shop as it was before each of its applied corrections. */
export async function selectPreviousShops(database: Database): Promise<StoredShop[]> {
  const rows = await selectRows(
    database,
    z.object({ previous_shop: createJsonColumn(storedShopSchema) }),
    "SELECT previous_shop FROM shop_suggestions WHERE previous_shop IS NOT NULL",
  );
  return rows.map((row) => row.previous_shop);
}

export async function updateDecision(transaction: Database, row: SuggestionRow): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE shop_suggestions SET state = :state, applied_changes = :applied_changes,
       previous_shop = :previous_shop, decided_by = :decided_by, decided_at = :decided_at
     WHERE id = :id`,
    {
      id: row.id,
      state: row.state,
      applied_changes: row.applied_changes && JSON.stringify(row.applied_changes),
      previous_shop: row.previous_shop && JSON.stringify(row.previous_shop),
      decided_by: row.decided_by,
      decided_at: row.decided_at,
    },
  );
}

export async function recordUndo(
  transaction: Database,
  id: string,
  moderatorId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE shop_suggestions SET undone_by = :moderatorId, undone_at = :now WHERE id = :id",
    { id, moderatorId, now },
  );
}

/** An applied suggestion is the shop's history, so it stays without its author. */
export async function eraseUserShopSuggestions(
  transaction: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM shop_suggestions WHERE author_id = :userId AND state <> 'applied'",
    { userId },
  );
  await executeStatement(
    transaction,
    "UPDATE shop_suggestions SET author_id = NULL WHERE author_id = :userId",
    { userId },
  );
}
