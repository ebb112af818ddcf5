import type { Language } from "@/api/generated/endpoints";

const MIN_LETTER_COUNT = 10;

// Each pattern matches a word by a letter, a suffix or a function word that the other language of
// the same script lacks.
const ENGLISH_WORD =
  /^(i|a|an|the|and|of|in|to|for|my|we|is|are|all|any|at|on|do|fix|from)$|w|c(?!h)|th|ee|ea|ou|(?<!n)ing$|(e|ly|[^aeiou]s)$/;
const UZBEK_LATIN_WORD =
  /^(va|men|biz|har|bor|yil|bilan|uchun|usta|ish)$|q(?!u[aei])|[og]'[a-rt-z]|^x|(man|miz|lar|[adglnrst]i|[dg]a|dan|ash)$/;
const RUSSIAN_WORD = /^(и|в|с|на|по|не|от|для|все|лет)$|[ыщ]|(ю|ов|ей|ий|ие|ть|ка|ки)$/;
const UZBEK_CYRILLIC_WORD =
  /^(ва|мен|биз|бор|йил|билан|учун|уста)$|[ўқғҳ]|(ман|миз|лар|лари|ларни|дан|нинг|иш|аш)$/;

function countMatches(words: string[], pattern: RegExp): number {
  return words.filter((word) => pattern.test(word)).length;
}

/** A description's likely language, or null when it is too short to tell. */
export function detectLanguage(text: string): Language | null {
  const normalized = text.toLowerCase().replace(/[‘’ʻʼ`]/g, "'");
  const cyrillicWords = normalized.match(/[\u0400-\u04ff]+/g) ?? [];
  const latinWords = normalized.match(/[a-z][a-z']*/g) ?? [];
  if ([...cyrillicWords, ...latinWords].join("").length < MIN_LETTER_COUNT) return null;

  // Cyrillic text often has brand names in Latin letters, and the reverse is rare.
  if (2 * cyrillicWords.length > latinWords.length) {
    const uzbekCount = countMatches(cyrillicWords, UZBEK_CYRILLIC_WORD);
    return uzbekCount > countMatches(cyrillicWords, RUSSIAN_WORD) ? "uz" : "ru";
  }
  const englishCount = countMatches(latinWords, ENGLISH_WORD);
  return englishCount > countMatches(latinWords, UZBEK_LATIN_WORD) ? "en" : "uz";
}
