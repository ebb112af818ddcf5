import { countTypos, getMaxTypoCount } from "../../shared/phoneticKeys.ts";
import type { Place } from "../places/schemas.ts";
import { parseName } from "./parseName.ts";
import type { Token } from "./tokenize.ts";
import { isAreaType } from "./typeWords.ts";
import { getWord, type Word } from "./words.ts";

/** A district, a town, the city or the country: where an address is, rather than what it is. */
export interface Area {
  /** Null for the country. */
  place: Place | null;
  /** The phonetic key of each name, written as one word. */
  keys: string[];
}

export interface AreaMention {
  area: Area;
  /** The area's name and its type word. */
  tokens: Token[];
}

const MAX_NAME_TOKEN_COUNT = 3;
const COUNTRY_NAMES = ["Oʻzbekiston", "Узбекистан", "РУз", "UZ"];
/** Not type words, because names contain them: Eski shahar, Respublika shifoxonasi. */
const AREA_WORDS = /^(g|shahar|respubli[kc]\w*|republic)$/;

function joinKey(spellings: string[]): string {
  return getWord(spellings.join("")).phoneticKey;
}

function createArea(place: Place | null, names: string[]): Area {
  const keys = names.flatMap((name) => {
    const spellings = parseName(name).words.map((word) => word.spelling);
    // "Mirzo Ulugʻbek" is also "M. Ulugʻbek" and "Ulugʻbek".
    return [joinKey(spellings), joinKey(spellings.slice(-1))];
  });
  return { place, keys: [...new Set(keys)] };
}

export const COUNTRY = createArea(null, COUNTRY_NAMES);

export function listAreas(places: Place[]): Area[] {
  const getNames = (place: Place): string[] => [place.name_uz, place.name_ru, place.name_en];
  return [...places.map((place) => createArea(place, getNames(place))), COUNTRY];
}

function isAreaMarker({ role, text }: Token): boolean {
  return isAreaType(role) || AREA_WORDS.test(text);
}

function findArea(areas: Area[], tokens: Token[], allowsTypos: boolean): Area | undefined {
  if (tokens.some(({ role }) => role !== "word" && role !== "initial")) return undefined;
  const key = joinKey(tokens.filter(({ role }) => role === "word").map(({ text }) => text));
  const maxTypoCount = allowsTypos ? getMaxTypoCount(key) : 0;
  return (
    areas.find(({ keys }) => keys.includes(key)) ??
    areas.find(({ keys }) => keys.some((areaKey) => countTypos(key, areaKey) <= maxTypoCount))
  );
}

/** Finds the longest area name beside the marker at `index`, on its usual side first. */
function findMarkedArea(areas: Area[], part: Token[], index: number): AreaMention | undefined {
  const marker = part.slice(index, index + 1);
  const isPrefix = /^(g|gor|gorod|respublika|republic)$/.test(part[index]?.text ?? "");
  for (const isAfterMarker of [isPrefix, !isPrefix]) {
    for (let length = MAX_NAME_TOKEN_COUNT; length > 0; length -= 1) {
      const nameTokens = isAfterMarker
        ? part.slice(index + 1, index + 1 + length)
        : part.slice(Math.max(0, index - length), index);
      const area = findArea(areas, nameTokens, true);
      if (area) return { area, tokens: [...nameTokens, ...marker] };
    }
  }
  return undefined;
}

function isLocal({ area: { place } }: AreaMention): boolean {
  return place !== null && place.kind !== "city";
}

/** Turns a contraction such as "Ю-Абад" or "Ч-зар" into the district that starts and ends so. */
export function expandAreaContractions(tokens: Token[], areas: Area[]): Token[] {
  function findExpansion(initial?: Token, ending?: Token): Word | undefined {
    if (initial?.role !== "initial" || initial.isMarked || ending?.role !== "word")
      return undefined;
    const endingKey = getWord(ending.text).phoneticKey;
    const districtNames = areas
      .map(({ place }) => (place?.kind === "district" ? parseName(place.name_uz).words : []))
      .flatMap((words) => (words.length === 1 ? words : []));
    return districtNames.find(
      ({ spelling, phoneticKey }) =>
        spelling.startsWith(initial.text) && phoneticKey.slice(2).endsWith(endingKey),
    );
  }

  return tokens.flatMap((token, index) => {
    if (findExpansion(token, tokens[index + 1])) return [];
    const expansion = findExpansion(tokens[index - 1], token);
    return [expansion ? { ...token, text: expansion.spelling } : token];
  });
}

interface SplitQuery {
  /** The parts of the query, without the areas. */
  parts: Token[][];
  /** The smallest area that the query names. */
  mention: AreaMention | undefined;
}

/** Takes out each area that has a type word ("Чиланзарский р-н") or is a whole part ("Ташкент,"). */
export function extractAreas(allParts: Token[][], areas: Area[]): SplitQuery {
  const mentions: AreaMention[] = [];
  const unmarkedParts = allParts.map((part) => {
    let remainder = part;
    for (const marker of part.filter(isAreaMarker)) {
      const mention = findMarkedArea(areas, remainder, remainder.indexOf(marker));
      if (!mention) continue;
      mentions.push(mention);
      remainder = remainder.filter((token) => !mention.tokens.includes(token));
    }
    return remainder;
  });

  const parts = unmarkedParts.filter((tokens) => {
    const area = findArea(areas, tokens, false);
    // An address has one district. A second such name is the address: "Чиланзар, Алмазар".
    if (!area || (isLocal({ area, tokens }) && mentions.some(isLocal))) return tokens.length > 0;
    mentions.push({ area, tokens });
    return false;
  });
  const mention = mentions.find(isLocal) ?? mentions.find(({ area }) => area.place) ?? mentions[0];
  return { parts, mention };
}
