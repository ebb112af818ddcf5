import type { QueryWord } from "./computeMatchCost.ts";
import { COSTS } from "./costs.ts";
import { MIN_PREFIX_LENGTH } from "./keyDictionary.ts";
import type { LocationIndex } from "./locationIndex.ts";
import type { Interpretation } from "./parseQuery.ts";
import type { LocationType } from "./typeWords.ts";

/** A city has so few of these that the type word alone names them. */
const SELF_NAMING_TYPES: readonly LocationType[] = ["airport", "railway_station"];
/** The types whose members are known by a number: "школа 110", "9 квартал". */
const NUMBERED_TYPES: readonly LocationType[] = ["school", "clinic", "hospital", "neighborhood"];

interface CandidateList {
  ids: number[];
  /** The least that the query's words cost in a match that only this list holds. */
  wordCost: number;
}

function listByType(index: LocationIndex, { types, numbers }: Interpretation): CandidateList[] {
  const namingTypes = [...SELF_NAMING_TYPES, ...(numbers.length > 0 ? NUMBERED_TYPES : [])];
  return types
    .filter((type) => namingTypes.includes(type))
    .map((type) => ({ ids: index.getIdsByType(type), wordCost: 0 }));
}

/** The names that have the word, a completion of it or a correction of it. */
function listByWord({ dictionary }: LocationIndex, word: QueryWord): CandidateList[] {
  return [
    { ids: dictionary.getIds(word.phoneticKey), wordCost: 0 },
    { ids: dictionary.listCompletionIds(word.phoneticKey), wordCost: COSTS.prefix },
    ...[...word.correctionCosts].map(([key, wordCost]) => ({
      ids: dictionary.getIds(key),
      wordCost,
    })),
  ];
}

function countNames(lists: CandidateList[]): number {
  return lists.reduce((count, { ids }) => count + ids.length, 0);
}

function intersectLists(
  index: LocationIndex,
  lists: CandidateList[],
  otherLists: CandidateList[],
): CandidateList[] {
  const isInOther = new Uint8Array(index.names.size);
  for (const { ids } of otherLists) for (const id of ids) isInOther[id] = 1;
  return lists.map(({ ids, wordCost }) => ({ ids: ids.filter((id) => isInOther[id]), wordCost }));
}

/** A name that matches the whole query has each of its words that cannot be an area or a type. */
function listForWholeQuery(index: LocationIndex, words: QueryWord[]): CandidateList[] {
  const listsByWord = words
    .filter(({ phoneticKey }) => phoneticKey.length >= MIN_PREFIX_LENGTH)
    .filter((word) => !word.isUnfinishedTypeWord && !index.isAreaKey(word.phoneticKey))
    .map((word) => listByWord(index, word));
  if (listsByWord.length === 0) return words.flatMap((word) => listByWord(index, word));
  return listsByWord
    .sort((first, second) => countNames(first) - countNames(second))
    .reduce((lists, otherLists) => intersectLists(index, lists, otherLists));
}

/** A name that matches only a part of the query must be complete in it, so its last word is there. */
function listForPartOfQuery(index: LocationIndex, words: QueryWord[]): CandidateList[] {
  if (words.length === 1) return [];
  const keys = words.flatMap((word) => [word.phoneticKey, ...word.correctionCosts.keys()]);
  return [...new Set(keys)].map((key) => ({
    ids: index.getIdsByLastKey(key),
    wordCost: COSTS.unknownQueryWord,
  }));
}

/** The cheapest lists come first, because their matches exclude most of the others. */
export function listCandidates(
  index: LocationIndex,
  query: Interpretation,
  words: QueryWord[],
): CandidateList[] {
  if (words.length === 0) return listByType(index, query);
  return [...listForWholeQuery(index, words), ...listForPartOfQuery(index, words)].sort(
    (first, second) => first.wordCost - second.wordCost,
  );
}
