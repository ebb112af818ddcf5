import { tokenizeAddress, type Token } from "./tokenize.ts";
import { isLocationType, type LocationType } from "./typeWords.ts";
import { removeUnitNumbers } from "./unitNumbers.ts";
import { getWord, type Word } from "./words.ts";

export interface ParsedName {
  words: Word[];
  /** In order, each with its letter: "Qoraqamish 2/4a" has "2" and "4a". */
  numbers: string[];
  types: LocationType[];
}

export function groupTokens(tokens: Token[]): ParsedName {
  const name: ParsedName = { words: [], numbers: [], types: [] };
  for (const { text, role } of tokens) {
    if (role === "word") name.words.push(getWord(text));
    else if (role === "number") name.numbers.push(text);
    else if (isLocationType(role) && !name.types.includes(role)) name.types.push(role);
  }
  if (name.types.includes("avenue") && !name.types.includes("street")) name.types.push("street");
  return name;
}

/** Splits the name of a location into its parts. */
export function parseName(text: string): ParsedName {
  return groupTokens(removeUnitNumbers(tokenizeAddress(text)));
}

/** Adds "Oqtepa" to "Oq tepa", since both ways to write a compound name are common. */
export function addCompoundForm<Name extends ParsedName>(name: Name): Name[] {
  const isCompound = name.words.length === 2 && name.words.every((word) => word.spelling[1]);
  if (!isCompound) return [name];
  return [name, { ...name, words: [getWord(name.words.map((word) => word.spelling).join(""))] }];
}
