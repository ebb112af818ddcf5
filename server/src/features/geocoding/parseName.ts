import { LRUCache } from "lru-cache";
import { transliterateToLatin } from "../../domain/transliteration.ts";
import { FILLER_WORDS, TYPE_WORDS, type LocationType } from "./typeWords.ts";

export interface Word {
  /** Lower-case Latin, without apostrophes or diacritics. */
  spelling: string;
  /** Equal for the Uzbek, Russian and English spellings of most names. */
  phoneticKey: string;
}

export interface ParsedName {
  words: Word[];
  /** In order, each with its letter: "Qoraqamish 2/4a" has "2" and "4a". */
  numbers: string[];
  types: LocationType[];
}

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.{4})sk(iy|ij|y|aya|oye|oy|oe)$/, ""],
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

const MIN_PHONETIC_TYPE_WORD_LENGTH = 5;
const TOKEN = /\d+(?:[a-z](?![a-z]))?|\p{L}+/gu;
const ORDINAL_SUFFIX = /(?<=\d)(-?(i?nchi|chi|sonli|son|st|nd|rd|th|[io]?y|a?ya|go)|-y?e)\b/g;
const HOUSE_NUMBER =
  /\d+[a-z]?-(uy|xonadon)\b|\b(uy|xonadon|dom|d|kvartira|house|apt)\b[. ]*\d+[a-z]?(\/\d+)?\b/g;

function normalizeSpelling(text: string): string {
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

function listWords(text: string): Word[] {
  return text.split(" ").map((word) => wordCache.memo(normalizeSpelling(word)));
}

/** Short words are compared by spelling, because their phonetic keys collide with names. */
function getTypeKey({ spelling, phoneticKey }: Word): string {
  return spelling.length < MIN_PHONETIC_TYPE_WORD_LENGTH ? spelling : `~${phoneticKey}`;
}

const typeWords = Object.entries(TYPE_WORDS).flatMap(([type, text]) =>
  listWords(text).map((word) => ({ word, type: type as LocationType })),
);
const typesByKey = new Map(typeWords.map(({ word, type }) => [getTypeKey(word), type]));
const fillerSpellings = new Set(listWords(FILLER_WORDS).map((word) => word.spelling));

export function isTypeWordPrefix({ spelling }: Word): boolean {
  return typeWords.some(({ word }) => word.spelling.startsWith(spelling));
}

/** Splits a name or a query into its parts, and drops a number that is marked as a house or flat. */
export function parseName(text: string): ParsedName {
  const tokens = normalizeSpelling(text)
    .replace(HOUSE_NUMBER, " ")
    .replace(ORDINAL_SUFFIX, " ")
    .replace(/\bg\. ?(?=[a-z])/g, " ")
    .replace(/\br-n\b/g, "rn")
    .match(TOKEN);

  const name: ParsedName = { words: [], numbers: [], types: [] };
  for (const token of tokens ?? []) {
    if (/^\d/.test(token)) {
      name.numbers.push(token.replace(/^0+(?=\d)/, ""));
    } else if (!fillerSpellings.has(token)) {
      const word = wordCache.memo(token);
      const type = typesByKey.get(getTypeKey(word));
      if (!type) name.words.push(word);
      else if (!name.types.includes(type)) name.types.push(type);
    }
  }
  return name;
}

/** Adds "Oqtepa" to "Oq tepa", since both ways to write a compound name are common. */
export function addCompoundForm(name: ParsedName): ParsedName[] {
  const isCompound = name.words.length === 2 && name.words.every((word) => word.spelling[1]);
  if (!isCompound) return [name];
  const compound = wordCache.memo(name.words.map((word) => word.spelling).join(""));
  return [name, { ...name, words: [compound] }];
}
