import type { Place } from "../places/schemas.ts";
import { resolveAbbreviations } from "./abbreviations.ts";
import { groupTokens, type ParsedName } from "./parseName.ts";
import { expandAreaContractions, extractAreas, type Area } from "./queryContext.ts";
import { tokenizeAddress, type Token } from "./tokenize.ts";
import { isLocationType } from "./typeWords.ts";
import { removeUnitNumbers } from "./unitNumbers.ts";
import { getWord, type Word } from "./words.ts";

/** One way to read a query. */
export interface Interpretation extends ParsedName {
  /** The "Sh." of "Sh. Rashidov". An "м." can also mean the metro. */
  initials: Word[];
  /** The district or town that the query puts the address in. */
  area: Place | null;
  /** The cost of the parts of the query that this interpretation ignores. */
  baseCost: number;
}

const MAX_WORD_COUNT = 8;
const MAX_PART_COUNT = 3;
const BASE_COSTS = {
  joinedParts: 70,
  addressPart: 90,
  otherPart: 130,
  laterPart: 5,
  areaOnly: 240,
};

function hasWord(tokens: Token[]): boolean {
  return tokens.some(({ role }) => role === "word");
}

function splitParts(tokens: Token[]): Token[][] {
  const parts: Token[][] = [[]];
  for (const token of tokens) {
    if (token.role === "separator") parts.push([]);
    else parts.at(-1)?.push(token);
  }
  return parts;
}

/** A bare number before the name is the house, as in "12 Chilonzor 9". "2-й проезд" is not bare. */
function moveLeadingNumber(parts: Token[][]): Token[] {
  const tokens = parts.flat();
  const [first, second] = parts[0] ?? [];
  const hasType = second !== undefined && second.role !== "street" && isLocationType(second.role);
  const isBare = first?.role === "number" && !first.isMarked && !hasType;
  return isBare ? [...tokens.slice(1), first] : tokens;
}

function isAddressPart(part: Token[]): boolean {
  return part.some(({ role }) => ["street", "avenue", "neighborhood", "number"].includes(role));
}

/** The interpretations of `text`, cheapest first. */
export function parseQuery(text: string, areas: Area[]): Interpretation[] {
  const tokens = resolveAbbreviations(removeUnitNumbers(tokenizeAddress(text)));
  const { parts, mention } = extractAreas(splitParts(expandAreaContractions(tokens, areas)), areas);
  const place = mention?.area.place;
  const area = place && place.kind !== "city" ? place : null;
  const interpretations: Interpretation[] = [];

  function addInterpretation(selectedParts: Token[][], baseCost: number, within = area): void {
    const selectedTokens = moveLeadingNumber(selectedParts);
    const name = groupTokens(selectedTokens);
    interpretations.push({
      ...name,
      words: name.words.slice(0, MAX_WORD_COUNT),
      initials: selectedTokens
        .filter(({ role }) => role === "initial")
        .slice(0, MAX_WORD_COUNT)
        .map((token) => getWord(token.text)),
      area: within,
      baseCost,
    });
  }

  const namedParts = parts.filter(hasWord).slice(0, MAX_PART_COUNT);
  addInterpretation(parts, namedParts.length > 1 ? BASE_COSTS.joinedParts : 0);
  // A massiv is often named only by its district: "Chilonzor tumani, 9-mavze".
  const unnamedParts = parts.filter((part) => !hasWord(part));
  if (mention && area && unnamedParts.length > 0) {
    const areaName = mention.tokens.filter(({ role }) => !isLocationType(role));
    const hasMassiv = unnamedParts.flat().some(({ role }) => role === "neighborhood");
    if (namedParts.length === 0) addInterpretation([areaName, ...unnamedParts], 0, null);
    else if (hasMassiv) addInterpretation([areaName, ...unnamedParts], BASE_COSTS.addressPart);
  }
  // The other parts may be directions: "Чиланзар 9, возле Корзинки".
  if (namedParts.length > 1) {
    namedParts.forEach((part, index) => {
      const nextPart = parts[parts.indexOf(part) + 1] ?? [];
      const address = hasWord(nextPart) ? [part] : [part, nextPart];
      const baseCost = isAddressPart(address.flat())
        ? BASE_COSTS.addressPart
        : BASE_COSTS.otherPart;
      addInterpretation(address, baseCost + index * BASE_COSTS.laterPart);
    });
  }
  if (mention && parts.length === 0) addInterpretation([mention.tokens], 0, null);
  else if (mention && area) {
    addInterpretation([mention.tokens], BASE_COSTS.areaOnly, null);
  }
  return interpretations.sort((first, second) => first.baseCost - second.baseCost);
}
