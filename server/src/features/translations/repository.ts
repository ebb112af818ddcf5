import { z } from "zod";
import {
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { computeHash } from "../../domain/hashing.ts";
import { languageSchema, type Language } from "../../domain/language.ts";

const descriptionSourceSchema = z.object({
  id: z.string(),
  description: z.string(),
  description_lang: languageSchema,
});
export type DescriptionSource = z.infer<typeof descriptionSourceSchema>;

/** Equals the generated column `worker_profiles.description_hash`. */
export function computeSourceHash(source: DescriptionSource): string {
  return computeHash(`${source.description_lang}:${source.description}`);
}

export async function selectTranslation(
  database: Database,
  source: DescriptionSource,
  language: Language,
): Promise<string | null> {
  const row = await selectOptionalRow(
    database,
    z.object({ text: z.string() }),
    `SELECT text FROM description_translations
     WHERE worker_id = :id AND lang = :language AND source_hash = :sourceHash`,
    { id: source.id, language, sourceHash: computeSourceHash(source) },
  );
  return row?.text ?? null;
}

/** Stores nothing when the profile was edited or deleted since `source` was read. */
export async function upsertTranslation(
  database: Database,
  source: DescriptionSource,
  translation: { language: Language; text: string; now: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO description_translations (worker_id, lang, text, source_hash, updated_at)
     SELECT user_id, :language, :text, :sourceHash, :now FROM worker_profiles
     WHERE user_id = :id AND description_hash = :sourceHash LOCK IN SHARE MODE
     ON DUPLICATE KEY UPDATE text = :text, source_hash = :sourceHash,
       description_translations.updated_at = :now`,
    { ...translation, id: source.id, sourceHash: computeSourceHash(source) },
  );
}

export function selectPendingDescriptions(
  database: Database,
  options: { now: Date; limit: number },
): Promise<DescriptionSource[]> {
  return selectRows(
    database,
    descriptionSourceSchema,
    `SELECT user_id AS id, description, description_lang FROM worker_profiles
     WHERE is_translation_pending = TRUE AND translation_retry_at <= :now
     ORDER BY translation_retry_at LIMIT :limit`,
    options,
  );
}

/** Postpones the description to `retryAt`. Returns false when another instance claimed it first. */
export async function claimDescription(
  database: Database,
  id: string,
  times: { now: Date; retryAt: Date },
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE worker_profiles SET translation_retry_at = :retryAt
     WHERE user_id = :id AND translation_retry_at <= :now`,
    { id, ...times },
  );
  return rowCount === 1;
}

/** A description that was edited since `source` was read stays pending. */
export async function markDescriptionTranslated(
  database: Database,
  source: DescriptionSource,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE worker_profiles SET translated_hash = :sourceHash, translation_retry_at = DEFAULT
     WHERE user_id = :id`,
    { id: source.id, sourceHash: computeSourceHash(source) },
  );
}
