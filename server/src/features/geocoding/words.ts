import { distance as computeEditDistance } from "fastest-levenshtein";
import { LRUCache } from "lru-cache";
import { transliterateToLatin } from "../../domain/transliteration.ts";

export interface Word {
  /** Lower-case Latin, without apostrophes or diacritics. */
  spelling: string;
  /** Equal for the Uzbek, Russian and English spellings of most names. */
  phoneticKey: string;
}

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.{4})sk(iy|ij|y|aya|oye|oy|oe|om|im|ogo|uyu)$/, ""],
  [/dzh|dj|zh/g, "j"],
  [/kh|x/g, "h"],
  [/q/g, "k"],
  [/w/g, "v"],
  [/ts|c(?!h)/g, "s"],
  [/y(?=[aeou])/g, ""],
  // Uzbek "o" is Russian "а", and "oʻ" is "у" but is often typed as "o".
  [/[ou]/g, "a"],
  [/[ey]/g, "i"],
  [/(.)\1+/g, "$1"],
];

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

export function normalizeSpelling(text: string): string {
  return transliterateToLatin(text.toLowerCase())
    .replace(/['‘’ʻʼ`´\p{Cf}]/gu, "")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase();
}

const wordCache = new LRUCache<string, Word>({
  max: 20_000,
  memoMethod: (spelling) => ({
    spelling,
    phoneticKey: PHONETIC_RULES.reduce((key, rule) => key.replace(...rule), spelling),
  }),
});

/** `spelling` is already normalized. */
export function getWord(spelling: string): Word {
  return wordCache.get(spelling) ?? wordCache.memo(spelling);
}

/** The normalized spellings of a space-separated list. */
export function listSpellings(text: string): string[] {
  return normalizeSpelling(text).split(" ");
}

export function getMaxTypoCount(queryKey: string): number {
  if (queryKey.length < MIN_LENGTH_FOR_ONE_TYPO) return 0;
  return queryKey.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

function sortLetters(key: string): string {
  return [...key].sort().join("");
}

/** Two swapped letters are one typo. */
export function countTypos(queryKey: string, key: string): number {
  const editCount = computeEditDistance(queryKey, key);
  const isTransposition =
    editCount === 2 && key.length === queryKey.length && sortLetters(key) === sortLetters(queryKey);
  return isTransposition ? 1 : editCount;
}
