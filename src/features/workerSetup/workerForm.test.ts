import { parsePrice } from "./workerForm";

it.each([
  ["80000", 80_000],
  ["80 000", 80_000],
  ["80.000", 80_000],
  ["1,200,000", 1_200_000],
  [" ", null],
  ["80000.50", NaN],
  ["80k", NaN],
])("parses the price %j as %s", (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});
