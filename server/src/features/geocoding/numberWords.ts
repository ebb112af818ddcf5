import { listSpellings } from "./words.ts";

// In each list the value of a word is its index plus one.
const RUSSIAN_ORDINAL_STEMS = listSpellings(
  "перв втор трет четверт пят шест седьм восьм девят десят одиннадцат двенадцат тринадцат " +
    "четырнадцат пятнадцат шестнадцат семнадцат восемнадцат девятнадцат двадцат",
);
const RUSSIAN_CARDINALS = listSpellings(
  "один два три четыре пять шесть семь восемь девять десять одиннадцать двенадцать тринадцать " +
    "четырнадцать пятнадцать шестнадцать семнадцать восемнадцать девятнадцать двадцать",
);
// Uzbek cardinals are left out, because they start names: Beshyogʻoch, Uchtepa.
const UZBEK_ORDINALS = listSpellings(
  "birinchi ikkinchi uchinchi toʻrtinchi beshinchi oltinchi yettinchi sakkizinchi toʻqqizinchi oʻninchi",
);
const ENGLISH_ORDINALS = listSpellings(
  "first second third fourth fifth sixth seventh eighth ninth tenth",
);
const TENS = new Map([
  ["on", 10],
  ["yigirma", 20],
  ["dvadsat", 20],
]);
const RUSSIAN_ENDINGS = ["iy", "oy", "aya", "ya", "om", "yem", "ogo"];

const valuesBySpelling = new Map<string, number>([
  ["yigirmanchi", 20],
  ...[RUSSIAN_CARDINALS, UZBEK_ORDINALS, ENGLISH_ORDINALS].flatMap((spellings) =>
    spellings.map((spelling, index): [string, number] => [spelling, index + 1]),
  ),
  ...RUSSIAN_ORDINAL_STEMS.flatMap((stem, index) =>
    RUSSIAN_ENDINGS.map((ending): [string, number] => [stem + ending, index + 1]),
  ),
]);

const NUMBER_PHRASE = new RegExp(
  `\\b(?:(${[...TENS.keys()].join("|")})[ -]?)?(${[...valuesBySpelling.keys()].join("|")})\\b`,
  "g",
);
/** After a name and in capitals, so that it is not an initial: "Sergeli VII". */
const ROMAN_NUMERAL = /(?<=\p{L}{3}[ -])(?=[IVX])(X{0,2})(IX|IV|V?I{0,3})(?=$|[ ,])/gu;
const ROMAN_UNITS = ["", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];

/** Turns "dvadsat perviy" and "on ikkinchi" in normalized text into "21-chi" and "12-chi". */
export function replaceNumberWords(text: string): string {
  return text
    .replaceAll("chetvyort", "chetvert")
    .replace(
      NUMBER_PHRASE,
      (_, tens: string, units: string) =>
        `${(TENS.get(tens) ?? 0) + (valuesBySpelling.get(units) ?? 0)}-chi`,
    );
}

export function replaceRomanNumerals(text: string): string {
  return text.replace(ROMAN_NUMERAL, (_, tens: string, units: string) =>
    String(tens.length * 10 + ROMAN_UNITS.indexOf(units)),
  );
}
