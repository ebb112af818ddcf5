import type { Trade } from "@/api/generated/endpoints";

export const TERM_WEIGHTS = {
  /** The trade's name, or an action that decides the trade whatever its object: "paint the gate". */
  decisive: 11,
  /** An object or a job of this trade alone: "fridge". */
  specific: 6,
  /** Usually this trade's, unless a specific term is present: "door" in "fridge door". */
  typical: 3.5,
  /** A symptom or a room that several trades share: "leak". */
  weak: 2,
};

export type TermKind = keyof typeof TERM_WEIGHTS;

/**
 * Terms separated by whitespace. A term is a stem, or stems joined by "+" that must all occur, in
 * any order. Stems match in either script and in a query of any language, so a Russian loanword in
 * Uzbek is listed once, as Russian.
 */
export type Vocabulary = Record<Trade, Record<TermKind, string>>;
