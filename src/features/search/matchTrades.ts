import type { Trade } from "@/api/generated/endpoints";
import { tokenizeProblem } from "./tokenizeProblem";
import { getVocabularyIndex, type Term } from "./vocabularyIndex";

const MAX_SUGGESTION_COUNT = 3;
/** The weakest term reaches this score only when it is spelled in full and correctly. */
const MIN_SCORE = 1.5;
const MIN_SHARE_OF_BEST_SCORE = 0.3;
const INEXACT_MATCH_FACTOR = 0.7;
/** Breaks ties for the earlier word, the subject of "a socket for the washer". */
const DECAY_PER_WORD = 0.99;

interface QueryWord {
  /** Every stem that the word matches. Any of them can be part of a phrase. */
  stems: string[];
  /** The stems that count outside a phrase: "plitka" (tile) is not also "plit" (stove). */
  bestStems: string[];
  factor: number;
}

function resolveWords(query: string): QueryWord[] {
  const { stemIndex } = getVocabularyIndex();
  const words = tokenizeProblem(query);

  return words.map((word, index) => {
    const factor = DECAY_PER_WORD ** index;
    const inflected = stemIndex.findInflected(word);
    if (inflected.length > 0) return { stems: inflected, bestStems: inflected.slice(0, 1), factor };

    const isUnfinished = index === words.length - 1 && !/[\s.,!?]$/.test(query);
    const completions = isUnfinished ? stemIndex.findCompletions(word) : [];
    const stems = completions.length > 0 ? completions : stemIndex.findMisspelled(word);
    return { stems, bestStems: stems, factor: factor * INEXACT_MATCH_FACTOR };
  });
}

/** One word of `words` for each stem of `phrase`, in any order, or null if one is missing. */
function findPhraseWords(phrase: Term, words: QueryWord[]): QueryWord[] | null {
  const phraseWords: QueryWord[] = [];
  for (const stem of phrase.stems) {
    const match = words.find((word) => word.stems.includes(stem) && !phraseWords.includes(word));
    if (!match) return null;
    phraseWords.push(match);
  }
  return phraseWords;
}

/** Each word adds to a trade the weight of its heaviest term. A phrase replaces its words' terms. */
function scoreTrades(words: QueryWord[]): Map<Trade, number> {
  const { termsByFirstStem } = getVocabularyIndex();
  const wordsInPhrases = new Set<QueryWord>();
  const matches: { word: QueryWord; term: Term; factor: number }[] = [];

  for (const word of words) {
    for (const stem of word.stems) {
      for (const term of termsByFirstStem.get(stem) ?? []) {
        const isPhrase = term.stems.length > 1;
        const termWords = isPhrase ? findPhraseWords(term, words) : [word];
        if (!termWords || !(isPhrase || word.bestStems.includes(stem))) continue;
        if (isPhrase) termWords.forEach((phraseWord) => wordsInPhrases.add(phraseWord));
        matches.push({ word, term, factor: Math.min(...termWords.map(({ factor }) => factor)) });
      }
    }
  }

  const scores = new Map<Trade, number>();
  for (const word of words) {
    const wordScores = new Map<Trade, number>();
    for (const { term, factor } of matches.filter((match) => match.word === word)) {
      if (term.stems.length === 1 && wordsInPhrases.has(word)) continue;
      wordScores.set(term.trade, Math.max(wordScores.get(term.trade) ?? 0, term.weight * factor));
    }
    wordScores.forEach((score, trade) => scores.set(trade, (scores.get(trade) ?? 0) + score));
  }
  return scores;
}

/** The trades that fix the problem described by `query`, best first. Empty for unrelated text. */
export function matchTrades(query: string): Trade[] {
  if (query.trim() === "") return [];
  const scores = scoreTrades(resolveWords(query));
  const minScore = Math.max(MIN_SCORE, Math.max(...scores.values()) * MIN_SHARE_OF_BEST_SCORE);

  return [...scores]
    .filter(([, score]) => score >= minScore)
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([trade]) => trade);
}
