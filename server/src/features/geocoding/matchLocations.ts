import { distance as computeEditDistance } from "fastest-levenshtein";
import type { IndexedName, Location, LocationIndex } from "./locationIndex.ts";
import { addCompoundForm, isTypeWordPrefix, type ParsedName, type Word } from "./parseName.ts";
import type { LocationKind } from "./schemas.ts";
import { SIDE_STREET_TYPES, type LocationType } from "./typeWords.ts";

/** What each difference between a query and a name adds. The lowest total is the best match. */
const COSTS = {
  alternativeName: 0.12,
  otherSpelling: 0.15,
  areaWord: 0.2,
  prefix: 0.5,
  typo: 0.7,
  unknownQueryWord: 1.6,
  extraNameWord: 0.4,
  missingType: 0.7,
  unrequestedSideStreet: 0.6,
  houseNumber: 0.1,
  unknownQueryNumber: 0.6,
  extraNameNumber: 0.45,
};

const KIND_COSTS: Partial<Record<LocationKind, number>> = {
  city: 0,
  district: 0,
  town: 0,
  neighborhood: 0.05,
  metro_station: 0.07,
  street: 0.09,
  bazaar: 0.11,
  bus_stop: 0.35,
};
const DEFAULT_KIND_COST = 0.25;

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

/** "Chilonzor tumani" in a longer query says where the location is, not what it is. */
const AREA_TYPES: readonly LocationType[] = ["district", "city"];

interface QueryWord extends Word {
  /** The indexed phonetic keys that the word can stand for. */
  costsByKey: Map<string, number>;
  isUnfinishedTypeWord: boolean;
}

function sortLetters(key: string): string {
  return [...key].sort().join("");
}

function computeKeyCost(queryKey: string, key: string): number | null {
  if (key.startsWith(queryKey)) return key === queryKey ? 0 : COSTS.prefix;
  if (queryKey.length < MIN_LENGTH_FOR_ONE_TYPO) return null;
  const maxTypoCount = queryKey.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  if (Math.abs(key.length - queryKey.length) > maxTypoCount) return null;

  const editCount = computeEditDistance(queryKey, key);
  const isTransposition = editCount === 2 && sortLetters(key) === sortLetters(queryKey);
  const typoCount = isTransposition ? 1 : editCount;
  return typoCount <= maxTypoCount ? typoCount * COSTS.typo : null;
}

function expandQueryWord(index: LocationIndex, word: Word, isLast: boolean): QueryWord {
  const costsByKey = new Map<string, number>();
  for (const key of index.namesByPhoneticKey.keys()) {
    const cost = computeKeyCost(word.phoneticKey, key);
    if (cost !== null) costsByKey.set(key, cost);
  }
  return { ...word, costsByKey, isUnfinishedTypeWord: isLast && isTypeWordPrefix(word) };
}

function computeWordCost(queryWord: QueryWord, word: Word): number {
  const keyCost = queryWord.costsByKey.get(word.phoneticKey) ?? Infinity;
  return word.spelling.startsWith(queryWord.spelling) ? keyCost : keyCost + COSTS.otherSpelling;
}

function computeWordsCost(queryWords: QueryWord[], name: IndexedName): number {
  const matchedIndexes: number[] = [];
  let matchCost = 0;
  let otherCost = 0;
  let unknownCount = 0;

  for (const queryWord of queryWords) {
    const costs = name.words.map((word, wordIndex) =>
      matchedIndexes.includes(wordIndex) ? Infinity : computeWordCost(queryWord, word),
    );
    const cost = Math.min(...costs);
    if (cost < Infinity) {
      matchedIndexes.push(costs.indexOf(cost));
      matchCost += cost;
    } else if (queryWord.isUnfinishedTypeWord || name.areaKeys.has(queryWord.phoneticKey)) {
      otherCost += COSTS.areaWord;
    } else {
      unknownCount += 1;
    }
  }

  const extraCount = name.words.length - matchedIndexes.length;
  // Unmatched query words are allowed only when every word of the name matches exactly.
  if (unknownCount > 0 && (extraCount > 0 || matchCost >= COSTS.prefix)) return Infinity;
  return (
    matchCost + otherCost + extraCount * COSTS.extraNameWord + unknownCount * COSTS.unknownQueryWord
  );
}

/** Numbers match in order. Query numbers after those of the name are house and flat numbers. */
function computeNumbersCost({ numbers, words }: ParsedName, name: IndexedName): number {
  const mismatchIndex = name.numbers.findIndex((number, index) => number !== numbers[index]);
  if (mismatchIndex >= 0) {
    if (mismatchIndex < numbers.length) return Infinity;
    return (name.numbers.length - mismatchIndex) * COSTS.extraNameNumber;
  }
  if (numbers.length === name.numbers.length) return 0;
  if (name.numbers.length > 0) return COSTS.houseNumber;
  if (words.length === 0) return Infinity;
  return name.location.kind === "street" ? COSTS.houseNumber : COSTS.unknownQueryNumber;
}

function computeTypesCost({ types, words }: ParsedName, name: IndexedName): number {
  let cost = 0;
  for (const type of types) {
    const isAboutArea = AREA_TYPES.includes(type) && words.length > name.words.length;
    if (!name.types.includes(type)) cost += isAboutArea ? COSTS.areaWord : COSTS.missingType;
  }
  // "Airport" asks for the airport, not for Airport Street.
  if (words.length === 0 && !types.some((type) => type === name.location.kind)) {
    cost += COSTS.missingType;
  }
  for (const type of name.types) {
    if (SIDE_STREET_TYPES.includes(type) && !types.includes(type)) {
      cost += COSTS.unrequestedSideStreet;
    }
  }
  return cost;
}

/** A query such as "школа 110" has no word to look up, so its types select the candidates. */
function listCandidates(
  index: LocationIndex,
  query: ParsedName,
  queryWords: QueryWord[],
): IndexedName[][] {
  if (queryWords.length === 0) return query.types.map((type) => index.namesByType.get(type) ?? []);
  const keys = queryWords.flatMap(({ phoneticKey, costsByKey }) =>
    phoneticKey.length > 1 ? [...costsByKey.keys()] : [phoneticKey],
  );
  return [...new Set(keys)].map((key) => index.namesByPhoneticKey.get(key) ?? []);
}

/** The cost of each location that matches `query`, by its best-matching name. */
export function matchLocations(index: LocationIndex, query: ParsedName): Map<Location, number> {
  const costs = new Map<Location, number>();
  for (const form of addCompoundForm(query)) {
    const queryWords = form.words.map((word, wordIndex) =>
      expandQueryWord(index, word, wordIndex > 0 && wordIndex === form.words.length - 1),
    );
    for (const names of listCandidates(index, form, queryWords)) {
      for (const name of names) {
        const numbersCost = computeNumbersCost(form, name);
        if (numbersCost === Infinity) continue;
        const cost =
          numbersCost +
          computeWordsCost(queryWords, name) +
          computeTypesCost(form, name) +
          (KIND_COSTS[name.location.kind] ?? DEFAULT_KIND_COST) +
          (name.isAlternative ? COSTS.alternativeName : 0);
        if (cost < (costs.get(name.location) ?? Infinity)) costs.set(name.location, cost);
      }
    }
  }
  return costs;
}
