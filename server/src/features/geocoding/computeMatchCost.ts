import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { COSTS } from "./costs.ts";
import type { IndexedName, NamePattern } from "./nameTable.ts";
import type { Interpretation } from "./parseQuery.ts";
import { isAreaType, SIDE_STREET_TYPES } from "./typeWords.ts";
import type { Word } from "./words.ts";

const AREA_RADIUS_METRES = { city: Infinity, district: 10_000, town: 5000 };

export interface QueryWord extends Word {
  /** The cost of each indexed phonetic key that the word can be a misspelling of. */
  correctionCosts: Map<string, number>;
  isUnfinishedTypeWord: boolean;
}

function computeWordCost(queryWord: QueryWord, word: Word): number {
  const { phoneticKey, spelling, correctionCosts } = queryWord;
  const spellingCost = word.spelling.startsWith(spelling) ? 0 : COSTS.otherSpelling;
  if (word.phoneticKey === phoneticKey) return spellingCost;
  if (word.phoneticKey.startsWith(phoneticKey)) return spellingCost + COSTS.prefix;
  return spellingCost + (correctionCosts.get(word.phoneticKey) ?? Infinity);
}

/** Removes the word that each initial starts from `unmatchedWords`. */
function computeInitialsCost(initials: Word[], unmatchedWords: Word[], name: IndexedName): number {
  let cost = 0;
  for (const { spelling, phoneticKey } of initials) {
    const index = unmatchedWords.findIndex((word) => word.phoneticKey.startsWith(phoneticKey));
    if (index >= 0) unmatchedWords.splice(index, 1);
    else if (spelling !== "m") cost += COSTS.unknownInitial;
    else if (name.location.kind !== "metro_station") cost += COSTS.missingType;
  }
  return cost;
}

function computeWordsCost(queryWords: QueryWord[], initials: Word[], name: IndexedName): number {
  const unmatchedWords = [...name.words];
  let matchCost = 0;
  let otherCost = 0;
  let unknownCount = 0;

  for (const queryWord of queryWords) {
    const costs = unmatchedWords.map((word) => computeWordCost(queryWord, word));
    const cost = Math.min(...costs);
    if (cost < Infinity) {
      unmatchedWords.splice(costs.indexOf(cost), 1);
      matchCost += cost;
    } else if (queryWord.isUnfinishedTypeWord || name.areaKeys.has(queryWord.phoneticKey)) {
      otherCost += COSTS.areaWord;
    } else {
      unknownCount += 1;
    }
  }

  otherCost += computeInitialsCost(initials, unmatchedWords, name);
  const extraCount = unmatchedWords.length;
  // Unmatched query words are allowed only when every word of the name matches exactly.
  if (unknownCount > 0 && (extraCount > 0 || matchCost >= COSTS.prefix)) return Infinity;
  return (
    matchCost + otherCost + extraCount * COSTS.extraNameWord + unknownCount * COSTS.unknownQueryWord
  );
}

/** Numbers match in order. Query numbers after those of the name are house and flat numbers. */
function computeNumbersCost({ numbers, words }: Interpretation, pattern: NamePattern): number {
  const mismatchIndex = pattern.numbers.findIndex((number, index) => number !== numbers[index]);
  if (mismatchIndex >= 0) {
    if (mismatchIndex < numbers.length) return Infinity;
    return (pattern.numbers.length - mismatchIndex) * COSTS.extraNameNumber;
  }
  if (numbers.length === pattern.numbers.length) return 0;
  if (pattern.numbers.length > 0) return COSTS.houseNumber;
  if (words.length === 0) return Infinity;
  return pattern.kind === "street" ? COSTS.houseNumber : COSTS.unknownQueryNumber;
}

function computeTypesCost({ types, words }: Interpretation, pattern: NamePattern): number {
  let cost = 0;
  for (const type of types) {
    if (pattern.types.includes(type)) continue;
    // "Chilonzor tumani" in a longer query says where the location is, not what it is.
    const isAboutArea = isAreaType(type) && words.length > pattern.wordCount;
    if (type === "avenue") cost += COSTS.otherStreetType;
    else cost += isAboutArea ? COSTS.areaWord : COSTS.missingType;
  }
  // "Airport" asks for the airport, not for Airport Street.
  if (types.length > 0 && !types.some((type) => type === pattern.kind)) {
    cost += words.length === 0 ? COSTS.missingType : COSTS.otherKind;
  }
  for (const type of pattern.types) {
    if (types.includes(type)) continue;
    if (SIDE_STREET_TYPES.includes(type)) cost += COSTS.unrequestedSideStreet;
    else if (words.length === 0) cost += COSTS.extraNameWord;
  }
  return cost;
}

/** A street runs through several districts and has its point in one, so a near miss is cheap. */
function computeAreaCost({ area }: Interpretation, { location }: IndexedName): number {
  if (!area || location.area === area) return 0;
  const isNear = estimateDistanceMetres(area, location) <= AREA_RADIUS_METRES[area.kind];
  return isNear ? COSTS.otherDistrict : COSTS.farFromArea;
}

function computePatternCost(query: Interpretation, pattern: NamePattern): number {
  return (
    query.baseCost +
    pattern.baseCost +
    computeNumbersCost(query, pattern) +
    computeTypesCost(query, pattern)
  );
}

/** A lower bound of `computeMatchCost` for every name with `pattern`. */
export function computeMinCost(query: Interpretation, pattern: NamePattern): number {
  const extraWordCount = pattern.wordCount - query.words.length - query.initials.length;
  return computePatternCost(query, pattern) + Math.max(0, extraWordCount) * COSTS.extraNameWord;
}

/** Infinity when `name` is not a match. */
export function computeMatchCost(
  query: Interpretation,
  queryWords: QueryWord[],
  name: IndexedName,
): number {
  return (
    computePatternCost(query, name.pattern) +
    computeWordsCost(queryWords, query.initials, name) +
    computeAreaCost(query, name)
  );
}
