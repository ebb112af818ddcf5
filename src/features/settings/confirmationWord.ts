import { tokenizeSearchText } from "@/utils/searchText";

/** Ignores case, surrounding spaces, apostrophes, and Latin against Cyrillic. */
export function matchesConfirmationWord(input: string, word: string): boolean {
  return tokenizeSearchText(input).join(" ") === tokenizeSearchText(word).join(" ");
}
