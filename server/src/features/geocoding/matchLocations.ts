import { computeMatchCost, type QueryWord } from "./computeMatchCost.ts";
import { COSTS, MAX_COST_GAP } from "./costs.ts";
import type { IndexedName, Location, LocationIndex } from "./locationIndex.ts";
import { addCompoundForm } from "./parseName.ts";
import { parseQuery, type Interpretation } from "./parseQuery.ts";
import { isTypeWordPrefix, type LocationType } from "./typeWords.ts";
import type { Word } from "./words.ts";

// These limits bound the work of one query, whatever the size of the index.
const MAX_CANDIDATE_COUNT = 1000;
const MAX_NAMES_PER_EXACT_KEY = 400;
const MAX_NAMES_PER_SIMILAR_KEY = 25;
const MAX_COMPLETION_COUNT = 50;

/** A city has so few of these that the type word alone names them. */
const SELF_NAMING_TYPES: readonly LocationType[] = ["airport", "railway_station"];
/** The types whose members are known by a number: "школа 110", "9 квартал". */
const NUMBERED_TYPES: readonly LocationType[] = ["school", "clinic", "hospital", "neighborhood"];

function findCorrectionCosts(index: LocationIndex, { phoneticKey }: Word): Map<string, number> {
  const costs = new Map<string, number>();
  for (const [key, typoCount] of index.dictionary.findCorrections(phoneticKey)) {
    // Russian puts a name in the genitive: "проспект Амира Темура".
    costs.set(key, phoneticKey === `${key}a` ? COSTS.caseEnding : typoCount * COSTS.typo);
  }
  return costs;
}

function listNamesByType(index: LocationIndex, { types, numbers }: Interpretation): IndexedName[] {
  return types.flatMap((type) => {
    const [number] = numbers;
    const isNamed = SELF_NAMING_TYPES.includes(type) || (number && NUMBERED_TYPES.includes(type));
    return isNamed ? index.getNamesByType(type, number).slice(0, MAX_NAMES_PER_EXACT_KEY) : [];
  });
}

/** Exact keys come first and the rarest of them first, because they narrow the search most. */
function listNamesByWord(
  index: LocationIndex,
  queryWords: QueryWord[],
  number: string | undefined,
): Set<IndexedName> {
  const candidates = new Set<IndexedName>();
  function addCandidates(keys: string[], limit: number): void {
    const lists = keys.flatMap((key) => [
      number ? index.getNamesByKey(key, number) : [],
      index.getNamesByKey(key),
    ]);
    for (const names of lists) {
      const count = Math.min(limit, MAX_CANDIDATE_COUNT - candidates.size);
      for (const name of names.slice(0, count)) candidates.add(name);
    }
  }

  const countNames = (key: string): number => index.getNamesByKey(key).length;
  const exactKeys = queryWords.map((word) => word.phoneticKey);
  exactKeys.sort((first, second) => countNames(first) - countNames(second));
  addCandidates(exactKeys, MAX_NAMES_PER_EXACT_KEY);

  for (const { phoneticKey, correctionCosts } of queryWords.toReversed()) {
    const corrections = [...correctionCosts].sort(([, first], [, second]) => first - second);
    const completions = index.dictionary.listCompletions(phoneticKey, MAX_COMPLETION_COUNT);
    addCandidates([...completions, ...corrections.map(([key]) => key)], MAX_NAMES_PER_SIMILAR_KEY);
  }
  return candidates;
}

/** The cost of each location that matches `text`, by its best-matching name. */
export function matchLocations(index: LocationIndex, text: string): Map<Location, number> {
  const costs = new Map<Location, number>();
  const correctionsByKey = new Map<string, Map<string, number>>();
  let bestCost = Infinity;

  for (const query of parseQuery(text, index.areas).flatMap(addCompoundForm)) {
    if (query.baseCost > bestCost + MAX_COST_GAP) break;
    const queryWords = query.words.map((word, wordIndex): QueryWord => {
      const correctionCosts =
        correctionsByKey.get(word.phoneticKey) ?? findCorrectionCosts(index, word);
      correctionsByKey.set(word.phoneticKey, correctionCosts);
      const isLast = wordIndex > 0 && wordIndex === query.words.length - 1;
      return { ...word, correctionCosts, isUnfinishedTypeWord: isLast && isTypeWordPrefix(word) };
    });
    const candidates =
      queryWords.length > 0
        ? listNamesByWord(index, queryWords, query.numbers[0])
        : listNamesByType(index, query);

    for (const name of candidates) {
      const cost = computeMatchCost(query, queryWords, name);
      if (cost < (costs.get(name.location) ?? Infinity)) costs.set(name.location, cost);
      bestCost = Math.min(bestCost, cost);
    }
  }
  return costs;
}
