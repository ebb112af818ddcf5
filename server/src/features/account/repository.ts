import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectOptionalRow,
  selectRow,
  type Database,
} from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";
import { accountSchema, type Account, type AccountUpdate, type Role } from "./schemas.ts";

const accountRowSchema = accountSchema.extend({
  notifications_enabled: booleanColumn,
  has_worker_profile: booleanColumn,
});

const SELECT_ACCOUNT_SQL = `
  SELECT id, phone, display_name, ui_lang, ui_script, role, notifications_enabled,
    EXISTS (SELECT 1 FROM worker_profiles WHERE user_id = users.id) AS has_worker_profile
  FROM users WHERE deleted_at IS NULL`;

async function selectCallerAccount(
  database: Database,
  userId: string,
  lockClause: "" | "FOR UPDATE",
): Promise<Account> {
  const account = await selectOptionalRow(
    database,
    accountRowSchema,
    `${SELECT_ACCOUNT_SQL} AND id = :userId ${lockClause}`,
    { userId },
  );
  if (!account) throw new ApiError("unauthenticated", "account was deleted");
  return account;
}

export function selectAccount(database: Database, userId: string): Promise<Account> {
  return selectCallerAccount(database, userId, "");
}

/** Orders a transaction against the deletion of the account, which locks the same row. */
export function lockAccount(transaction: Database, userId: string): Promise<Account> {
  return selectCallerAccount(transaction, userId, "FOR UPDATE");
}

export async function selectUserIdByPhone(
  database: Database,
  phone: string,
): Promise<string | null> {
  const row = await selectOptionalRow(
    database,
    z.object({ id: z.string() }),
    "SELECT id FROM users WHERE phone = :phone",
    { phone },
  );
  return row?.id ?? null;
}

export async function upsertAccount(
  transaction: Database,
  account: { phone: string; language: Language; now: Date },
): Promise<Account> {
  await executeStatement(
    transaction,
    `INSERT INTO users (id, phone, ui_lang, created_at) VALUES (:id, :phone, :language, :now)
     ON DUPLICATE KEY UPDATE id = id`,
    { id: randomUUID(), ...account },
  );
  return selectRow(
    transaction,
    accountRowSchema,
    `${SELECT_ACCOUNT_SQL} AND phone = :phone`,
    account,
  );
}

export async function updateAccount(
  database: Database,
  userId: string,
  update: AccountUpdate,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users SET
       display_name = COALESCE(:displayName, display_name),
       ui_lang = COALESCE(:language, ui_lang),
       ui_script = COALESCE(:script, ui_script),
       notifications_enabled = COALESCE(:notificationsEnabled, notifications_enabled)
     WHERE id = :userId AND deleted_at IS NULL`,
    {
      userId,
      displayName: update.display_name ?? null,
      language: update.ui_lang ?? null,
      script: update.ui_script ?? null,
      notificationsEnabled: update.notifications_enabled ?? null,
    },
  );
}

/** Returns whether an account has `phone` (E.164). */
export async function updateRole(database: Database, phone: string, role: Role): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE users SET role = :role WHERE phone = :phone",
    { phone, role },
  );
  return rowCount === 1;
}

/** The row stays, so that orders keep their references. */
export async function anonymizeAccount(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE users SET phone = NULL, display_name = NULL, role = 'user', deleted_at = :now
     WHERE id = :userId`,
    { userId, now },
  );
}
