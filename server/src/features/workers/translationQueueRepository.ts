import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import { computeHash } from "../../domain/hashing.ts";
import { languageSchema } from "../../domain/language.ts";

// The queue's columns of worker_profiles. No search row depends on them.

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
