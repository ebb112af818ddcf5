import { z } from "zod";
import { executeStatement, selectOptionalRow, type Database } from "../../database/queries.ts";
import type { Language } from "../../domain/language.ts";
import {
  computeSourceHash,
  type DescriptionSource,
} from "../workers/translationQueueRepository.ts";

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
