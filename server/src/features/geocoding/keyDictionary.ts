import { appendValue } from "../../domain/collections.ts";
import { countTypos, getMaxTypoCount } from "../../shared/phoneticKeys.ts";

export const MIN_PREFIX_LENGTH = 2;
/** A shorter prefix can start thousands of keys, so their ids are stored together. */
const LONG_PREFIX_LENGTH = 5;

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

/** The ids of names by phonetic key. It completes and corrects a key without comparing all keys. */
export class KeyDictionary {
  private readonly idsByKey = new Map<string, number[]>();
  private readonly idsByShortPrefix = new Map<string, number[]>();
  private readonly keysByLongPrefix = new Map<string, string[]>();
  private readonly keysByLength = new Map<number, string[]>();
  private readonly masksByLength = new Map<number, number[]>();

  addId(key: string, id: number): void {
    if (!this.idsByKey.has(key)) this.addKey(key);
    appendValue(this.idsByKey, key, id);
    const prefixEnd = Math.min(key.length, LONG_PREFIX_LENGTH);
    for (let length = MIN_PREFIX_LENGTH; length < prefixEnd; length += 1) {
      appendValue(this.idsByShortPrefix, key.slice(0, length), id);
    }
  }

  getIds(key: string): number[] {
    return this.idsByKey.get(key) ?? [];
  }

  /** The ids of the longer keys that start with `prefix`. None below MIN_PREFIX_LENGTH. */
  listCompletionIds(prefix: string): number[] {
    if (prefix.length < LONG_PREFIX_LENGTH) return this.idsByShortPrefix.get(prefix) ?? [];
    return (this.keysByLongPrefix.get(prefix.slice(0, LONG_PREFIX_LENGTH)) ?? [])
      .filter((key) => key.length > prefix.length && key.startsWith(prefix))
      .flatMap((key) => this.getIds(key));
  }

  /** The number of typos in `queryKey` for each other key that it can be a misspelling of. */
  findCorrections(queryKey: string): Map<string, number> {
    const maxTypoCount = getMaxTypoCount(queryKey);
    const queryMask = computeLetterMask(queryKey);
    const typoCounts = new Map<string, number>();
    if (maxTypoCount === 0) return typoCounts;
    for (let offset = -maxTypoCount; offset <= maxTypoCount; offset += 1) {
      const keys = this.keysByLength.get(queryKey.length + offset) ?? [];
      const masks = this.masksByLength.get(queryKey.length + offset) ?? [];
      for (let index = 0; index < masks.length; index += 1) {
        const mask = masks[index] ?? 0;
        // A typo adds at most one letter and removes at most one.
        if (hasMoreBitsThan(mask & ~queryMask, maxTypoCount)) continue;
        if (hasMoreBitsThan(queryMask & ~mask, maxTypoCount)) continue;
        const key = keys[index] ?? "";
        const typoCount = countTypos(queryKey, key);
        if (typoCount > 0 && typoCount <= maxTypoCount) typoCounts.set(key, typoCount);
      }
    }
    return typoCounts;
  }

  private addKey(key: string): void {
    appendValue(this.keysByLongPrefix, key.slice(0, LONG_PREFIX_LENGTH), key);
    appendValue(this.keysByLength, key.length, key);
    appendValue(this.masksByLength, key.length, computeLetterMask(key));
  }
}
