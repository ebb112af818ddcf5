import { distance as computeEditDistance } from "fastest-levenshtein";
import type { Place } from "@/api/generated/endpoints";
import { tokenizeSearchText } from "@/utils/searchText";

// The place list is filtered offline, by the spelling and typo rules of the server's geocoder.
// test-cases/placeNames.json tests both.

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/(.{4})sk(iy|ij|y|aya|oye|oy|oe|om|im|ogo|uyu)$/, "$1"],
  [/dzh|dj|zh/g, "j"],
  [/kh|x/g, "h"],
  [/q/g, "k"],
  [/w/g, "v"],
  [/ts|c(?!h)/g, "s"],
  [/y(?=[aeou])/g, ""],
  [/[ou]/g, "a"],
  [/[ey]/g, "i"],
  [/(.)\1+/g, "$1"],
];
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

// prettier-ignore
const IGNORED_WORDS = new Set(tokenizeSearchText(
  "tuman tumani shahar shahri ko'cha ko'chasi mavze mavzesi massiv uy " +
  "район р-н г город улица ул квартал массив дом district city town street",
));

/** Equal for the Uzbek, Russian and English spellings of most names. */
function toPhoneticKeys(text: string): string[] {
  return tokenizeSearchText(text)
    .filter((word) => !IGNORED_WORDS.has(word) && !/\d/.test(word))
    .map((word) => PHONETIC_RULES.reduce((key, rule) => key.replace(...rule), word));
}

function sortLetters(key: string): string {
  return [...key].sort().join("");
}

/** Infinity unless `queryKey` starts `nameKey` or misspells it. Two swapped letters are one typo. */
function countKeyTypos(queryKey: string, nameKey: string): number {
  if (nameKey.startsWith(queryKey)) return 0;
  if (queryKey.length < MIN_LENGTH_FOR_ONE_TYPO) return Infinity;
  const editCount = computeEditDistance(queryKey, nameKey);
  const isTransposition = editCount === 2 && sortLetters(queryKey) === sortLetters(nameKey);
  const typoCount = isTransposition ? 1 : editCount;
  return typoCount <= (queryKey.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2) ? typoCount : Infinity;
}

function countTypos(queryKeys: string[], place: Place): number {
  const nameKeys = [place.name_uz, place.name_ru, place.name_en].flatMap((name) => [
    ...toPhoneticKeys(name),
    ...toPhoneticKeys(name.replace(/[\s-]/g, "")),
  ]);
  return queryKeys.reduce(
    (total, queryKey) => total + Math.min(...nameKeys.map((key) => countKeyTypos(queryKey, key))),
    0,
  );
}

/** The places whose name, in any language or script, starts like `query`. Closest matches first. */
export function filterPlaces(places: readonly Place[], query: string): Place[] {
  const queryKeys = toPhoneticKeys(query);
  return places
    .map((place) => ({ place, typoCount: countTypos(queryKeys, place) }))
    .filter(({ typoCount }) => typoCount < Infinity)
    .sort((first, second) => first.typoCount - second.typoCount)
    .map(({ place }) => place);
}
