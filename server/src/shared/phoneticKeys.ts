// The app imports this file to filter places offline, so it must also run on Hermes.
import { distance as computeEditDistance } from "fastest-levenshtein";

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/(.{4})sk(iy|ij|y|aya|oye|oy|oe|om|im|ogo|uyu)$/, "$1"],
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

/**
 * Equal for the Uzbek, Russian and English spellings of most names. `spelling` is one word in
 * lower-case Latin letters.
 */
export function computePhoneticKey(spelling: string): string {
  return PHONETIC_RULES.reduce((key, rule) => key.replace(...rule), spelling);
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
