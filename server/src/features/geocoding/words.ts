import { LRUCache } from "lru-cache";
import { transliterateToLatin } from "../../domain/transliteration.ts";
import { computePhoneticKey } from "../../shared/phoneticKeys.ts";

export interface Word {
  /** Lower-case Latin, without apostrophes or diacritics. */
  spelling: string;
  phoneticKey: string;
}

export function normalizeSpelling(text: string): string {
  return transliterateToLatin(text.toLowerCase())
    .replace(/['‘’ʻʼ`´\p{Cf}]/gu, "")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase();
}

const wordCache = new LRUCache<string, Word>({
  max: 20_000,
  memoMethod: (spelling) => ({ spelling, phoneticKey: computePhoneticKey(spelling) }),
});

/** `spelling` is already normalized. */
export function getWord(spelling: string): Word {
  return wordCache.get(spelling) ?? wordCache.memo(spelling);
}

/** The normalized spellings of a space-separated list. */
export function listSpellings(text: string): string[] {
  return normalizeSpelling(text).split(" ");
}
