import type { Token } from "./tokenize.ts";
import type { LocationType } from "./typeWords.ts";

/** One letter of either alphabet: "Ш" is "sh". */
const LETTER = /^(\p{L}|sh|ch|y[aou]|kh)$/u;

/** Uzbek abbreviates a type after the name: "Toshkent sh., Chilonzor t., Muqimiy k.". */
const TYPES_BY_LETTER: Partial<Record<string, LocationType>> = {
  sh: "city",
  t: "district",
  k: "street",
};

function resolveLetter(token: Token, previous?: Token, next?: Token): Token[] {
  const isBeforeName = next?.role === "word";
  const isAfterName = previous?.role === "word" && !LETTER.test(previous.text);
  const type = TYPES_BY_LETTER[token.text];
  const isComplete = token.isMarked || next !== undefined;

  if (type && isComplete && (isAfterName || previous?.role === "avenue")) {
    return [{ ...token, role: type }];
  }
  if (isBeforeName || (next && token.isMarked && next.role !== "number")) {
    return [{ ...token, role: "initial" }];
  }
  // After a number it labels the building: "12 к 2". "Ц-5" and an unfinished word are names.
  return previous?.role === "number" || (isAfterName && token.isMarked) ? [] : [token];
}

/** Decides by its neighbours whether a single letter is an initial, a type or a name. */
export function resolveAbbreviations(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    // "ст. м." and "станция метро" name one type.
    const isBeforeMetro = next?.role === "metro_station" || next?.text === "m";
    if (isBeforeMetro && /^st(ans\w+)?$/.test(token.text)) return [];
    if (token.role === "bus_stop" && tokens[index - 1]?.role === "metro_station") return [];
    if (token.role !== "word" || !LETTER.test(token.text)) return [token];
    return resolveLetter(token, tokens[index - 1], next);
  });
}
