import { distance } from "fastest-levenshtein";

// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: "a", б: "b", в: "v", г: "g", ғ: "g", д: "d", е: "e", ё: "yo", ж: "j", з: "z", и: "i", й: "y",
  к: "k", қ: "q", л: "l", м: "m", н: "n", о: "o", п: "p", р: "r", с: "s", т: "t", у: "u", ў: "o",
  ф: "f", х: "x", ҳ: "h", ц: "ts", ч: "ch", ш: "sh", щ: "sh", ъ: "", ы: "i", ь: "", э: "e",
  ю: "yu", я: "ya",
};

/** Splits text into lower-case Latin words without apostrophes, whatever script it was typed in. */
export function tokenizeSearchText(text: string): string[] {
  const latin = text
    .toLowerCase()
    .replace(/['‘’ʻʼ`]/g, "")
    .replace(/[\u0400-\u04ff]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter);
  return latin.match(/[a-z]+|\d+/g) ?? [];
}

/** The number of typos that turn `query` into the start of `word`. */
export function getPrefixDistance(query: string, word: string): number {
  return Math.min(
    ...[-1, 0, 1].map((offset) => distance(query, word.slice(0, query.length + offset))),
  );
}
