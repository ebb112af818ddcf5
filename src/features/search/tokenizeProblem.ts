import { tokenizeSearchText } from "@/utils/searchText";

/** Applied in order. Each merges spellings that differ only by keyboard or transliteration. */
const SPELLING_RULES: [RegExp, string][] = [
  [/kh|x/g, "h"],
  [/q/g, "k"],
  [/zh/g, "j"],
  [/sh?ch/g, "sh"],
  [/y[oe]/g, "e"],
  [/y/g, "i"],
  [/([^aeou])\1+/g, "$1"],
];

/** Splits text into Latin words, with one spelling for "течёт", "течет" and "techyot". */
export function tokenizeProblem(text: string): string[] {
  return tokenizeSearchText(text.normalize("NFC")).map((word) =>
    SPELLING_RULES.reduce((result, [pattern, letters]) => result.replace(pattern, letters), word),
  );
}
