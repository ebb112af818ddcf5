import type { Translator } from "../src/adapters/translator.ts";
import { ALL_SENTENCES } from "./demo/descriptionSentences.ts";

const SENTENCE_BOUNDARY = /(?<=[.!?])\s+/;

/** Translates the sentences of the demo descriptions, and marks any other text as untranslated. */
export const fakeTranslator: Translator = {
  async translateText(text, source, target) {
    const translations = text
      .split(SENTENCE_BOUNDARY)
      .map((sentence) => ALL_SENTENCES.find((known) => known[source] === sentence)?.[target]);
    return translations.every(Boolean)
      ? translations.join(" ")
      : `[demo ${source} → ${target}] ${text}`;
  },
};
