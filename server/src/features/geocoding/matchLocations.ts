import type { Coordinates } from "../../domain/distance.ts";
import type { Language } from "../../domain/language.ts";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import type { BestMatches } from "./bestMatches.ts";
import { listCandidates } from "./candidates.ts";
import { computeMatchCost, computeMinCost, type QueryWord } from "./computeMatchCost.ts";
import { COSTS } from "./costs.ts";
import type { LocationIndex } from "./locationIndex.ts";
import type { NamePattern } from "./nameTable.ts";
import { addCompoundForm } from "./parseName.ts";
import { parseQuery, type Interpretation } from "./parseQuery.ts";
import { isTypeWordPrefix } from "./typeWords.ts";
import type { Word } from "./words.ts";

interface CitySearch {
  index: LocationIndex;
  centre: Coordinates;
  language: Language;
  /** What every match in this city costs more. */
  cityCost: number;
  bestMatches: BestMatches;
}

function findCorrectionCosts(index: LocationIndex, { phoneticKey }: Word): Map<string, number> {
  const costs = new Map<string, number>();
  for (const [key, typoCount] of index.dictionary.findCorrections(phoneticKey)) {
    // Russian puts a name in the genitive: "проспект Амира Темура".
    costs.set(key, phoneticKey === `${key}a` ? COSTS.caseEnding : typoCount * COSTS.typo);
  }
  return costs;
}

/** Computes the cost only of the candidates whose lower bound and distance could rank them. */
function matchInterpretation(
  { index, centre, language, cityCost, bestMatches }: CitySearch,
  query: Interpretation,
  queryWords: QueryWord[],
): void {
  const minCosts = new Map<NamePattern, number>();
  for (const { ids, wordCost } of listCandidates(index, query, queryWords)) {
    if (query.baseCost + wordCost > bestMatches.maxCost) break;
    for (const id of ids) {
      const pattern = index.names.getPattern(id);
      let patternCost = minCosts.get(pattern);
      if (patternCost === undefined) {
        patternCost = computeMinCost(query, pattern);
        minCosts.set(pattern, patternCost);
      }
      const minCost = cityCost + wordCost + patternCost;
      if (minCost > bestMatches.maxCost) continue;
      const distanceMetres = estimateDistanceMetres(centre, index.names.getPosition(id));
      if (!bestMatches.canRank({ cost: minCost, distanceMetres })) continue;

      const name = index.names.getName(id);
      const translationCost = name.location[`name_${language}`] ? 0 : COSTS.missingTranslation;
      const cost = cityCost + translationCost + computeMatchCost(query, queryWords, name);
      bestMatches.addMatch({ location: name.location, cost, distanceMetres });
    }
  }
}

/** Adds the city's matches of `text` to `search.bestMatches`. */
export function matchLocations(search: CitySearch, text: string): void {
  const { index, bestMatches } = search;
  const correctionsByKey = new Map<string, Map<string, number>>();

  for (const query of parseQuery(text, index.areas).flatMap(addCompoundForm)) {
    if (query.baseCost > bestMatches.maxCost) break;
    const queryWords = query.words.map((word, wordIndex): QueryWord => {
      const correctionCosts =
        correctionsByKey.get(word.phoneticKey) ?? findCorrectionCosts(index, word);
      correctionsByKey.set(word.phoneticKey, correctionCosts);
      const isLast = wordIndex > 0 && wordIndex === query.words.length - 1;
      return { ...word, correctionCosts, isUnfinishedTypeWord: isLast && isTypeWordPrefix(word) };
    });
    matchInterpretation(search, query, queryWords);
  }
}
