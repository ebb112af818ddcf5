import type { Language } from "../../src/domain/language.ts";

/** A language and, for Uzbek, its script. */
export type Locale = Language | "uzCyrillic";

/** One text in every language. `uzCyrillic` transliterates to `uz`. */
export type LocalizedText = Record<Language, string> & { uzCyrillic?: string };

export function getLanguage(locale: Locale): Language {
  return locale === "uzCyrillic" ? "uz" : locale;
}

export function defineText(uz: string, ru: string, en: string, uzCyrillic?: string): LocalizedText {
  return { uz, ru, en, uzCyrillic };
}

/** `texts` holds the uz, ru and en texts, separated by "|". */
export function parseText(texts: string): LocalizedText {
  const [uz = "", ru = "", en = ""] = texts.split("|");
  return defineText(uz, ru, en);
}
