import { appendValue } from "../../domain/collections.ts";
import { countTypos, getMaxTypoCount } from "./words.ts";

const PREFIX_LENGTH = 2;

/** One bit for each letter that occurs in `key`. */
function computeLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index += 1) mask |= 1 << (key.charCodeAt(index) % 31);
  return mask;
}

function hasMoreBitsThan(mask: number, bitCount: number): boolean {
  let remainder = mask;
  for (let index = 0; index < bitCount; index += 1) remainder &= remainder - 1;
  return remainder !== 0;
}

/** Finds the phonetic keys that complete or correct a query word, without comparing all of them. */
export class KeyDictionary {
  private readonly keysByPrefix = new Map<string, string[]>();
  private readonly keysByLength = new Map<number, string[]>();
  private readonly masksByLength = new Map<number, number[]>();

  addKey(key: string): void {
    appendValue(this.keysByPrefix, key.slice(0, PREFIX_LENGTH), key);
    appendValue(this.keysByLength, key.length, key);
    appendValue(this.masksByLength, key.length, computeLetterMask(key));
  }

  /** The first `limit` longer keys that start with `prefix`, in the order they were added. */
  listCompletions(prefix: string, limit: number): string[] {
    const completions: string[] = [];
    for (const key of this.keysByPrefix.get(prefix.slice(0, PREFIX_LENGTH)) ?? []) {
      if (key.length > prefix.length && key.startsWith(prefix)) completions.push(key);
      if (completions.length === limit) break;
    }
    return prefix.length < PREFIX_LENGTH ? [] : completions;
  }

  /** The number of typos in `queryKey` for each other key that it can be a misspelling of. */
  findCorrections(queryKey: string): Map<string, number> {
    const maxTypoCount = getMaxTypoCount(queryKey);
    const queryMask = computeLetterMask(queryKey);
    const typoCounts = new Map<string, number>();
    for (let offset = -maxTypoCount; offset <= maxTypoCount; offset += 1) {
      const keys = this.keysByLength.get(queryKey.length + offset) ?? [];
      this.masksByLength.get(queryKey.length + offset)?.forEach((mask, index) => {
        // A typo adds at most one letter and removes at most one.
        if (hasMoreBitsThan(mask & ~queryMask, maxTypoCount)) return;
        if (hasMoreBitsThan(queryMask & ~mask, maxTypoCount)) return;
        const key = keys[index] ?? "";
        const typoCount = countTypos(queryKey, key);
        if (typoCount > 0 && typoCount <= maxTypoCount) typoCounts.set(key, typoCount);
      });
    }
    return typoCounts;
  }
}
