import type { Trade } from "@/api/generated/endpoints";
import { StemIndex } from "./StemIndex";
import { tokenizeProblem } from "./tokenizeProblem";
import { ENGLISH_VOCABULARY } from "./vocabulary/english";
import { NEUTRAL_WORDS } from "./vocabulary/neutralWords";
import { RUSSIAN_VOCABULARY } from "./vocabulary/russian";
import { TERM_WEIGHTS, type TermKind } from "./vocabulary/types";
import { UZBEK_VOCABULARY } from "./vocabulary/uzbek";

export interface Term {
  stems: string[];
  trade: Trade;
  weight: number;
}

interface VocabularyIndex {
  stemIndex: StemIndex;
  termsByFirstStem: Map<string, Term[]>;
}

function listTerms(): Term[] {
  return [UZBEK_VOCABULARY, RUSSIAN_VOCABULARY, ENGLISH_VOCABULARY]
    .flatMap((vocabulary) => Object.entries(vocabulary))
    .flatMap(([trade, termsByKind]) =>
      Object.entries(termsByKind).flatMap(([kind, terms]) =>
        terms.split(/\s+/).map((term) => ({
          stems: tokenizeProblem(term),
          trade: trade as Trade,
          weight: TERM_WEIGHTS[kind as TermKind],
        })),
      ),
    );
}

function buildVocabularyIndex(): VocabularyIndex {
  const terms = listTerms();
  const termsByFirstStem = new Map<string, Term[]>();
  for (const term of terms) {
    const [firstStem = ""] = term.stems;
    termsByFirstStem.set(firstStem, [...(termsByFirstStem.get(firstStem) ?? []), term]);
  }
  const stems = [...terms.flatMap((term) => term.stems), ...tokenizeProblem(NEUTRAL_WORDS)];
  return { stemIndex: new StemIndex(stems), termsByFirstStem };
}

let vocabularyIndex: VocabularyIndex | undefined;

/** Built on the first call, so that it costs nothing at launch. */
export function getVocabularyIndex(): VocabularyIndex {
  return (vocabularyIndex ??= buildVocabularyIndex());
}
