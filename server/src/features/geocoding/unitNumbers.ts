import type { Token } from "./tokenize.ts";
import { listSpellings } from "./words.ts";

const POSTCODE = /^\d{6}$/;
/** These are dropped even without a number. */
const DWELLING_WORDS = new Set(listSpellings("дом квартира кв uy xonadon"));
const UNIT_WORDS = new Set([
  ...DWELLING_WORDS,
  ...listSpellings(
    "д корпус корп строение стр подъезд под этаж эт офис индекс xona xon uyi bino qavat yoʻlak " +
      "house building bldg apt apartment flat floor entrance",
  ),
]);

/**
 * The index of the number of the unit word at `index`. Russian usually puts it after the word
 * ("дом 12") and Uzbek before ("12-uy"), and each borrows the other's order.
 */
function findUnitNumber(
  tokens: Token[],
  index: number,
  removedIndexes: Set<number>,
): number | undefined {
  const [previous, next] = [index - 1, index + 1].map((neighbour) =>
    tokens[neighbour]?.role === "number" && !removedIndexes.has(neighbour) ? neighbour : undefined,
  );
  if (previous === undefined) return next;
  const isNextOwned = tokens[index + 2]?.role === "neighborhood";
  return tokens[previous]?.isMarked || isNextOwned ? previous : (next ?? previous);
}

/** Removes the postcode and the numbers that are marked as a house, flat, entrance or floor. */
export function removeUnitNumbers(allTokens: Token[]): Token[] {
  const tokens = allTokens.filter(({ text }) => !POSTCODE.test(text));
  const firstNumberIndex = tokens.findIndex(({ role }) => role === "number");
  const removedIndexes = new Set<number>();
  // From the end, so that in "19 kv 12 dom" the last word takes its number first.
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    const text = tokens[index]?.text ?? "";
    if (!UNIT_WORDS.has(text)) continue;
    const numberIndex = findUnitNumber(tokens, index, removedIndexes);
    if (numberIndex !== undefined || DWELLING_WORDS.has(text)) removedIndexes.add(index);
    // "кв" is a квартал when it has the first number, and a квартира after it.
    const isQuarter = text === "kv" && numberIndex === firstNumberIndex;
    if (numberIndex !== undefined && !isQuarter) removedIndexes.add(numberIndex);
  }
  return tokens.filter((_, index) => !removedIndexes.has(index));
}
