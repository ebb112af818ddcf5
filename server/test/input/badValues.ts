import fc from "fast-check";

// JSON.stringify overflows the stack on these, so `stringifyJson` inserts their text.
const DEEP_JSON = {
  DEEP_ARRAY: "[".repeat(20_000) + "]".repeat(20_000),
  DEEP_OBJECT: '{"a":'.repeat(8000) + "1" + "}".repeat(8000),
  OVERFLOWING_NUMBER: "1e999",
};

export function stringifyJson(value: unknown): string | undefined {
  return JSON.stringify(value)?.replace(
    /"(DEEP_ARRAY|DEEP_OBJECT|OVERFLOWING_NUMBER)"/g,
    (_match, name: keyof typeof DEEP_JSON) => DEEP_JSON[name],
  );
}

const WRONG_TYPES = [undefined, null, true, [], [[]], [null], ["a", "b"], {}, { toString: null }];
const NUMBERS = [0, -1, 0.5, 5e-324, 90, -90, 180, -180, 256, 2 ** 31, 2 ** 53, 1e308];
const TEXTS = [
  ...["", " ", "\n", "\u200b", "NaN", "constructor", "__proto__", "0000-00-00T00:00:00Z"],
  ...["00000000-0000-0000-0000-000000000000", "9999-12-31T23:59:59-23:59"],
];
const SPECIAL_CHARACTERS = [..."\0😀'\"\\?%_ўİ\u0301\uffff", "\ud800", "\udc00", ":id"];
// The length limits of text fields, and their neighbours.
const LENGTHS = [1, 2, 20, 40, 41, 100, 500, 501, 1000, 1001, 2000, 2001, 100_000];

const characterArbitrary = fc.constantFrom(...SPECIAL_CHARACTERS);

export const badValueArbitrary: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom(...WRONG_TYPES, ...Object.keys(DEEP_JSON)),
  fc.constantFrom(...NUMBERS),
  fc.constantFrom(...TEXTS),
  fc
    .tuple(characterArbitrary, fc.constantFrom(...LENGTHS))
    .map(([character, length]) => character.repeat(length)),
  characterArbitrary.map((character) => `Leaking tap ${character} in the kitchen`),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 3 }),
);
