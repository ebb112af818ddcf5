import { omitPhoneNumbers } from "../../domain/omitPhoneNumbers.ts";
import { transliterateToLatin } from "../../domain/transliteration.ts";

const WORD = /[\p{L}\p{M}]+(?:['‘’`][\p{L}\p{M}]+)*/gu;
const MIN_STEM_LENGTH = 3;

function normalizeWord(word: string): string {
  return transliterateToLatin(word.toLowerCase()).replace(/['‘’ʻʼ`]/g, "");
}

/** Replaces phone numbers, and each word of `names` in either script and with any suffix, by "…". */
export function omitIdentity(text: string, names: string[]): string {
  const stems = names.flatMap((name) => name.match(WORD) ?? []).map(normalizeWord);
  const isName = (word: string): boolean =>
    stems.some((stem) => (stem.length < MIN_STEM_LENGTH ? word === stem : word.startsWith(stem)));
  return omitPhoneNumbers(text).replace(WORD, (word) => (isName(normalizeWord(word)) ? "…" : word));
}
