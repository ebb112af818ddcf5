import { setTimeout as delay } from "node:timers/promises";
import { defineServerState, type Context } from "../../context.ts";
import { languageSchema, type Language } from "../../domain/language.ts";
import { isObjectionable } from "../../domain/textFilter.ts";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../../domain/time.ts";
import { transliterateToLatin } from "../../domain/transliteration.ts";
import {
  claimDescription,
  computeSourceHash,
  markDescriptionTranslated,
  selectPendingDescriptions,
  type DescriptionSource,
} from "../workers/translationQueueRepository.ts";
import { selectTranslation, upsertTranslation } from "./repository.ts";
import { createTranslationScheduler } from "./translationScheduler.ts";

const READER_TIMEOUT_MS = 2 * SECOND_MS;
const PENDING_BATCH_SIZE = 20;
export const PENDING_RETRY_DELAY_MS = 15 * MINUTE_MS;

const getScheduler = defineServerState(createTranslationScheduler);

export interface LocalizedDescription {
  description: string;
  original_description: string;
  description_lang: Language;
  translation_unavailable: boolean;
}

/**
 * Null when the translation is missing or objectionable. One that outlasts the reader's timeout
 * continues, and is stored for the next reader.
 */
async function findTranslation(
  context: Context,
  source: DescriptionSource,
  language: Language,
): Promise<string | null> {
  const text =
    (await selectTranslation(context.pool, source, language)) ??
    (await Promise.race([
      requestTranslation(context, source, language),
      delay(READER_TIMEOUT_MS, null, { ref: false }),
    ]));
  // Filtering on read also covers what was stored before a word was added to the filter.
  return text === null || isObjectionable(text) ? null : text;
}

export async function localizeDescription(
  context: Context,
  worker: DescriptionSource,
  language: Language,
): Promise<LocalizedDescription> {
  const text =
    language === worker.description_lang
      ? getStandardScriptText(worker)
      : await findTranslation(context, worker, language);
  return {
    description: text ?? worker.description,
    original_description: worker.description,
    description_lang: worker.description_lang,
    translation_unavailable: text === null,
  };
}

/** Translates new and edited descriptions ahead of their readers, and stops at the first failure. */
export async function translatePendingDescriptions(
  context: Context,
  signal?: AbortSignal,
): Promise<void> {
  const { pool, clock, translator } = context;
  if (!translator) return;

  const options = { now: clock.now(), limit: PENDING_BATCH_SIZE };
  for (const source of await selectPendingDescriptions(pool, options)) {
    if (signal?.aborted || !getScheduler(context).hasCapacity()) return;

    const now = clock.now();
    const retryAt = addMilliseconds(now, PENDING_RETRY_DELAY_MS);
    if (!(await claimDescription(pool, source.id, { now, retryAt }))) continue;
    if (!(await translateIntoAllLanguages(context, source))) return;
    await markDescriptionTranslated(pool, source);
  }
}

/** Returns whether every translation succeeded. */
async function translateIntoAllLanguages(
  context: Context,
  source: DescriptionSource,
): Promise<boolean> {
  for (const language of languageSchema.options) {
    if (language === source.description_lang) continue;
    const text =
      (await selectTranslation(context.pool, source, language)) ??
      (await requestTranslation(context, source, language));
    if (text === null) return false;
  }
  return true;
}

/** Uzbek is written in two scripts. Readers and the translator receive Latin. */
function getStandardScriptText({ description, description_lang }: DescriptionSource): string {
  return description_lang === "uz" ? transliterateToLatin(description) : description;
}

async function requestTranslation(
  context: Context,
  source: DescriptionSource,
  language: Language,
): Promise<string | null> {
  const { pool, clock, translator } = context;
  if (!translator) return null;

  const key = `${source.id}:${language}:${computeSourceHash(source)}`;
  return getScheduler(context).runTranslation(key, async () => {
    // A run for this key may have ended since the caller's own lookup.
    const storedText = await selectTranslation(pool, source, language);
    if (storedText !== null) return storedText;

    const text = await translator.translateText(
      getStandardScriptText(source),
      source.description_lang,
      language,
    );
    await upsertTranslation(pool, source, { language, text, now: clock.now() });
    return text;
  });
}
