import { replaceNumberWords, replaceRomanNumerals } from "./numberWords.ts";
import { CONTRACTIONS, findType, type LocationType } from "./typeWords.ts";
import { getWord, listSpellings, normalizeSpelling } from "./words.ts";

export interface Token {
  /** Normalized. A number keeps its letter: "16a". */
  text: string;
  role: "word" | "initial" | "number" | "separator" | LocationType;
  /** A word that ends in a full stop, or a number with an ordinal ending or a hyphen. */
  isMarked: boolean;
}

const ORDINAL_ENDING = "-?(?:i?nchi|chi|sonli|son|st|nd|rd|th|[io]?y|a?ya|o?go|om)|-(?:y?e|m)";
const TOKEN = new RegExp(
  [
    `(\\d+)(?:(${ORDINAL_ENDING})\\b|(?:[ -]?([ab])|([a-z]))\\b|(-)(?=[a-z]))?`,
    `((?:${CONTRACTIONS.join("|")})\\b|\\p{L}+)(\\.)?`,
    "[,;\\n]",
  ].join("|"),
  "gu",
);

const FILLER_WORDS = new Set(listSpellings("no им имени nomidagi the of на в"));
/** These start a new part of an address, as a comma does. */
const SEPARATOR_WORDS = new Set(
  listSpellings(
    "возле около рядом напротив за у ориентир near opposite behind " +
      "yonida yaqinida oldida orqasida roʻparasida moʻljal",
  ),
);

function toWordToken(text: string, isMarked: boolean): Token {
  // "У." is an initial.
  if (SEPARATOR_WORDS.has(text) && !isMarked) return { text, role: "separator", isMarked };
  return { text, role: findType(getWord(text)) ?? "word", isMarked };
}

export function tokenizeAddress(text: string): Token[] {
  const normalizedText = replaceNumberWords(normalizeSpelling(replaceRomanNumerals(text)));
  const tokens: Token[] = [];
  for (const match of normalizedText.matchAll(TOKEN)) {
    const [, digits, ordinalEnding, spacedLetter, letter, hyphen, word, fullStop] = match;
    if (digits) {
      tokens.push({
        text: digits.replace(/^0+(?=\d)/, "") + (spacedLetter ?? letter ?? ""),
        role: "number",
        isMarked: Boolean(ordinalEnding ?? hyphen),
      });
    } else if (!word) {
      tokens.push({ text: ",", role: "separator", isMarked: false });
    } else if (!FILLER_WORDS.has(word) || (fullStop && word.length === 1)) {
      tokens.push(toWordToken(word, Boolean(fullStop)));
    }
  }
  return tokens;
}
